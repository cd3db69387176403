import { HOUR, MINUTE, SECOND, toIso } from '@yuzhny-stol/contract';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { rowsOf } from '../database/raw-rows';
import { signInCodes, signInFailures } from '../database/tables/auth';
import { tooManyRequests, type Refusal } from '../platform/refusal';
import type { Settings } from '../platform/settings';
import type { Claimant } from './stored-codes';

export const RESEND_WAIT = MINUTE;
/** The longest span over which anything is counted. Older rows can go. */
export const LIMIT_WINDOW = HOUR;

// One address can use up only a part of a phone's allowance, so the owner always has some left.
const codesAnHour = { fromOneAddress: 5, inAll: 10 };
const missesAnHour = { fromOneAddress: 10, inAll: 30 };
/** An address gets one code an hour for every so many requests a minute that it may make. */
const REQUESTS_PER_CODE = 60;

interface Limit {
  what: string;
  rows: SQL | undefined;
  most: number;
  window?: number;
}

/** Of the limits that are reached, the refusal with the longest wait. */
async function refusalBy(
  tx: Database,
  table: typeof signInCodes | typeof signInFailures,
  limits: Limit[],
  now: number,
): Promise<Refusal | undefined> {
  const waits = limits.map(
    ({ what, rows, most, window = LIMIT_WINDOW }) => sql`(
      select ${what}::text as what,
        extract(epoch from ${table.createdAt} - ${toIso(now - window)}::timestamptz)::float8 as seconds
      from ${table} where ${rows} and ${gt(table.createdAt, toIso(now - window))}
      order by ${table.createdAt} desc offset ${most - 1} limit 1)`,
  );
  const [longest] = await rowsOf<{ what: string; seconds: number }>(
    tx,
    sql`${sql.join(waits, sql` union all `)} order by seconds desc limit 1`,
  );
  return longest && tooManyRequests(longest.what, longest.seconds * SECOND);
}

/** Makes the requests that share a limit take turns across all processes. Locks in this order. */
async function takeTurns(tx: Database, keys: string[]): Promise<void> {
  const locks = keys.map((key) => sql`pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
  await tx.execute(sql`select ${sql.join(locks, sql`, `)}`);
}

/** Why no code may be sent now, if so. The answer holds until the transaction ends. */
export async function refusalToSend(
  tx: Database,
  { rateLimit, codesPerHour }: Settings,
  { phoneHash, addressHash, toNewcomer }: Claimant & { toNewcomer: boolean },
  now: number,
): Promise<Refusal | undefined> {
  const fromAddress = eq(signInCodes.addressHash, addressHash);
  const toPhone = and(eq(signInCodes.phoneHash, phoneHash), eq(signInCodes.sent, true));
  const what = 'codes for this phone';
  const limits: Limit[] = [
    { what, rows: and(toPhone, fromAddress), most: 1, window: RESEND_WAIT },
    { what, rows: and(toPhone, fromAddress), most: codesAnHour.fromOneAddress },
    { what, rows: toPhone, most: codesAnHour.inAll },
    {
      what: 'codes from this address',
      rows: fromAddress,
      most: Math.max(codesAnHour.fromOneAddress, Math.ceil(rateLimit / REQUESTS_PER_CODE)),
    },
  ];
  const turns = [addressHash, phoneHash];
  if (toNewcomer) {
    turns.push('newcomers');
    limits.push({ what: 'sign-ups', rows: sql`${signInCodes.toNewcomer}`, most: codesPerHour });
  }
  await takeTurns(tx, turns);
  return refusalBy(tx, signInCodes, limits, now);
}

/** Why no code may be tried now, if so. The answer holds until the transaction ends. */
export async function refusalToTry(
  tx: Database,
  { phoneHash, addressHash }: Claimant,
  now: number,
): Promise<Refusal | undefined> {
  const atPhone = eq(signInFailures.phoneHash, phoneHash);
  const fromAddress = eq(signInFailures.addressHash, addressHash);
  const what = 'wrong codes';
  const limits = [
    { what, rows: and(atPhone, fromAddress), most: missesAnHour.fromOneAddress },
    { what, rows: atPhone, most: missesAnHour.inAll },
  ];
  await takeTurns(tx, [phoneHash]);
  return refusalBy(tx, signInFailures, limits, now);
}
