import { sql, type SQL } from 'drizzle-orm';
import { bigint, boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { venues } from './venues';

export const menuCategories = pgTable(
  'menu_categories',
  {
    id: uuid().primaryKey().defaultRandom(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    name: text().notNull(),
    sort: integer().notNull(),
    archivedAt: instant(),
  },
  (category) => [index().on(category.venueId)],
);

export const dishes = pgTable(
  'dishes',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    categoryId: uuid()
      .notNull()
      .references(() => menuCategories.id),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    name: text().notNull(),
    description: text(),
    price: integer().notNull(),
    portion: text(),
    weightG: integer(),
    photoUrl: text(),
    available: boolean().notNull().default(true),
    pointsPrice: integer(),
    /** In the order in which they are asked. Deleting a group takes it off its dishes. */
    optionGroupIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** A removed dish stays, because orders and promotions point at it. */
    archivedAt: instant(),
  },
  (dish) => [
    index().on(dish.venueId),
    index('dishes_for_points')
      .on(dish.pointsPrice, dish.seq)
      .where(sql`${dish.pointsPrice} is not null and ${dish.archivedAt} is null`),
    check('dishes_prices_positive', sql`${dish.price} > 0 and ${dish.pointsPrice} > 0`),
  ],
);

export const optionGroups = pgTable(
  'option_groups',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    name: text().notNull(),
    min: integer().notNull(),
    max: integer().notNull(),
  },
  (group) => [
    index().on(group.venueId),
    check('option_groups_bounds', sql`${group.min} between 0 and ${group.max}`),
  ],
);

/** Orders keep copies of these and do not point at them, so one that is deleted is gone. */
export const options = pgTable(
  'options',
  {
    id: uuid().primaryKey().defaultRandom(),
    groupId: uuid()
      .notNull()
      .references(() => optionGroups.id, { onDelete: 'cascade' }),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    position: integer().notNull(),
    name: text().notNull(),
    price: integer().notNull(),
    available: boolean().notNull().default(true),
  },
  (option) => [
    index().on(option.groupId, option.position),
    check('options_price_not_negative', sql`${option.price} >= 0`),
  ],
);

/** Whether each required group of the outer query's dish has enough options of this kind. */
export function canFillGroupsWith(option: SQL): SQL {
  return sql`(${dishes.optionGroupIds} = '{}' or not exists(select from ${optionGroups}
    where ${optionGroups.id} = any(${dishes.optionGroupIds}) and ${optionGroups.min} >
      (select count(*) from ${options} where ${options.groupId} = ${optionGroups.id} and ${option})))`;
}

/** The opposite of the contract's `isSoldOut`, for a query over `dishes`. */
export const inStock: SQL<boolean> = sql`(${dishes.available} and ${canFillGroupsWith(sql`${options.available}`)})`;
