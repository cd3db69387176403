import { z } from 'zod';
import { idField, instantField, nameField, roublesField, whole } from '../input/fields';
import { refuse } from '../input/problems';
import { dishSchema } from './menu';
import { count, id, instant, roubles } from './shared';

export const promotionTypes = ['percent', 'free_delivery', 'gift_dish'] as const;
export type PromotionType = (typeof promotionTypes)[number];

export const promotionSchema = z.object({
  id,
  venueId: id,
  title: z.string(),
  type: z.enum(promotionTypes),
  value: count.nullable(),
  giftDishId: id.nullable(),
  minOrder: roubles,
  startsAt: instant,
  endsAt: instant,
  active: z.boolean(),
});
export type Promotion = z.infer<typeof promotionSchema>;

export const giftSchema = dishSchema.pick({
  id: true,
  name: true,
  price: true,
  photoUrl: true,
  available: true,
});
export type Gift = z.infer<typeof giftSchema>;

/** A promotion with all that its card states. */
export const promotionListingSchema = promotionSchema.extend({
  /** The greater of the promotion's and the venue's minimum. */
  threshold: roubles,
  gift: giftSchema.nullable(),
});
export type PromotionListing = z.infer<typeof promotionListingSchema>;

/** What a receipt keeps of the promotion that it applied. */
export const promotionTermsSchema = promotionSchema.pick({
  title: true,
  type: true,
  value: true,
  minOrder: true,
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

export const promotionDraftSchema = promotionFieldsSchema.superRefine((draft, context) => {
  if (draft.type === 'percent' && !draft.value) refuse(context, 'required', { field: 'value' });
  if (draft.type === 'gift_dish' && !draft.giftDishId) {
    refuse(context, 'required', { field: 'giftDishId' });
  }
  if (draft.endsAt <= draft.startsAt) refuse(context, 'ends_before_start', { field: 'endsAt' });
});
