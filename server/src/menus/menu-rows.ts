import type { OptionGroup } from '@yuzhny-stol/contract';
import { sql, type SQL } from 'drizzle-orm';
import { jsonList } from '../database/json';
import {
  canFillGroupsWith,
  dishes,
  menuCategories,
  optionGroups,
  options,
} from '../database/tables/menus';
import { venues } from '../database/tables/venues';

export const categoryFields = {
  id: menuCategories.id,
  venueId: menuCategories.venueId,
  name: menuCategories.name,
  sort: menuCategories.sort,
};

export const dishFields = {
  id: dishes.id,
  categoryId: dishes.categoryId,
  venueId: dishes.venueId,
  name: dishes.name,
  description: dishes.description,
  price: dishes.price,
  portion: dishes.portion,
  weightG: dishes.weightG,
  photoUrl: dishes.photoUrl,
  available: dishes.available,
  pointsPrice: dishes.pointsPrice,
  optionGroupIds: dishes.optionGroupIds,
};

export const optionFields = {
  id: options.id,
  name: options.name,
  price: options.price,
  available: options.available,
};

export const groupFields = {
  id: optionGroups.id,
  venueId: optionGroups.venueId,
  name: optionGroups.name,
  min: optionGroups.min,
  max: optionGroups.max,
  options: jsonList(
    optionFields,
    sql`from ${options} where ${options.groupId} = ${optionGroups.id} order by ${options.position}`,
  ),
};

/** For a query over `venues`. */
export const groupsOfVenue: SQL<OptionGroup[]> = jsonList(
  groupFields,
  sql`from ${optionGroups} where ${optionGroups.venueId} = ${venues.id} order by ${optionGroups.seq}`,
);

/** The contract's `pointsCanBuy`, for a query over `dishes`. */
export const forPoints: SQL<boolean> = sql`(${dishes.available} and ${dishes.pointsPrice} is not null
  and ${canFillGroupsWith(sql`${options.available} and ${options.price} = 0`)})`;

export const pointsDishFields = { ...dishFields, pointsPrice: sql<number>`${dishes.pointsPrice}` };
