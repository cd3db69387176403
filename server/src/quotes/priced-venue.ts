import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { createCache } from '../database/cache';
import type { Context } from '../database/context';
import { jsonList, jsonObject } from '../database/json';
import { dishes, optionGroups, options } from '../database/tables/menus';
import { groupsOfVenue } from '../menus/menu-rows';
import { toPricedMenu, type MenuTerms, type PricedMenu } from '../pricing/priced-menu';
import { dishesOnMenu, venueReader, weighVenue, type StoredVenue } from './stored-venue';

export interface PricedVenue extends StoredVenue {
  /** At least the dishes of the cart. */
  menu: PricedMenu;
}

/** Roughly what a dish or an option weighs in memory, for the cache's budget. */
const ENTRY_BYTES = 280;

function menuTerms(whichDishes: SQL, whichGroups: SQL): SQL<MenuTerms> {
  const { id, name, portion, price, pointsPrice, available, optionGroupIds } = dishes;
  return jsonObject({
    dishes: jsonList(
      { id, name, portion, price, pointsPrice, available, optionGroupIds },
      sql`from ${dishes} where ${whichDishes} and ${dishesOnMenu} order by ${dishes.seq}`,
    ),
    optionGroups: groupsOfVenue(whichGroups),
  });
}

/** As much of the outer query's venue's menu as a cart with these dishes and options needs. */
export function menuOfCart(dishIds: Placeholder, optionIds: Placeholder): SQL<MenuTerms> {
  const inCart = sql`${dishes.id} = any(${dishIds})`;
  // A picked option's group may have been taken off its dish, and the refusal still names the option.
  const groupIds = sql`array(select unnest(${dishes.optionGroupIds}) from ${dishes} where ${inCart}
    union all select ${options.groupId} from ${options} where ${options.id} = any(${optionIds}))`;
  return menuTerms(inCart, sql`${optionGroups.id} = any(${groupIds})`);
}

export function withMenu({ row, promotions }: StoredVenue, menu: MenuTerms): PricedVenue {
  return { row, promotions, menu: toPricedMenu(menu) };
}

const loadVenue = venueReader('priced_venue', menuTerms(sql`true`, sql`true`));
const cachedVenue = createCache<PricedVenue>();

/** From the cache. Placing an order reads the database instead. */
export function readPricedVenue(context: Context, venueId: string): Promise<PricedVenue> {
  return cachedVenue(context, `venue:${venueId}`, '', async (now) => {
    const { venue, menu } = await loadVenue(context.db, venueId, now);
    const entries = menu.optionGroups.reduce(
      (sum, group) => sum + group.options.length,
      menu.dishes.length,
    );
    return { value: withMenu(venue, menu), bytes: weighVenue(venue) + ENTRY_BYTES * entries };
  });
}
