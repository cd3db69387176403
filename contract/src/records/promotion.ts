import { z } from 'zod';
import { idField, instantField, nameField, roublesField, whole } from '../input/fields';
import { refuse } from '../input/problems';
import { dishSchema } from './menu';
import { count, id, instant, roubles } from './shared';

export const promotionTypes = ['percent', 'free_delivery', 'gift_dish'] as const;
export type PromotionType = (typeof promotionTypes)[number];

/** One portion of a dish, without options. */
export const giftSchema = dishSchema.pick({
  id: true,
  name: true,
  portion: true,
  price: true,
  photoUrl: true,
  available: true,
});
export type Gift = z.infer<typeof giftSchema>;

const none = z.null();
const percent = z.object({
  type: z.literal('percent'),
  value: count,
  giftDishId: none,
  gift: none,
});
const freeDelivery = percent.extend({ type: z.literal('free_delivery'), value: none });
const giftDish = z.object({
  type: z.literal('gift_dish'),
  value: none,
  giftDishId: id,
  gift: giftSchema,
});

/** What a promotion gives. The fields of the other kinds are null. */
export type PromotionKind = z.infer<typeof percent | typeof freeDelivery | typeof giftDish>;

/** A record with these fields beside those of its kind. */
export function ofAnyKind<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<PromotionKind & z.infer<z.ZodObject<Shape>>> {
  const fields: z.ZodRawShape = shape;
  const kinds = [
    percent.extend(fields),
    freeDelivery.extend(fields),
    giftDish.extend(fields),
  ] as const;
  return z.discriminatedUnion('type', kinds) as z.ZodType as ReturnType<typeof ofAnyKind<Shape>>;
}

export const promotionListingShape = {
  id,
  venueId: id,
  title: z.string(),
  minOrder: roubles,
  /** The subtotal from which checkout applies it: the greater of its own and the venue's minimum. */
  threshold: roubles,
  startsAt: instant,
  endsAt: instant,
  active: z.boolean(),
};

/** A promotion with all that its card states. */
export const promotionListingSchema = ofAnyKind(promotionListingShape);
export type PromotionListing = z.infer<typeof promotionListingSchema>;

/** A promotion as its operators see it. */
export const editedPromotionSchema = ofAnyKind({
  ...promotionListingShape,
  /** When it was ended ahead of `endsAt`, where that is known. */
  endedAt: instant.nullable(),
});
export type EditedPromotion = z.infer<typeof editedPromotionSchema>;

/** What a receipt keeps of the promotion that it applied. */
export const promotionTermsSchema = z.object({
  title: z.string(),
  type: z.enum(promotionTypes),
  value: count.nullable(),
  minOrder: roubles,
});
export type PromotionTerms = z.infer<typeof promotionTermsSchema>;

export const percentField = whole(1, 100);

export const promotionFieldsSchema = z.object({
  title: nameField,
  type: z.enum(promotionTypes),
  value: percentField.nullish(),
  giftDishId: idField.nullish(),
  minOrder: roublesField.optional(),
  startsAt: instantField,
  endsAt: instantField,
  active: z.boolean().optional(),
});
export type PromotionDraft = z.infer<typeof promotionFieldsSchema>;

/** A form leaves another kind's field behind when its type is switched, so that field is dropped. */
const ofNoKind = promotionFieldsSchema.extend({
  value: promotionFieldsSchema.shape.value.default(null).overwrite(() => null),
  giftDishId: promotionFieldsSchema.shape.giftDishId.default(null).overwrite(() => null),
});

export const promotionDraftSchema: z.ZodType<PromotionDraft, PromotionDraft> = z
  .discriminatedUnion('type', [
    ofNoKind.extend({ type: percent.shape.type, value: percentField }),
    ofNoKind.extend({ type: freeDelivery.shape.type }),
    ofNoKind.extend({ type: giftDish.shape.type, giftDishId: idField }),
  ])
  .superRefine(({ startsAt, endsAt }, context) => {
    if (endsAt <= startsAt) refuse(context, 'ends_before_start', { field: 'endsAt' });
  }) as z.ZodType<PromotionDraft, PromotionDraft>;
