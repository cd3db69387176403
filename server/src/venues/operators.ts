import { toIso, type LinkedOperator } from '@yuzhny-stol/contract';
import { and, eq, isNull, notExists, sql } from 'drizzle-orm';
import { leaveBlockWithPhone } from '../auth/blocked-phones';
import { reserveUser } from '../auth/users';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { users } from '../database/tables/users';
import { venueOperators } from '../database/tables/venues';
import { found, invalidInput } from '../platform/refusal';
import { requireVenue } from './venues';

const MOST_OPERATORS_OF_A_VENUE = 100;
const MOST_VENUES_OF_AN_OPERATOR = 500;

export async function listOperators(db: Database, venueId: string): Promise<LinkedOperator[]> {
  await requireVenue(db, venueId);
  return db
    .select({
      venueId: venueOperators.venueId,
      userId: users.id,
      phone: sql<string>`${users.phone}`,
      name: users.name,
    })
    .from(venueOperators)
    .innerJoin(users, eq(users.id, venueOperators.userId))
    .where(eq(venueOperators.venueId, venueId))
    .orderBy(users.phone);
}

export function linkOperator(
  { db, clock }: Context,
  venueId: string,
  phone: string,
): Promise<LinkedOperator> {
  return db.transaction(async (tx) => {
    await requireVenue(tx, venueId);
    const { id: userId, name } = await reserveUser(tx, phone, toIso(clock()));
    await tx.insert(venueOperators).values({ venueId, userId }).onConflictDoNothing();
    for (const [field, links, limit] of [
      ['operators', eq(venueOperators.venueId, venueId), MOST_OPERATORS_OF_A_VENUE],
      ['venues', eq(venueOperators.userId, userId), MOST_VENUES_OF_AN_OPERATOR],
    ] as const) {
      if ((await tx.$count(venueOperators, links)) > limit)
        throw invalidInput({ field, rule: 'too_many', limit });
    }
    return { venueId, userId, phone, name };
  });
}

export function unlinkOperator(db: Database, venueId: string, userId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const ofUser = eq(venueOperators.userId, userId);
    const [link] = await tx
      .delete(venueOperators)
      .where(and(ofUser, eq(venueOperators.venueId, venueId)))
      .returning();
    found(link, 'operator of this venue');
    // A number that never signed in, a mistyped one perhaps, is not ours to keep.
    const unlinked = notExists(tx.select().from(venueOperators).where(ofUser));
    const [gone] = await tx
      .delete(users)
      .where(and(eq(users.id, userId), isNull(users.name), unlinked))
      .returning();
    if (gone?.blocked && gone.phone) await leaveBlockWithPhone(tx, gone.phone, gone.blockReason);
  });
}
