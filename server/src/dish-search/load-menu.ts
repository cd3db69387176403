import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Context } from '../database/context';
import { jsonList } from '../database/json';
import { dishes, inStock, menuCategories } from '../database/tables/menus';
import { dishesOnMenu, venueReader } from '../quotes/stored-venue';
import { readRow, VenueMenu, type ReadRow } from './venue-menu';

/** Reading this many names takes a few milliseconds. Other requests run in between. */
const NAMES_AT_ONCE = 100;

const { id, categoryId, name, portion, price, weightG, photoUrl, pointsPrice } = dishes;
const categoryName = menuCategories.name;

const loadRows = venueReader(
  'searchable_menu',
  jsonList(
    { id, categoryId, categoryName, name, portion, price, weightG, photoUrl, pointsPrice },
    sql`from ${dishes} join ${menuCategories} on ${menuCategories.id} = ${categoryId}
      where ${dishesOnMenu} and ${inStock} order by ${dishes.seq}`,
  ),
);

export async function loadMenu(context: Context, venueId: string): Promise<VenueMenu> {
  // Taken before the load, so that a change during the load outdates its result.
  const version = context.changes.latestVersion;
  const { venue, menu: rows } = await loadRows(context.db, venueId, context.clock());
  const read: ReadRow[] = [];
  for (let from = 0; from < rows.length; from += NAMES_AT_ONCE) {
    await setImmediate();
    read.push(...rows.slice(from, from + NAMES_AT_ONCE).map(readRow));
  }
  return new VenueMenu(venue, version, read);
}
