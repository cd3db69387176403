import { pointsReasons } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { orders } from './orders';
import { users } from './users';

export const pointsReason = pgEnum('points_reason', pointsReasons);

/** Append-only. Triggers refuse any change, and add each new entry to the user's balance. */
export const pointsEntries = pgTable(
  'points_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    amount: integer().notNull(),
    reason: pointsReason().notNull(),
    orderId: uuid().references(() => orders.id),
    createdAt: instant().notNull(),
  },
  (entry) => [
    index().on(entry.userId, entry.seq),
    index('points_earned')
      .on(entry.createdAt)
      .where(sql`${entry.reason} = 'earn'`),
    uniqueIndex('points_once_per_order_and_reason').on(entry.orderId, entry.reason),
    uniqueIndex('points_one_signup')
      .on(entry.userId)
      .where(sql`${entry.reason} = 'signup'`),
    check(
      'points_sign_fits_reason',
      sql`${entry.amount} <> 0 and (${entry.amount} < 0) = (${entry.reason} = 'spend')`,
    ),
    check(
      'points_order_fits_reason',
      sql`(${entry.orderId} is null) = (${entry.reason} = 'signup')`,
    ),
  ],
);

/** Outlives the account, so that a number gets the bonus once. */
export const signupBonuses = pgTable('signup_bonuses', { phoneHash: text().primaryKey() });

/** One row: the key of those hashes. Stored here, not in `SECRET`, so that it never changes. */
export const bonusKey = pgTable('bonus_key', { key: text().primaryKey() });
