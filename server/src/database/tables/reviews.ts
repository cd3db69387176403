import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { orders } from './orders';
import { users } from './users';
import { venues } from './venues';

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    orderId: uuid()
      .notNull()
      .unique()
      .references(() => orders.id),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    stars: integer().notNull(),
    text: text().notNull(),
    /** A review is hidden exactly when it has one. */
    hiddenReason: text(),
    createdAt: instant().notNull(),
  },
  (review) => [
    index().on(review.seq),
    index().on(review.venueId, review.seq),
    check('reviews_stars_in_range', sql`${review.stars} between 1 and 5`),
  ],
);
