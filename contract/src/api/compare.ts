import { z } from 'zod';
import { amountField, idField } from '../input/fields';
import { limits } from '../input/limits';
import { dinnerRequestSchema, dinnersSchema } from '../records/dinner';
import { pointsDishSchema } from '../records/menu';
import { estimateSchema } from '../records/quote';
import { refreshAt, venueProfileSchema } from '../records/venue';
import { listInQuery, listOf, numberInQuery, type Endpoint } from './endpoint';

export const comparedVenueSchema = z.object({
  venue: venueProfileSchema.extend({ pointsDishes: z.array(pointsDishSchema) }),
  /** Null unless an `amount` was given. */
  estimate: estimateSchema.nullable(),
});
export type ComparedVenue = z.infer<typeof comparedVenueSchema>;

export const compareEndpoints = {
  compare: {
    method: 'GET',
    path: '/compare',
    summary: 'Up to three venues, and with an amount what it would cost at each',
    access: 'public',
    query: z.object({
      venueIds: listInQuery(z.array(idField).min(1).max(limits.comparedVenues)),
      amount: numberInQuery(amountField).optional(),
    }),
    response: listOf(comparedVenueSchema).extend({ refreshAt }),
  },
  compareDinner: {
    method: 'POST',
    path: '/compare/dinner',
    summary: "The same dishes at the venues asked or at the city's best, each with its quote",
    access: 'optional',
    body: dinnerRequestSchema,
    response: dinnersSchema,
  },
} as const satisfies Record<string, Endpoint>;
