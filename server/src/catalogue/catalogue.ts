import {
  filterCatalogue,
  type CatalogueFilters,
  type EndpointResult,
  type endpoints,
} from '@yuzhny-stol/contract';
import { createAnswerCache } from '../database/answer-cache';
import { cityListsBudget } from '../database/cache';
import type { Context } from '../database/context';
import type { SharedAnswer } from '../platform/answers';
import { listJsonPieces, type JsonPieces } from '../platform/json-bytes';
import { readCityVenues, type CityVenues } from './city-venues';

type Catalogue = EndpointResult<typeof endpoints.venues>;

const cachedCatalogue = createAnswerCache<Catalogue>(cityListsBudget);

function* catalogueJson(
  { venues, refreshAt, from }: CityVenues,
  filters: CatalogueFilters,
): JsonPieces<Catalogue> {
  const cards = filterCatalogue(venues, filters, from).map(({ card }) => ({ ready: card }));
  yield* listJsonPieces(cards, { refreshAt });
}

export function readCatalogue(
  context: Context,
  { cityId, ...filters }: CatalogueFilters & { cityId: string },
): SharedAnswer<Catalogue> {
  return cachedCatalogue(context, `city:${cityId}`, JSON.stringify(filters), async () => {
    const city = await readCityVenues(context, cityId);
    return { json: catalogueJson(city, filters), until: city.until };
  });
}
