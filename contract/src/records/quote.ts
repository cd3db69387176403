import { z } from 'zod';
import { idField, instantField, whole } from '../input/fields';
import { limits } from '../input/limits';
import { receiptSchema, totalsSchema } from './receipt';
import { count, id, roubles } from './shared';
import { refreshAt } from './venue';

export const cartLineSchema = z.object({
  dishId: idField,
  qty: whole(1, limits.quantity),
  paidWithPoints: z.boolean().default(false),
});
export type CartLine = z.infer<typeof cartLineSchema>;

export const cartSchema = z.object({
  venueId: idField,
  lines: z.array(cartLineSchema).min(1).max(limits.cartLines),
  /** Absent or null means as soon as possible. */
  scheduledAt: instantField.nullish(),
  declineGift: z.boolean().optional(),
});
export type Cart = z.infer<typeof cartSchema>;

export const blockerSchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('venue_unavailable') }),
  z.object({ code: z.literal('own_venue') }),
  z.object({
    code: z.literal('dish_unavailable'),
    dishId: id,
    /** Null for a dish that is no longer on the menu. */
    name: z.string().nullable(),
    /** Only a `sold_out` line is still priced; the others are left off the receipt. */
    reason: z.enum(['sold_out', 'removed', 'not_for_points']),
  }),
  z.object({ code: z.literal('below_min_order'), missing: roubles }),
  z.object({ code: z.literal('venue_closed') }),
  z.object({ code: z.literal('slot_unavailable') }),
  z.object({ code: z.literal('not_enough_points'), missing: count }),
]);
export type Blocker = z.infer<typeof blockerSchema>;

export const offerStandings = [
  'applied',
  'saves_less',
  'needs_more',
  'gift_sold_out',
  'gift_declined',
  'saves_nothing',
] as const;
export type OfferStanding = (typeof offerStandings)[number];

export const offerSchema = z.object({
  promotionId: id,
  /** What the subtotal lacks to reach the promotion's threshold. */
  missing: roubles,
  /** 0 while anything is missing. */
  saving: roubles,
  /** What this promotion alone would give at the subtotal plus `missing`. */
  savingWhenReached: roubles,
  totalWhenReached: roubles,
  /** The promotion that would be applied at the subtotal plus `missing`. */
  winnerWhenReached: id.nullable(),
  standing: z.enum(offerStandings),
});
export type Offer = z.infer<typeof offerSchema>;

/** The nearest offer that would save more than the one applied now. */
export const hintSchema = z.object({
  promotionId: id,
  missing: roubles,
  saving: roubles,
  total: roubles,
  /** Ways to close the gap, each with the saving and the total that the cart would then have. */
  additions: z.array(z.object({ dishId: id, qty: count, saving: roubles, total: roubles })),
});
export type Hint = z.infer<typeof hintSchema>;

export const estimateSchema = totalsSchema.extend({
  /** The total with gifts declined: the least that can be paid. */
  totalWithoutGift: roubles,
  blockers: z.array(blockerSchema),
});
export type Estimate = z.infer<typeof estimateSchema>;

export const quoteSchema = receiptSchema.extend({
  ...estimateSchema.shape,
  minOrder: roubles,
  offers: z.array(offerSchema),
  hint: hintSchema.nullable(),
  quoteHash: z.string(),
  refreshAt,
});
export type Quote = z.infer<typeof quoteSchema>;
