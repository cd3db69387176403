import { z } from 'zod';
import { commentField, idField, nameField, pictureField, priceField, whole } from '../input/fields';
import { limits } from '../input/limits';
import { count, id, pictureUrl, roubles } from './shared';

export const dishSchema = z.object({
  id,
  categoryId: id,
  venueId: id,
  name: z.string(),
  description: z.string().nullable(),
  price: roubles,
  weightG: count.nullable(),
  photoUrl: pictureUrl,
  available: z.boolean(),
  pointsPrice: count.nullable(),
});
export type Dish = z.infer<typeof dishSchema>;

export const pointsDishSchema = dishSchema.extend({ pointsPrice: count });

export const menuCategorySchema = z.object({ id, venueId: id, name: z.string(), sort: z.int() });
export type MenuCategory = z.infer<typeof menuCategorySchema>;

export const menuSectionSchema = menuCategorySchema.extend({ dishes: z.array(dishSchema) });
export type MenuSection = z.infer<typeof menuSectionSchema>;

export const weightField = whole(1, limits.weightG);

export const dishDraftSchema = z.object({
  categoryId: idField,
  name: nameField,
  price: priceField,
  description: commentField.nullish(),
  weightG: weightField.nullish(),
  photoUrl: pictureField.nullish(),
  available: z.boolean().optional(),
  pointsPrice: priceField.nullish(),
});
export type DishDraft = z.infer<typeof dishDraftSchema>;

export const categoryDraftSchema = z.object({
  name: nameField,
  /** Without it, a new category goes last. */
  sort: whole(0, 100_000).optional(),
});
export type CategoryDraft = z.infer<typeof categoryDraftSchema>;
