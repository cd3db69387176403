import {
  toIso,
  type CodeAnswer,
  type CodeRequest,
  type CodeTerms,
  type SignedIn,
} from '@yuzhny-stol/contract';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { legalTexts } from '../database/tables/legal';
import { users } from '../database/tables/users';
import { Refusal } from '../platform/refusal';
import { startSession } from './sessions';
import { registerUser } from './users';

/** How someone proves that a phone is theirs. `address` is the caller's network address. */
export interface SignInCodes {
  issue(context: Context, request: CodeRequest, address: string): Promise<CodeTerms>;
  /**
   * Uses the code up, and gives the name that was typed with the request for it. Runs inside the
   * sign-in's transaction, and so returns a refusal: throwing would roll the failed try back.
   */
  redeem(context: Context, answer: CodeAnswer, address: string): Promise<string | Refusal>;
}

export function wrongCode(details?: { needsNewCode: true }): Refusal {
  return new Refusal(
    'wrong_code',
    details ? 'Wrong code; ask for a new one' : 'Wrong code',
    details,
  );
}

async function needsConsent(tx: Database, phone: string): Promise<boolean> {
  if ((await tx.$count(legalTexts, eq(legalTexts.name, 'privacy'))) === 0) return false;
  return (await tx.$count(users, and(eq(users.phone, phone), isNotNull(users.name)))) === 0;
}

export async function signInByCode(
  context: Context,
  codes: SignInCodes,
  answer: CodeAnswer,
  address: string,
): Promise<SignedIn> {
  const { phone, consent } = answer;
  const outcome = await context.db.transaction(async (tx) => {
    const inside = { ...context, db: tx };
    const requestedName = await codes.redeem(inside, answer, address);
    if (requestedName instanceof Refusal) return requestedName;
    // Only now, so that a stranger does not learn who is new. The rollback keeps the code valid.
    if (!consent && (await needsConsent(tx, phone))) {
      throw new Refusal('consent_required', 'A new user must consent to the privacy policy');
    }
    const newcomer = { phone, name: answer.name ?? requestedName, consent };
    return startSession(inside, await registerUser(tx, newcomer, toIso(context.clock())));
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
