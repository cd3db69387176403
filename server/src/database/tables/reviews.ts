import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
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
    /** Whether it has a report that is not settled, so that an index can list these first. */
    reported: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (review) => [
    index().on(review.seq),
    index().on(review.venueId, review.seq),
    index().on(review.reported, review.seq),
    index().on(review.venueId, review.reported, review.seq),
    check('reviews_stars_in_range', sql`${review.stars} between 1 and 5`),
  ],
);

export const reviewReports = pgTable(
  'review_reports',
  {
    reviewId: uuid()
      .notNull()
      .references(() => reviews.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text().notNull(),
    /** The administrator has since hidden the review, or kept it. */
    settled: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (report) => [primaryKey({ columns: [report.reviewId, report.userId] })],
);
