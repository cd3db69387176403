import { z } from 'zod';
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
