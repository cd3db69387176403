import { CODE_LIFE, toIso } from '@yuzhny-stol/contract';
import { and, desc, eq, gt, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { signInCodes, signInFailures } from '../database/tables/auth';
import { keyedDigest } from '../platform/digest';
import type { Settings } from '../platform/settings';

const TRIES_PER_ADDRESS = 5;
/** From all addresses together. It is more than one can make, so no stranger voids a code alone. */
const TRIES_PER_CODE = 3 * TRIES_PER_ADDRESS;

export type StoredCode = typeof signInCodes.$inferSelect;

/** The phone that someone wants to sign in as, and the network address that they call from. */
export interface Claimant {
  phoneHash: string;
  addressHash: string;
}

export function hashOf({ secret }: Settings, ...parts: string[]): string {
  return keyedDigest(secret, parts.join(':'));
}

export function claimantOf(settings: Settings, phone: string, address: string): Claimant {
  return { phoneHash: hashOf(settings, phone), addressHash: hashOf(settings, address) };
}

/**
 * The codes that this claimant may still try, newest first, whichever address asked for them: a
 * phone changes networks. A new code replaces only its own address's, and not one that is late.
 */
export async function triableCodes(
  tx: Database,
  { phoneHash, addressHash }: Claimant,
  now: number,
): Promise<StoredCode[]> {
  const latest = await tx
    .selectDistinctOn([signInCodes.addressHash, signInCodes.sent])
    .from(signInCodes)
    .where(
      and(eq(signInCodes.phoneHash, phoneHash), gt(signInCodes.createdAt, toIso(now - CODE_LIFE))),
    )
    .orderBy(signInCodes.addressHash, signInCodes.sent, desc(signInCodes.seq));
  const misses = await tx
    .select({ newestCodeSeq: signInFailures.newestCodeSeq })
    .from(signInFailures)
    .where(
      and(eq(signInFailures.phoneHash, phoneHash), eq(signInFailures.addressHash, addressHash)),
    );
  return latest
    .filter(
      ({ seq, codeHash, wrongTries }) =>
        codeHash !== null &&
        wrongTries < TRIES_PER_CODE &&
        misses.filter(({ newestCodeSeq }) => newestCodeSeq >= seq).length < TRIES_PER_ADDRESS,
    )
    .sort((a, b) => b.seq - a.seq);
}

export async function recordMiss(
  tx: Database,
  claimant: Claimant,
  tried: StoredCode[],
  now: number,
): Promise<void> {
  const seqs = tried.map(({ seq }) => seq);
  await tx
    .update(signInCodes)
    .set({ wrongTries: sql`${signInCodes.wrongTries} + 1` })
    .where(inArray(signInCodes.seq, seqs));
  await tx
    .insert(signInFailures)
    .values({ ...claimant, newestCodeSeq: Math.max(...seqs), createdAt: toIso(now) });
}

export async function renameCodes(
  tx: Database,
  { phoneHash, addressHash }: Claimant,
  name: string,
): Promise<void> {
  await tx
    .update(signInCodes)
    .set({ name })
    .where(
      and(
        eq(signInCodes.phoneHash, phoneHash),
        eq(signInCodes.addressHash, addressHash),
        isNotNull(signInCodes.codeHash),
      ),
    );
}

/** Spends the phone's codes and drops the names typed with them. The rows still count for caps. */
export async function forgetCodes(tx: Database, settings: Settings, phone: string): Promise<void> {
  await tx
    .update(signInCodes)
    .set({ codeHash: null, name: null })
    .where(eq(signInCodes.phoneHash, hashOf(settings, phone)));
}
