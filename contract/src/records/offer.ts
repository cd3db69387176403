import { z } from 'zod';
import { dishSchema } from './menu';
import { ofAnyKind, promotionListingSchema } from './promotion';
import { count, id, roubles } from './shared';

export const offerStandings = [
  'applied',
  'saves_less',
  'needs_more',
  'gift_sold_out',
  'gift_declined',
  'saves_nothing',
] as const;
export type OfferStanding = (typeof offerStandings)[number];

/** Another promotion of the venue, with what it gives at the same subtotal. */
export const rivalSchema = ofAnyKind({ saving: roubles, total: roubles });
export type Rival = z.infer<typeof rivalSchema>;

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
  /** That winner, where it outranks this one. It may do so by a tie, with the same saving. */
  rival: rivalSchema.nullable(),
  standing: z.enum(offerStandings),
});
export type Offer = z.infer<typeof offerSchema>;

/** In a quote an offer has its terms, so that a cart never shows them beside newer figures. */
export const quotedOfferSchema = offerSchema.extend({ promotion: promotionListingSchema });
export type QuotedOffer = z.infer<typeof quotedOfferSchema>;

/** A way to close the gap, with the promotion, saving and total that the cart would then have. */
export const additionSchema = dishSchema.pick({ name: true, portion: true, price: true }).extend({
  dishId: id,
  qty: count,
  promotionId: id.nullable(),
  saving: roubles,
  total: roubles,
});
export type Addition = z.infer<typeof additionSchema>;

/** The nearest offer that would save more than the one applied now. */
export const hintSchema = z.object({
  promotionId: id,
  missing: roubles,
  saving: roubles,
  /** How much more that is than the cart saves now. */
  gain: roubles,
  total: roubles,
  additions: z.array(additionSchema),
});
export type Hint = z.infer<typeof hintSchema>;
