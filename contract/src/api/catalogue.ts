import { z } from 'zod';
import { amountField, idField, whole } from '../input/fields';
import { limits } from '../input/limits';
import { pointsDishSchema } from '../records/menu';
import { offerSchema } from '../records/offer';
import { ofAnyKind, promotionListingShape, promotionTypes } from '../records/promotion';
import { count, instant } from '../records/shared';
import {
  cuisines,
  refreshAt,
  venueBriefSchema,
  venueListingSchema,
  venuePageSchema,
} from '../records/venue';
import { catalogueSorts } from '../rules/catalogue-filters';
import { offerSorts } from '../rules/offer-ranking';
import { byId, listInQuery, listOf, numberInQuery, pageOf, type Endpoint } from './endpoint';

/** The fields of an offer are there when the feed was asked for an `amount`. */
export const feedPromotionSchema = ofAnyKind({
  ...promotionListingShape,
  venue: venueBriefSchema,
  ...offerSchema.partial().shape,
});
export type FeedPromotion = z.infer<typeof feedPromotionSchema>;

export const shelfDishSchema = pointsDishSchema.extend({ venue: venueBriefSchema });
export type ShelfDish = z.infer<typeof shelfDishSchema>;

export const catalogueEndpoints = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server can serve, and whether it is the demo',
    access: 'public',
    response: z.object({ demo: z.boolean() }),
  },
  venues: {
    method: 'GET',
    path: '/venues',
    summary: "A city's venues, filtered and sorted; with no sort, the open ones first",
    access: 'public',
    query: z.object({
      cityId: idField,
      cuisine: listInQuery(z.array(z.enum(cuisines))).optional(),
      minRating: numberInQuery(z.number().min(0).max(5)).optional(),
      maxMinOrder: numberInQuery(amountField).optional(),
      freeDelivery: z.stringbool().optional(),
      openNow: z.stringbool().optional(),
      hasPromotion: z.stringbool().optional(),
      sort: z.enum(catalogueSorts).optional(),
    }),
    response: listOf(venueListingSchema).extend({ refreshAt }),
  },
  venue: {
    method: 'GET',
    path: '/venues/:id',
    summary: 'A venue with its live promotions and its menu',
    access: 'public',
    params: byId,
    response: venuePageSchema,
  },
  slots: {
    method: 'GET',
    path: '/venues/:id/slots',
    summary: 'The times for which an order can be scheduled',
    access: 'public',
    params: byId,
    response: listOf(instant),
  },
  promotions: {
    method: 'GET',
    path: '/promotions',
    summary:
      "A city's live promotions whose gift, if any, is in stock; with an amount, what each saves",
    access: 'public',
    query: z.object({
      cityId: idField,
      type: z.enum(promotionTypes).optional(),
      amount: numberInQuery(amountField).optional(),
      sort: z.enum(offerSorts).optional(),
      /** Only the first so many. A list that is scrolled asks for more, and stays one answer. */
      limit: numberInQuery(whole(1, 100_000)).optional(),
      ids: listInQuery(z.array(idField).min(1).max(limits.comparedOffers)).optional(),
    }),
    response: listOf(feedPromotionSchema).extend({
      /** How many the city has of each type, whatever was asked for. */
      counts: z.record(z.enum(promotionTypes), count),
      refreshAt,
    }),
  },
  pointsShelf: {
    method: 'GET',
    path: '/points-dishes',
    summary: "A city's available dishes that points can buy, fewest points first",
    access: 'public',
    query: z.object({
      cityId: idField,
      cursor: z
        .string()
        .regex(/^\d{1,6}-\d{1,15}$/)
        .optional(),
    }),
    response: pageOf(shelfDishSchema),
  },
} as const satisfies Record<string, Endpoint>;
