import {
  filterCatalogue,
  type CatalogueFilters,
  type EndpointResult,
  type endpoints,
} from '@yuzhny-stol/contract';
import { createAnswerCache } from '../database/answer-cache';
import type { Context } from '../database/context';
import type { SharedAnswer } from '../platform/answers';
import { joinJsonList } from '../platform/json-bytes';
import { readCityVenues } from './city-venues';

type Catalogue = EndpointResult<typeof endpoints.venues>;

const cachedCatalogue = createAnswerCache<Catalogue>();

export function readCatalogue(
  context: Context,
  { cityId, ...filters }: CatalogueFilters & { cityId: string },
): SharedAnswer<Catalogue> {
  return cachedCatalogue(context, `city:${cityId}`, JSON.stringify(filters), async (now) => {
    const { venues, refreshAt, until } = await readCityVenues(context, cityId);
    const cards = filterCatalogue(venues, filters, now).map(({ card }) => ({ ready: card }));
    return { json: joinJsonList(cards, { refreshAt }), until };
  });
}
