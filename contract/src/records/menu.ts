import { z } from 'zod';
import { idField, line, nameField, pictureField, priceField, text, whole } from '../input/fields';
import { limits } from '../input/limits';
import { count, id, pictureUrl, roubles } from './shared';

export const dishSchema = z.object({
  id,
  categoryId: id,
  venueId: id,
  name: z.string(),
  description: z.string().nullable(),
  price: roubles,
  /** The size as the venue writes it: «30 см», «8 шт», «0,5 л». */
  portion: z.string().nullable(),
  weightG: count.nullable(),
  photoUrl: pictureUrl,
  /** The operator's switch. `isSoldOut` also looks at the dish's required groups. */
  available: z.boolean(),
  pointsPrice: count.nullable(),
  optionGroupIds: z.array(id),
});
export type Dish = z.infer<typeof dishSchema>;

export const pointsDishSchema = dishSchema.extend({ pointsPrice: count });

export const menuCategorySchema = z.object({ id, venueId: id, name: z.string(), sort: z.int() });
export type MenuCategory = z.infer<typeof menuCategorySchema>;

export const menuSectionSchema = menuCategorySchema.extend({ dishes: z.array(dishSchema) });
export type MenuSection = z.infer<typeof menuSectionSchema>;

export const weightField = whole(1, limits.weightG);
/** An empty one is none. */
export const portionField = line(0, limits.portion).transform((portion) => portion || null);
export const descriptionField = text(0, limits.description);
export const optionGroupIdsField = z
  .array(idField)
  .max(limits.groupsPerDish)
  .overwrite((ids) => [...new Set(ids)]);

export const dishDraftSchema = z.object({
  categoryId: idField,
  name: nameField,
  price: priceField,
  description: descriptionField.nullish(),
  portion: portionField.nullish(),
  weightG: weightField.nullish(),
  photoUrl: pictureField.nullish(),
  available: z.boolean().optional(),
  pointsPrice: priceField.nullish(),
  optionGroupIds: optionGroupIdsField.optional(),
});
export type DishDraft = z.infer<typeof dishDraftSchema>;

const sharedBySizes = { categoryId: true, name: true, description: true, photoUrl: true } as const;

/** A dish with all its sizes. It replaces what was stored, so a field left out is cleared. */
export const dishCardDraftSchema = dishDraftSchema.pick(sharedBySizes).extend({
  sizes: z
    // The sender makes up the id of a new size, so that a repeated call adds it once.
    .array(dishDraftSchema.omit(sharedBySizes).extend({ id: idField }))
    .min(1)
    .max(limits.dishesPerVenue),
  /** Sizes to take off the menu. */
  removedIds: z.array(idField).max(limits.dishesPerVenue).optional(),
});
export type DishCardDraft = z.infer<typeof dishCardDraftSchema>;

export const categoryDraftSchema = z.object({
  name: nameField,
  /** Without it, a new category goes last. */
  sort: whole(0, 100_000).optional(),
});
export type CategoryDraft = z.infer<typeof categoryDraftSchema>;
