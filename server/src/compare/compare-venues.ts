import type {
  ComparedVenue,
  EndpointInput,
  EndpointResult,
  endpoints,
} from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { createCache } from '../database/cache';
import type { Context } from '../database/context';
import { jsonList } from '../database/json';
import { dishes } from '../database/tables/menus';
import { forPoints, pointsDishFields } from '../menus/menu-rows';
import { jsonBytes, listJson, type JsonBytes } from '../platform/json-bytes';
import { estimateAmount } from '../quotes/quote-cart';
import { dishesOnMenu, venueReader, weighVenue, type StoredVenue } from '../quotes/stored-venue';
import { profileAt, refreshAtOf, validUntil } from '../quotes/venue-at';

interface Column {
  venue: StoredVenue;
  /** All of the column that does not depend on the amount. */
  facts: JsonBytes<Pick<ComparedVenue, 'venue'>>;
}

const loadVenue = venueReader(
  'compared_venue',
  jsonList(
    pointsDishFields,
    sql`from ${dishes} where ${dishesOnMenu} and ${forPoints} order by ${dishes.pointsPrice}, ${dishes.seq}`,
  ),
);

const cachedColumn = createCache<Column>();

function readColumn(context: Context, venueId: string): Promise<Column> {
  return cachedColumn(context, `venue:${venueId}`, '', async (now) => {
    const { venue, menu } = await loadVenue(context.db, venueId, now);
    const facts = jsonBytes({ venue: { pointsDishes: menu, ...profileAt(venue, now) } });
    return {
      value: { venue, facts },
      bytes: weighVenue(venue) + facts.length,
      until: validUntil(venue, now),
    };
  });
}

export async function compareVenues(
  context: Context,
  { venueIds, amount }: EndpointInput<typeof endpoints.compare>['query'],
): Promise<JsonBytes<EndpointResult<typeof endpoints.compare>>> {
  const now = context.clock();
  const columns = await Promise.all(venueIds.map((id) => readColumn(context, id)));
  const items = columns.map(({ venue, facts }) => ({
    ready: facts,
    more: { estimate: amount === undefined ? null : estimateAmount(venue, amount, now) },
  }));
  const venues = columns.map(({ venue }) => venue);
  return listJson(items, { refreshAt: refreshAtOf(venues, now) });
}
