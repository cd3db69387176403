import type { Access } from '@yuzhny-stol/contract';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { createCache, type Loaded } from '../database/cache';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { sessions } from '../database/tables/auth';
import { users } from '../database/tables/users';
import type { Actor, Caller } from '../platform/actor';
import { oncePer } from '../platform/once-per';
import { Refusal } from '../platform/refusal';
import { readAccessToken, type SessionRef } from './access-tokens';
import { notSignedIn, operatedVenueIds, roleOf } from './users';

const callerQuery = oncePer((db: Database) =>
  db
    .select({ phone: users.phone, blocked: users.blocked, venueIds: operatedVenueIds })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('caller'),
);

/** A device that missed the reply to a deletion learns of it from this. */
async function refusalOfOldToken(db: Database, userId: string): Promise<Refusal> {
  const deleted = await db.$count(users, and(eq(users.id, userId), isNotNull(users.deletedAt)));
  return notSignedIn(deleted > 0 ? { accountDeleted: true } : undefined);
}

async function loadCaller(
  { db, settings }: Context,
  { userId, sessionId }: SessionRef,
): Promise<Loaded<Caller>> {
  const [row] = await callerQuery(db).execute({ sessionId });
  if (!row) throw await refusalOfOldToken(db, userId);
  const role = roleOf(settings, row.phone, row.venueIds.length);
  return {
    value: { userId, sessionId, role, operatedVenueIds: row.venueIds, blocked: row.blocked },
    bytes: 600 + 64 * row.venueIds.length,
  };
}

// Ending a session, changing a link and blocking all announce the user, so they take effect at once.
const cachedCaller = createCache<Caller>();

export async function admitCaller(
  context: Context,
  authorization: string | undefined,
  access: Exclude<Access, 'public'>,
): Promise<Caller> {
  const token = /^bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw notSignedIn();
  const session = readAccessToken(context, token);
  if (session.expired) throw await refusalOfOldToken(context.db, session.userId);
  const caller = await cachedCaller(context, `user:${session.userId}`, session.sessionId, () =>
    loadCaller(context, session),
  );
  if (access === 'admin' && caller.role !== 'admin') {
    throw new Refusal('forbidden', 'Only the administrator may do this');
  }
  if (access === 'operator' && caller.operatedVenueIds.length === 0) {
    throw new Refusal('forbidden', 'Only an operator may do this');
  }
  return caller;
}

export function requireOperatorOf(actor: Actor, venueId: string): void {
  if (!actor.operatedVenueIds.includes(venueId)) {
    throw new Refusal('forbidden', 'Only an operator of this venue may do this');
  }
}

export function requireNotBlocked(actor: Pick<Actor, 'blocked'>): void {
  if (actor.blocked) throw new Refusal('account_blocked', 'This account may not order or review');
}
