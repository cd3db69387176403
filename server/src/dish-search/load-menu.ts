import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Context } from '../database/context';
import { jsonList, jsonObject } from '../database/json';
import { dishes, inStock, menuCategories } from '../database/tables/menus';
import { dishFields, groupsOfVenue } from '../menus/menu-rows';
import { dishesOnMenu, venueReader } from '../quotes/stored-venue';
import { readRow, VenueMenu, type ReadRow } from './venue-menu';

/** Reading this many names takes a few milliseconds. Other requests run in between. */
const NAMES_AT_ONCE = 100;

const { description, available, venueId, ...searchedFields } = dishFields;

const loadRows = venueReader(
  'searchable_menu',
  jsonObject({
    rows: jsonList(
      { ...searchedFields, categoryName: menuCategories.name },
      sql`from ${dishes} join ${menuCategories} on ${menuCategories.id} = ${dishes.categoryId}
        where ${dishesOnMenu} and ${inStock} order by ${dishes.seq}`,
    ),
    optionGroups: groupsOfVenue(),
  }),
);

export async function loadMenu(context: Context, venueId: string): Promise<VenueMenu> {
  // Taken before the load, so that a change during the load outdates its result.
  const version = context.changes.latestVersion;
  const { venue, menu } = await loadRows(context.db, venueId, context.clock());
  const { rows, optionGroups } = menu;
  const read: ReadRow[] = [];
  for (let from = 0; from < rows.length; from += NAMES_AT_ONCE) {
    await setImmediate();
    read.push(...rows.slice(from, from + NAMES_AT_ONCE).map(readRow));
  }
  return new VenueMenu(venue, version, read, optionGroups);
}
