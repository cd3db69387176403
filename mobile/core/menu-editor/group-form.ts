import {
  checkGroupBounds,
  leastOptionsField,
  mostOptionsField,
  optionalTypedNumber,
  optionGroupFieldsSchema,
  roublesField,
  type Dish,
  type MenuSection,
  type OptionGroup,
  type OptionGroupDraft,
} from '@yuzhny-stol/contract';
import { z } from 'zod';

const { name, options } = optionGroupFieldsSchema.shape;

// An option's availability is not on the form, so saving leaves it as the kitchen last set it.
const optionFormSchema = options.element.pick({ id: true, name: true }).extend({
  price: optionalTypedNumber(roublesField).transform((price) => price ?? 0),
});

/** An empty `min` asks for nothing, and an empty `max` allows every option. */
export const groupFormSchema = z
  .object({
    name,
    min: optionalTypedNumber(leastOptionsField, 'other'),
    max: optionalTypedNumber(mostOptionsField, 'other'),
    options: z.array(optionFormSchema),
    dishIds: z.array(z.string()),
  })
  .transform(({ min, max, ...group }, context) => {
    const bounds = { min: min ?? 0, max: max ?? Math.max(min ?? 0, group.options.length) };
    checkGroupBounds({ ...group, ...bounds }, context);
    return { ...group, ...bounds };
  });
export type TypedGroup = z.input<typeof groupFormSchema>;
export type ParsedGroup = z.output<typeof groupFormSchema>;

export const blankOption: TypedGroup['options'][number] = { name: '', price: '' };

export function dishesWith(group: OptionGroup, categories: readonly MenuSection[]): Dish[] {
  return categories.flatMap(({ dishes }) =>
    dishes.filter(({ optionGroupIds }) => optionGroupIds.includes(group.id)),
  );
}

export function typedGroup(
  group: OptionGroup | undefined,
  categories: readonly MenuSection[],
): TypedGroup {
  if (!group) return { name: '', min: '', max: '', options: [blankOption], dishIds: [] };
  const allowsAll = group.max >= group.options.length && group.max > group.min;
  return {
    name: group.name,
    min: String(group.min || ''),
    max: allowsAll ? '' : String(group.max),
    options: group.options.map(({ id, name, price }) => ({ id, name, price: String(price || '') })),
    dishIds: dishesWith(group, categories).map(({ id }) => id),
  };
}

/** A category that is ticked whole is sent by its own id, which keeps a large menu's request small. */
export function toGroupDraft(
  group: ParsedGroup,
  categories: readonly MenuSection[],
): OptionGroupDraft {
  const dishIds = new Set(group.dishIds);
  const whole = categories.filter(
    ({ dishes }) => dishes.length > 0 && dishes.every(({ id }) => dishIds.has(id)),
  );
  for (const { id } of whole.flatMap(({ dishes }) => dishes)) dishIds.delete(id);
  return { ...group, dishIds: [...dishIds], categoryIds: whole.map(({ id }) => id) };
}
