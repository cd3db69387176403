import {
  descriptionField,
  dishCardDraftSchema,
  groupsById,
  groupsOf,
  optionalTypedNumber,
  priceField,
  typedNumber,
  weightField,
  type Dish,
  type OptionGroup,
} from '@yuzhny-stol/contract';
import { z } from 'zod';
import { randomId } from '@/helpers/random-id';

const sizeFormSchema = dishCardDraftSchema.shape.sizes.element.required().extend({
  price: typedNumber(priceField),
  weightG: optionalTypedNumber(weightField, 'other'),
  pointsPrice: optionalTypedNumber(priceField, 'other'),
});

export const dishFormSchema = dishCardDraftSchema.required().extend({
  description: descriptionField.transform((text) => text || null),
  sizes: z.array(sizeFormSchema).superRefine((sizes, context) => {
    if (sizes.length === 1) return;
    // A customer has to tell them apart by more than the price.
    sizes.forEach(({ portion, weightG }, index) => {
      if (!portion && !weightG) {
        context.addIssue({
          code: 'custom',
          params: { rule: 'required' },
          path: [index, 'portion'],
        });
      }
    });
  }),
});
export type TypedDish = z.input<typeof dishFormSchema>;
export type ParsedDish = z.output<typeof dishFormSchema>;

/** Without an id, it is a new size. */
export function typedSize(size: Partial<Dish>): TypedDish['sizes'][number] {
  return {
    id: size.id ?? randomId(),
    portion: size.portion ?? '',
    price: String(size.price ?? ''),
    weightG: String(size.weightG ?? ''),
    pointsPrice: String(size.pointsPrice ?? ''),
    available: size.available ?? true,
    optionGroupIds: size.optionGroupIds ?? [],
  };
}

/** Sizes that were entered one by one may differ: the first description and photo stand for all. */
export function typedDish(sizes: readonly Partial<Dish>[]): TypedDish {
  return {
    categoryId: sizes[0]?.categoryId ?? '',
    name: sizes[0]?.name ?? '',
    description: sizes.find(({ description }) => description)?.description ?? '',
    photoUrl: sizes.find(({ photoUrl }) => photoUrl)?.photoUrl ?? null,
    sizes: sizes.map(typedSize),
    removedIds: [],
  };
}

/** A group that a colleague has deleted is no longer shown on the form, so it is not sent. */
export function withoutGoneGroups(dish: ParsedDish, groups: readonly OptionGroup[]): ParsedDish {
  const sizes = dish.sizes.map((size) => ({
    ...size,
    optionGroupIds: groupsOf(size, groupsById(groups)).map(({ id }) => id),
  }));
  return { ...dish, sizes };
}
