import { sql, type SQL } from 'drizzle-orm';
import { createCache } from '../database/cache';
import type { Context } from '../database/context';
import { jsonList } from '../database/json';
import { dishes } from '../database/tables/menus';
import { PricedMenu, type PricedDish } from '../pricing/priced-menu';
import { dishesOnMenu, venueReader, weighVenue, type StoredVenue } from './stored-venue';

export interface PricedVenue extends StoredVenue {
  /** At least the dishes of the cart. */
  menu: PricedMenu;
}

/** The outer query's venue's dishes, or those of them that `which` selects. */
export function pricedDishes(which: SQL = sql`true`): SQL<PricedDish[]> {
  const { id, name, price, pointsPrice, available } = dishes;
  return jsonList(
    { id, name, price, pointsPrice, available },
    sql`from ${dishes} where ${which} and ${dishesOnMenu} order by ${dishes.seq}`,
  );
}

export function withMenu({ row, promotions }: StoredVenue, menu: PricedDish[]): PricedVenue {
  return { row, promotions, menu: new PricedMenu(menu) };
}

const loadVenue = venueReader('priced_venue', pricedDishes());
const cachedVenue = createCache<PricedVenue>();

/** From the cache. Placing an order reads the database instead. */
export function readPricedVenue(context: Context, venueId: string): Promise<PricedVenue> {
  return cachedVenue(context, `venue:${venueId}`, '', async (now) => {
    const { venue, menu } = await loadVenue(context.db, venueId, now);
    const value = withMenu(venue, menu);
    return { value, bytes: weighVenue(venue) + value.menu.bytes };
  });
}
