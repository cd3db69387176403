import {
  filterCatalogue,
  type CatalogueFilters,
  type EndpointResult,
  type endpoints,
} from '@yuzhny-stol/contract';
import { createAnswerCache } from '../database/answer-cache';
import type { Context } from '../database/context';
import type { PreparedJson } from '../platform/prepared-json';
import { listingAt, shelfLife } from '../quotes/venue-at';
import { readCityVenues } from './city-venues';

type Catalogue = EndpointResult<typeof endpoints.venues>;

const cachedCatalogue = createAnswerCache<Catalogue>(20);

export function readCatalogue(
  context: Context,
  { cityId, ...filters }: CatalogueFilters & { cityId: string },
): Promise<PreparedJson<Catalogue>> {
  return cachedCatalogue(context, `city:${cityId}`, JSON.stringify(filters), async (now) => {
    const venues = await readCityVenues(context, cityId);
    const { refreshAt, until } = shelfLife(venues, now);
    const listings = venues.map((venue) => listingAt(venue, now));
    return { value: { items: filterCatalogue(listings, filters, now), refreshAt }, until };
  });
}
