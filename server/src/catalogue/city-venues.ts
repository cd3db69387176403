import {
  toIso,
  type FeedPromotion,
  type PromotionListing,
  type VenueListing,
} from '@yuzhny-stol/contract';
import { and, eq, sql } from 'drizzle-orm';
import { createCache } from '../database/cache';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { jsonObject } from '../database/json';
import { alphabetically } from '../database/queries';
import { venues } from '../database/tables/venues';
import { jsonBytes, type JsonBytes } from '../platform/json-bytes';
import { oncePer } from '../platform/once-per';
import { storedVenueFields, weighVenue, type StoredVenue } from '../quotes/stored-venue';
import { listingAt, refreshAtOf, validUntil } from '../quotes/venue-at';
import { takesOrders, toVenueBrief } from '../venues/venue-rows';

/** A venue with its catalogue card and its feed cards already serialised. */
export interface CityVenue extends VenueListing {
  card: JsonBytes<VenueListing>;
  feedCards: { promotion: PromotionListing; card: JsonBytes<FeedPromotion> }[];
}

export interface CityVenues {
  /** Those that take orders, by name. None for an unknown or retired city. */
  venues: CityVenue[];
  refreshAt: string | null;
  until: number;
}

const cityQuery = oncePer((db: Database) =>
  db
    .select({ venue: jsonObject(storedVenueFields) })
    .from(venues)
    .where(and(eq(venues.cityId, sql.placeholder('cityId')), takesOrders))
    .orderBy(alphabetically(venues.name), venues.id)
    .prepare('city_venues'),
);

function withCards(stored: StoredVenue, now: number): CityVenue {
  const listing = listingAt(stored, now);
  const venue = toVenueBrief(listing);
  const feedCards = listing.promotions.map((promotion) => ({
    promotion,
    card: jsonBytes({ venue, ...promotion }),
  }));
  return { card: jsonBytes(listing), feedCards, ...listing };
}

const cachedCity = createCache<CityVenues>();

export function readCityVenues(context: Context, cityId: string): Promise<CityVenues> {
  return cachedCity(context, `city:${cityId}`, '', async (now) => {
    const rows = await cityQuery(context.db).execute({ cityId, now: toIso(now) });
    const stored = rows.map(({ venue }) => venue);
    const until = validUntil(stored, now);
    return {
      value: {
        venues: stored.map((venue) => withCards(venue, now)),
        refreshAt: refreshAtOf(stored, now),
        until,
      },
      // The cards weigh about as much again as the records.
      bytes: stored.reduce((sum, venue) => sum + 2 * weighVenue(venue), 1000),
      until,
    };
  });
}
