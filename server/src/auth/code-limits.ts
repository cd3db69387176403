import { HOUR, MINUTE, toIso } from '@yuzhny-stol/contract';
import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { signInCodes, signInFailures } from '../database/tables/auth';
import { tooManyRequests } from '../platform/refusal';
import type { Settings } from '../platform/settings';

export const CODE_LENGTH = 6;
export const RESEND_WAIT = MINUTE;
/** The longest span over which anything is counted. Older rows can go. */
export const LIMIT_WINDOW = HOUR;

const CODES_PER_PHONE = 5;
const FAILURES_PER_PHONE = 10;
/** An address gets one code an hour for every so many requests a minute that it may make. */
const REQUESTS_PER_CODE = 60;

interface Limit {
  what: string;
  table: typeof signInCodes | typeof signInFailures;
  rows: SQL | undefined;
  most: number;
  window: number;
  details?: object;
}

async function enforce(tx: Database, now: number, limit: Limit): Promise<void> {
  const { what, table, rows, most, window, details } = limit;
  const [oldestThatCounts] = await tx
    .select({ at: table.createdAt })
    .from(table)
    .where(and(rows, gt(table.createdAt, toIso(now - window))))
    .orderBy(desc(table.createdAt))
    .offset(most - 1)
    .limit(1);
  if (oldestThatCounts)
    throw tooManyRequests(what, Date.parse(oldestThatCounts.at) + window - now, details);
}

/** Makes requests for one phone, or from one address, take turns across all processes. */
export async function takeTurn(tx: Database, hash: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${hash}, 0))`);
}

export async function enforceSendLimits(
  tx: Database,
  settings: Settings,
  { phoneHash, addressHash }: { phoneHash: string; addressHash: string },
  now: number,
): Promise<void> {
  const hourly = { table: signInCodes, window: LIMIT_WINDOW };
  await takeTurn(tx, addressHash);
  await enforce(tx, now, {
    ...hourly,
    what: 'codes from this address',
    rows: eq(signInCodes.addressHash, addressHash),
    most: Math.max(CODES_PER_PHONE, Math.ceil(settings.rateLimit / REQUESTS_PER_CODE)),
  });
  if (settings.demo) return;

  await takeTurn(tx, phoneHash);
  const toPhone = eq(signInCodes.phoneHash, phoneHash);
  const what = 'codes for this phone';
  await enforce(tx, now, { ...hourly, what, rows: toPhone, most: CODES_PER_PHONE });
  await enforce(tx, now, {
    what,
    table: signInCodes,
    rows: and(toPhone, eq(signInCodes.sent, true)),
    most: 1,
    window: RESEND_WAIT,
    // Tells a client whose first reply was lost that a code is on its way.
    details: { codeLength: CODE_LENGTH },
  });
}

export async function enforceGuessLimit(
  tx: Database,
  phoneHash: string,
  now: number,
): Promise<void> {
  await enforce(tx, now, {
    what: 'wrong codes',
    table: signInFailures,
    rows: eq(signInFailures.phoneHash, phoneHash),
    most: FAILURES_PER_PHONE,
    window: LIMIT_WINDOW,
  });
}
