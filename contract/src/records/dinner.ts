import { z } from 'zod';
import { likenesses } from '../dishes/likeness';
import { priceUnits } from '../dishes/sizes';
import { idField, instantField } from '../input/fields';
import { limits } from '../input/limits';
import { readinesses } from '../rules/cheapest';
import { dishSchema } from './menu';
import { optionSchema } from './options';
import { cartLineSchema, quoteSchema } from './quote';
import { count, id, instant, roubles } from './shared';
import { refreshAt, venueSchema } from './venue';

export const dinnerLineSchema = cartLineSchema.omit({ paidWithPoints: true }).extend({
  /** The customer's word, by venue: the dish to take there, or null where nothing will do. */
  picks: z.record(idField, idField.nullable()).optional(),
});
export type DinnerLine = z.infer<typeof dinnerLineSchema>;

export const dinnerRequestSchema = z.object({
  lines: z.array(dinnerLineSchema).min(1).max(limits.cartLines),
  /** Absent or empty means the whole city. */
  venueIds: z.array(idField).max(limits.dinners).optional(),
  /** Absent or null means as soon as possible. */
  scheduledAt: instantField.nullish(),
});
export type DinnerRequest = z.infer<typeof dinnerRequestSchema>;

export const dinnerMatchSchema = dishSchema
  .pick({ name: true, portion: true, weightG: true, photoUrl: true, price: true })
  .extend({
    dishId: id,
    qty: count,
    likeness: z.enum(likenesses),
    /** The customer picked it, so it counts whatever its likeness. */
    confirmed: z.boolean(),
    unitPrice: z.object({ per: z.enum(priceUnits), price: roubles }).nullable(),
    optionIds: z.array(id),
    /** `byDefault` marks the cheapest of a required group, taken because none matched. */
    options: z.array(optionSchema.omit({ available: true }).extend({ byDefault: z.boolean() })),
    /** Names of the options asked for that this dish comes without. */
    missingOptions: z.array(z.string()),
    /** Roubles for `qty` of the dish with its options. */
    amount: roubles,
  });
export type DinnerMatch = z.infer<typeof dinnerMatchSchema>;

export const dinnerSchema = z.object({
  venue: venueSchema,
  /** One for each line asked. */
  matches: z.array(dinnerMatchSchema.nullable()),
  quote: quoteSchema,
  /** The gift that `quote` declines, and the higher total that would come with it. */
  declinedGift: z.object({ name: z.string(), total: roubles }).nullable(),
  /** When a closed venue can first deliver. */
  firstSlot: instant.nullable(),
  readiness: z.enum(readinesses),
});
export type Dinner = z.infer<typeof dinnerSchema>;

export const dinnersSchema = z.object({
  items: z.array(dinnerSchema),
  cheapestVenueId: id.nullable(),
  /** How many venues' menus were looked through. */
  venueCount: count,
  refreshAt,
});
export type Dinners = z.infer<typeof dinnersSchema>;

/** Whether the customer has yet to accept this dish in place of the one asked for. */
export function isStandIn(match: Pick<DinnerMatch, 'likeness' | 'confirmed'>): boolean {
  return match.likeness !== 'same' && !match.confirmed;
}
