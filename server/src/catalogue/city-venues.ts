import { toIso } from '@yuzhny-stol/contract';
import { and, eq, sql } from 'drizzle-orm';
import { createCache } from '../database/cache';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { jsonObject } from '../database/json';
import { alphabetically } from '../database/queries';
import { venues } from '../database/tables/venues';
import { oncePer } from '../platform/once-per';
import { RECORD_BYTES, storedVenueFields, type StoredVenue } from '../quotes/stored-venue';
import { takesOrders } from '../venues/venue-rows';

const cityQuery = oncePer((db: Database) =>
  db
    .select({ venue: jsonObject(storedVenueFields) })
    .from(venues)
    .where(and(eq(venues.cityId, sql.placeholder('cityId')), takesOrders))
    .orderBy(alphabetically(venues.name), venues.id)
    .prepare('city_venues'),
);

const cachedCity = createCache<StoredVenue[]>(24);

/** The venues that take orders, by name. None for an unknown or retired city. */
export function readCityVenues(context: Context, cityId: string): Promise<StoredVenue[]> {
  return cachedCity(context, `city:${cityId}`, '', async (now) => {
    const rows = await cityQuery(context.db).execute({ cityId, now: toIso(now) });
    const value = rows.map(({ venue }) => venue);
    const records = value.reduce((sum, venue) => sum + 2 + venue.promotions.length, 1);
    return { value, bytes: RECORD_BYTES * records };
  });
}
