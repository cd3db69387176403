import { DAY, HOUR, toIso } from '@yuzhny-stol/contract';
import { and, eq, lt, notExists, or, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { LIMIT_WINDOW } from '../auth/code-limits';
import { SESSION_IDLE_LIFE } from '../auth/sessions';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { rowsOf } from '../database/raw-rows';
import {
  passkeyChallenges,
  refreshTokens,
  sessions,
  signInCodes,
  signInFailures,
} from '../database/tables/auth';
import { idempotencyKeys } from '../database/tables/idempotency';
import { outbox } from '../database/tables/notifications';

const OUTBOX_LIFE = 7 * DAY;
/** For so long, a copy of a spent refresh token still revokes its session. Later it just fails. */
const SPENT_TOKEN_LIFE = 30 * DAY;
const BATCH = 1000;

/** In short statements that pass over locked rows, so that no request or other process waits. */
async function clear(db: Database, table: PgTable, old: SQL | undefined): Promise<void> {
  const batch = sql`delete from ${table} where ctid = any (array(
    select ctid from ${table} where ${old} limit ${BATCH} for update skip locked)) returning 1`;
  while ((await rowsOf(db, batch)).length === BATCH);
}

export async function clearOldRecords({ db, clock }: Context): Promise<void> {
  const ago = (span: number): string => toIso(clock() - span);
  await clear(db, signInCodes, lt(signInCodes.createdAt, ago(LIMIT_WINDOW)));
  await clear(db, signInFailures, lt(signInFailures.createdAt, ago(LIMIT_WINDOW)));
  await clear(db, passkeyChallenges, lt(passkeyChallenges.createdAt, ago(HOUR)));
  await clear(db, idempotencyKeys, lt(idempotencyKeys.createdAt, ago(DAY)));
  await clear(db, outbox, lt(outbox.createdAt, ago(OUTBOX_LIFE)));
  await clear(db, sessions, lt(sessions.refreshedAt, ago(SESSION_IDLE_LIFE)));

  const stillHonoured = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        eq(sessions.id, refreshTokens.sessionId),
        or(
          eq(sessions.lastUsedTokenHash, refreshTokens.hash),
          sql`${sessions.lastUsedTokenHash} is not distinct from ${refreshTokens.parentHash}`,
        ),
      ),
    );
  await clear(
    db,
    refreshTokens,
    and(lt(refreshTokens.createdAt, ago(SPENT_TOKEN_LIFE)), notExists(stillHonoured)),
  );
}
