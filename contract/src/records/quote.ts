import { z } from 'zod';
import { idField, instantField, whole } from '../input/fields';
import { limits } from '../input/limits';
import { hintSchema, quotedOfferSchema } from './offer';
import { receiptSchema, totalsSchema } from './receipt';
import { count, id, roubles } from './shared';
import { refreshAt } from './venue';

export const cartLineSchema = z.object({
  dishId: idField,
  qty: whole(1, limits.quantity),
  paidWithPoints: z.boolean().default(false),
  /** A set: neither their order nor a repeat matters. */
  optionIds: z
    .array(idField)
    .max(limits.groupsPerDish * limits.optionsPerGroup)
    .optional(),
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

/** A dish may be in several lines. `lineKey` says which, as the function of that name does. */
const ofLine = { dishId: id, lineKey: z.string() };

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
  z.object({
    code: z.literal('option_unavailable'),
    ...ofLine,
    optionId: id,
    /** Null for an option that the venue no longer has. */
    name: z.string().nullable(),
    /** `removed` is deleted, or not this dish's. Such a line is left off the receipt. */
    reason: z.enum(['sold_out', 'removed']),
  }),
  /** The line is left off the receipt. */
  z.object({ code: z.literal('paid_option_with_points'), ...ofLine }),
  /** Too few or too many of the group's options. The line is priced as it stands. */
  z.object({ code: z.literal('choice_needed'), ...ofLine, groupId: id, name: z.string() }),
  z.object({ code: z.literal('below_min_order'), missing: roubles }),
  z.object({ code: z.literal('venue_closed') }),
  z.object({ code: z.literal('slot_unavailable') }),
  z.object({ code: z.literal('not_enough_points'), missing: count }),
]);
export type Blocker = z.infer<typeof blockerSchema>;

export const estimateSchema = totalsSchema.extend({
  /** The total with gifts declined: the least that can be paid. */
  totalWithoutGift: roubles,
  blockers: z.array(blockerSchema),
});
export type Estimate = z.infer<typeof estimateSchema>;

export const quoteSchema = receiptSchema.extend({
  ...estimateSchema.shape,
  minOrder: roubles,
  offers: z.array(quotedOfferSchema),
  hint: hintSchema.nullable(),
  quoteHash: z.string(),
  refreshAt,
});
export type Quote = z.infer<typeof quoteSchema>;
