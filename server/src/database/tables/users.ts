import { sql } from 'drizzle-orm';
import { bigint, boolean, check, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { cities } from './cities';

/** The role is not stored: it follows from `ADMIN_PHONE` and the links to venues. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once deleted. */
    phone: text().unique(),
    /** Null once deleted, and for an operator who was linked but has not signed in yet. */
    name: text(),
    cityId: uuid().references(() => cities.id),
    /** Kept equal to the ledger's sum by a trigger on the ledger. */
    pointsBalance: bigint({ mode: 'number' }).notNull().default(0),
    blocked: boolean().notNull().default(false),
    blockReason: text(),
    /** When the user consented to the privacy policy. Null if there was none at registration. */
    consentedAt: instant(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (user) => [check('users_balance_not_negative', sql`${user.pointsBalance} >= 0`)],
);

/** The block of a deleted account, waiting for its phone to register again. */
export const blockedPhones = pgTable('blocked_phones', {
  phoneHash: text().primaryKey(),
  reason: text(),
});
