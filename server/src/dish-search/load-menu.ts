import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Context } from '../database/context';
import { jsonList, jsonObject } from '../database/json';
import { dishes, inStock, menuCategories } from '../database/tables/menus';
import { venues } from '../database/tables/venues';
import { dishFields, groupsOfVenue } from '../menus/menu-rows';
import { dishesOnMenu, venueReader } from '../quotes/stored-venue';
import { readRow, VenueMenu, type ReadRow } from './venue-menu';

/** Reading this many names takes a few milliseconds, even in code not yet optimised. Other requests run in between. */
const NAMES_AT_ONCE = 20;
const MENUS_AT_ONCE = 2;

const { description, available, venueId, ...searchedFields } = dishFields;

const loadRows = venueReader(
  'searchable_menu',
  jsonObject({
    rows: jsonList(
      { ...searchedFields, categoryName: menuCategories.name },
      sql`from ${dishes} join ${menuCategories} on ${menuCategories.id} = ${dishes.categoryId}
        where ${dishesOnMenu} and ${menuCategories.venueId} = ${venues.id} and ${inStock}
        order by ${dishes.seq}`,
    ),
    optionGroups: groupsOfVenue,
  }),
);

type StoredMenu = Awaited<ReturnType<typeof loadRows>> & { version: number };

async function fetchMenu({ db, changes, clock }: Context, venueId: string): Promise<StoredMenu> {
  // Taken before the load, so that a change during the load outdates its result.
  const version = changes.latestVersion;
  return { version, ...(await loadRows(db, venueId, clock())) };
}

async function readNames({ venue, version, menu }: StoredMenu): Promise<VenueMenu> {
  const { rows, optionGroups } = menu;
  const read: ReadRow[] = [];
  for (let from = 0; from < rows.length; from += NAMES_AT_ONCE) {
    await setImmediate();
    read.push(...rows.slice(from, from + NAMES_AT_ONCE).map(readRow));
  }
  return new VenueMenu(venue, version, read, optionGroups);
}

export async function loadMenu(context: Context, venueId: string): Promise<VenueMenu> {
  return readNames(await fetchMenu(context, venueId));
}

/** In the order given. The database prepares the next menus while this one's names are read. */
export function loadMenus(context: Context, venueIds: string[]): AsyncIterable<VenueMenu> {
  return Readable.from(venueIds)
    .map((id: string) => fetchMenu(context, id), { concurrency: MENUS_AT_ONCE })
    .map(readNames);
}
