import { z } from 'zod';
import { idField, nameField, roublesField, whole } from '../input/fields';
import { limits } from '../input/limits';
import { refuse } from '../input/problems';
import { count, id, roubles } from './shared';

export const optionSchema = z.object({
  id,
  name: z.string(),
  /** Added to the dish's price. May be 0. */
  price: roubles,
  available: z.boolean(),
});
export type DishOption = z.infer<typeof optionSchema>;

/** A line takes `min` to `max` of the group's options, each once. */
export const optionGroupSchema = z.object({
  id,
  venueId: id,
  name: z.string(),
  min: count,
  max: count,
  options: z.array(optionSchema),
});
export type OptionGroup = z.infer<typeof optionGroupSchema>;

export const optionDraftSchema = z.object({
  name: nameField,
  price: roublesField,
  available: z.boolean().optional(),
});
export type OptionDraft = z.infer<typeof optionDraftSchema>;

export const leastOptionsField = whole(0, limits.optionsPerGroup);
export const mostOptionsField = whole(1, limits.optionsPerGroup);

export const optionGroupFieldsSchema = z.object({
  name: nameField,
  min: leastOptionsField,
  max: mostOptionsField,
  /** The whole list, in order. An option that the group has is known by its id, or else by name. */
  options: z
    .array(optionDraftSchema.extend({ id: idField.optional() }))
    .min(1)
    .max(limits.optionsPerGroup),
  /** With either list, the group is put on these dishes and categories, and taken off the rest. */
  dishIds: z.array(idField).max(limits.dishesPerVenue).optional(),
  categoryIds: z.array(idField).max(limits.dishesPerVenue).optional(),
});
export type OptionGroupDraft = z.infer<typeof optionGroupFieldsSchema>;

/** Refuses bounds that no choice could meet. */
export function checkGroupBounds(
  { min, max, options }: { min: number; max: number; options: readonly unknown[] },
  context: z.RefinementCtx,
): void {
  if (max < min) refuse(context, 'too_small', { field: 'max', limit: min });
  if (min > options.length) refuse(context, 'too_big', { field: 'min', limit: options.length });
}

export const optionGroupDraftSchema = optionGroupFieldsSchema.superRefine(checkGroupBounds);
