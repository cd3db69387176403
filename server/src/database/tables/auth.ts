import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../columns';
import { users } from './users';

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    seq: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    phoneHash: text().notNull(),
    addressHash: text().notNull(),
    /** Null once used. */
    codeHash: text(),
    /** The name to register with. Null once used. */
    name: text(),
    /** From all addresses together. */
    wrongTries: integer().notNull().default(0),
    /** False when the gateway timed out. The code works, but does not count against the phone. */
    sent: boolean().notNull().default(true),
    /** The phone had no account, so the code counts toward `CODES_PER_HOUR`. */
    toNewcomer: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (code) => [
    index().on(code.phoneHash, code.createdAt),
    index().on(code.addressHash, code.createdAt),
    index('sign_in_codes_to_newcomers')
      .on(code.createdAt)
      .where(sql`${code.toNewcomer}`),
  ],
);

export const signInFailures = pgTable(
  'sign_in_failures',
  {
    phoneHash: text().notNull(),
    addressHash: text(),
    /** The miss is a try of this code, and of each earlier one that was still valid. */
    newestCodeSeq: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: instant().notNull(),
  },
  (failure) => [index().on(failure.phoneHash, failure.createdAt)],
);

/** One signed-in device, and the family of its refresh tokens. Deleting it revokes them all. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastUsedTokenHash: text(),
    refreshedAt: instant().notNull(),
  },
  (session) => [index().on(session.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** The token that was exchanged for this one. */
    parentHash: text(),
    createdAt: instant().notNull(),
  },
  (token) => [index().on(token.sessionId)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    /** The credential's id, in base64url. */
    id: text().primaryKey(),
    /** Its id in the API, since a credential's can be too long for a path. */
    handle: uuid().notNull().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    publicKey: bytes().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (passkey) => [index().on(passkey.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challenge: text().primaryKey(),
  /** Set for adding a passkey, null for signing in with one. */
  userId: uuid().references(() => users.id),
  createdAt: instant().notNull(),
});
