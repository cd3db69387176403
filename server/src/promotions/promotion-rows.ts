import type { EditedPromotion, PromotionListing } from '@yuzhny-stol/contract';
import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { jsonList, jsonObject, jsonOne } from '../database/json';
import { dishes, inStock } from '../database/tables/menus';
import { promotions } from '../database/tables/promotions';
import { venues } from '../database/tables/venues';

const threshold = sql<number>`greatest(${promotions.minOrder}, ${venues.minOrder})`;

export const giftFields = {
  id: dishes.id,
  name: dishes.name,
  portion: dishes.portion,
  price: dishes.price,
  photoUrl: dishes.photoUrl,
  available: sql<boolean>`${inStock} and ${dishes.archivedAt} is null`,
};

const { endedAt, ...termColumns } = getTableColumns(promotions);

const listingFields = {
  ...termColumns,
  threshold,
  gift: jsonOne(giftFields, sql`from ${dishes} where ${dishes.id} = ${promotions.giftDishId}`),
};

// Every row is written from `promotionDraftSchema`, so it has the fields of its kind and no others.

/** For a query that has the promotion's venue at hand. */
export const editedPromotionJson = jsonObject({
  ...listingFields,
  endedAt,
}) as SQL<EditedPromotion>;

/** Live or planned. */
export function isAhead(now: Placeholder | string): SQL<boolean> {
  return sql`(${promotions.active} and ${promotions.endsAt} > ${now})`;
}

/** The live and planned promotions of the outer query's venue, lowest threshold first. */
export function promotionsAhead(now: Placeholder | string): SQL<PromotionListing[]> {
  return jsonList(
    listingFields,
    sql`from ${promotions} where ${promotions.venueId} = ${venues.id} and ${isAhead(now)}
      order by ${threshold}, ${promotions.startsAt}, ${promotions.id}`,
  ) as SQL<PromotionListing[]>;
}
