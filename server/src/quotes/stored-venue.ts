import { toIso, type Dish, type MenuCategory, type PromotionListing } from '@yuzhny-stol/contract';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { createCache } from '../database/cache';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { jsonList, jsonObject } from '../database/json';
import { dishes, menuCategories } from '../database/tables/menus';
import { venues } from '../database/tables/venues';
import { categoryFields, dishFields } from '../menus/menu-rows';
import { oncePer } from '../platform/once-per';
import { found } from '../platform/refusal';
import { promotionsAhead } from '../promotions/promotion-rows';
import { takesOrders, type VenueRow } from '../venues/venue-rows';

/** A venue as the database holds it, before the clock has been applied. */
export interface StoredVenue {
  row: VenueRow;
  takesOrders: boolean;
  /** Live and upcoming. */
  promotions: PromotionListing[];
}

export interface VenueWithMenu extends StoredVenue {
  categories: MenuCategory[];
  /** By id, in the order of the menu. */
  dishes: ReadonlyMap<string, Dish>;
}

/** For a query over `venues` with a `now` placeholder. */
export const storedVenueFields = {
  row: jsonObject(getTableColumns(venues)),
  takesOrders,
  promotions: promotionsAhead(sql.placeholder('now')),
};

export const dishesOnMenu = sql`${dishes.venueId} = ${venues.id} and ${dishes.archivedAt} is null`;

export function byDishId<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** A rough weight in memory of one venue, promotion or dish. */
export const RECORD_BYTES = 600;

const venueQuery = oncePer((db: Database) =>
  db
    .select({
      venue: jsonObject({
        ...storedVenueFields,
        categories: jsonList(
          categoryFields,
          sql`from ${menuCategories}
            where ${menuCategories.venueId} = ${venues.id} and ${menuCategories.archivedAt} is null
            order by ${menuCategories.sort}, ${menuCategories.id}`,
        ),
        dishes: jsonList(
          dishFields,
          sql`from ${dishes} where ${dishesOnMenu} order by ${dishes.seq}`,
        ),
      }),
    })
    .from(venues)
    .where(eq(venues.id, sql.placeholder('venueId')))
    .prepare('venue_with_menu'),
);

const cachedVenue = createCache<VenueWithMenu>(56);

/** From the cache. Placing an order reads the database instead. */
export function readVenueWithMenu(context: Context, venueId: string): Promise<VenueWithMenu> {
  return cachedVenue(context, `venue:${venueId}`, '', async (now) => {
    const [result] = await venueQuery(context.db).execute({ venueId, now: toIso(now) });
    const { venue } = found(result, 'venue');
    return {
      value: { ...venue, dishes: byDishId(venue.dishes) },
      bytes: RECORD_BYTES * (2 + venue.dishes.length + venue.promotions.length),
    };
  });
}
