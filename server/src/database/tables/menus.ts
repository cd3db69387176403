import { sql } from 'drizzle-orm';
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
    weightG: integer(),
    photoUrl: text(),
    available: boolean().notNull().default(true),
    pointsPrice: integer(),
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
