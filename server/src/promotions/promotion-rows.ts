import type { PromotionListing } from '@yuzhny-stol/contract';
import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { jsonList, jsonOne } from '../database/json';
import { dishes } from '../database/tables/menus';
import { promotions } from '../database/tables/promotions';
import { venues } from '../database/tables/venues';

const threshold = sql<number>`greatest(${promotions.minOrder}, ${venues.minOrder})`;

export const giftFields = {
  id: dishes.id,
  name: dishes.name,
  price: dishes.price,
  photoUrl: dishes.photoUrl,
  available: sql<boolean>`${dishes.available} and ${dishes.archivedAt} is null`,
};

/** For a query that has the promotion's venue at hand. */
export const listingFields = {
  ...getTableColumns(promotions),
  threshold,
  gift: jsonOne(giftFields, sql`from ${dishes} where ${dishes.id} = ${promotions.giftDishId}`),
};

/** The live and upcoming promotions of the outer query's venue, lowest threshold first. */
export function promotionsAhead(now: Placeholder): SQL<PromotionListing[]> {
  return jsonList(
    listingFields,
    sql`from ${promotions}
      where ${promotions.venueId} = ${venues.id} and ${promotions.active} and ${promotions.endsAt} > ${now}
      order by ${threshold}, ${promotions.startsAt}, ${promotions.id}`,
  );
}
