import { sql } from 'drizzle-orm';
import { createCache } from '../database/cache';
import type { Context } from '../database/context';
import { jsonList, jsonObject } from '../database/json';
import { dishes } from '../database/tables/menus';
import { groupsOfVenue } from '../menus/menu-rows';
import { toPricedMenu, type PricedMenu } from '../pricing/priced-menu';
import { dishesOnMenu, venueReader, weighVenue, type StoredVenue } from './stored-venue';

export interface PricedVenue extends StoredVenue {
  menu: PricedMenu;
}

/** Roughly what a dish or an option weighs in memory, for the cache's budget. */
const ENTRY_BYTES = 280;

const { id, name, portion, price, pointsPrice, available, optionGroupIds } = dishes;

const loadVenue = venueReader(
  'priced_venue',
  jsonObject({
    dishes: jsonList(
      { id, name, portion, price, pointsPrice, available, optionGroupIds },
      sql`from ${dishes} where ${dishesOnMenu} order by ${dishes.seq}`,
    ),
    optionGroups: groupsOfVenue,
  }),
);

const cachedVenue = createCache<PricedVenue>();

export function readPricedVenue(context: Context, venueId: string): Promise<PricedVenue> {
  return cachedVenue(context, `venue:${venueId}`, '', async (now) => {
    const { venue, menu } = await loadVenue(context.db, venueId, now);
    const entries = menu.optionGroups.reduce(
      (sum, group) => sum + group.options.length,
      menu.dishes.length,
    );
    return {
      value: { ...venue, menu: toPricedMenu(menu) },
      bytes: weighVenue(venue) + ENTRY_BYTES * entries,
    };
  });
}
