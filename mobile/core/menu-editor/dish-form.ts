import {
  commentField,
  dishDraftSchema,
  optionalTypedNumber,
  priceField,
  typedNumber,
  weightField,
  type Dish,
} from '@yuzhny-stol/contract';
import type { z } from 'zod';

export const dishFormSchema = dishDraftSchema.extend({
  price: typedNumber(priceField),
  weightG: optionalTypedNumber(weightField, 'other'),
  pointsPrice: optionalTypedNumber(priceField, 'other'),
  description: commentField.transform((text) => text || null),
});
export type TypedDish = z.input<typeof dishFormSchema>;
export type ParsedDish = z.output<typeof dishFormSchema>;

export function typedDish(dish: Partial<Dish>): TypedDish {
  return {
    categoryId: dish.categoryId ?? '',
    name: dish.name ?? '',
    price: String(dish.price ?? ''),
    weightG: String(dish.weightG ?? ''),
    pointsPrice: String(dish.pointsPrice ?? ''),
    description: dish.description ?? '',
    photoUrl: dish.photoUrl ?? null,
    available: dish.available ?? true,
  };
}
