import { randomInt } from 'node:crypto';
import {
  SECOND,
  toIso,
  type CodeAnswer,
  type CodeRequest,
  type CodeTerms,
} from '@yuzhny-stol/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../database/context';
import { onlyRow } from '../database/queries';
import { signInCodes } from '../database/tables/auth';
import { users } from '../database/tables/users';
import { invalidInput, Refusal } from '../platform/refusal';
import { refusalToSend, refusalToTry, RESEND_WAIT } from './code-limits';
import { UnconfirmedSend, type CodeSender } from './code-senders';
import { wrongCode, type SignInCodes } from './sign-in';
import {
  claimantOf,
  forgetCodes,
  hashOf,
  recordMiss,
  renameCodes,
  triableCodes,
} from './stored-codes';

const codeLength = 6;

/** A linked operator and the administrator are known before their first sign-in. */
async function isNewcomer({ db, settings }: Context, phone: string): Promise<boolean> {
  if (settings.adminPhones.includes(phone)) return false;
  return (await db.$count(users, eq(users.phone, phone))) === 0;
}

/** The same refusal, telling the client that a code is worth entering all the same. */
function withCodeToEnter({ code, message, details, cause }: Refusal): Refusal {
  return Object.assign(new Refusal(code, message, { ...details, codeLength }), { cause });
}

/** Stores the code if the limits allow one, and returns its row's number. */
async function reserveCode(
  context: Context,
  { phone, name, code }: CodeRequest & { code: string },
  address: string,
): Promise<number> {
  const { db, settings, clock } = context;
  const toNewcomer = await isNewcomer(context, phone);
  if (toNewcomer && !phone.startsWith('+79')) {
    throw invalidInput({ field: 'phone', rule: 'not_mobile' });
  }
  const now = clock();
  const claimant = { ...claimantOf(settings, phone, address), toNewcomer };
  const outcome = await db.transaction(async (tx) => {
    const refusal = await refusalToSend(tx, settings, claimant, now);
    if (refusal) {
      // A corrected name counts even when it comes too soon for a new code.
      await renameCodes(tx, claimant, name);
      const inHand = await triableCodes(tx, claimant, now);
      return inHand.length > 0 ? withCodeToEnter(refusal) : refusal;
    }
    const row = {
      ...claimant,
      codeHash: hashOf(settings, phone, code),
      name,
      createdAt: toIso(now),
    };
    return onlyRow(await tx.insert(signInCodes).values(row).returning()).seq;
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

async function issueCode(
  context: Context,
  sendCode: CodeSender,
  request: CodeRequest,
  address: string,
): Promise<CodeTerms> {
  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
  const theCode = eq(signInCodes.seq, await reserveCode(context, { ...request, code }, address));
  try {
    await sendCode(request.phone, code);
  } catch (error) {
    if (error instanceof UnconfirmedSend) {
      await context.db.update(signInCodes).set({ sent: false }).where(theCode);
      throw withCodeToEnter(error);
    }
    await context.db.delete(signInCodes).where(theCode);
    throw error;
  }
  return { codeLength, resendInSeconds: RESEND_WAIT / SECOND };
}

async function redeemCode(
  { db: tx, settings, clock }: Context,
  { phone, code }: CodeAnswer,
  address: string,
): Promise<string | Refusal> {
  const now = clock();
  const claimant = claimantOf(settings, phone, address);
  const refusal = await refusalToTry(tx, claimant, now);
  if (refusal) return refusal;

  const codes = await triableCodes(tx, claimant, now);
  const right = codes.find(({ codeHash }) => codeHash === hashOf(settings, phone, code));
  if (right?.name) {
    await forgetCodes(tx, settings, phone);
    // The owner may enter a code that a stranger asked for, and must not get the stranger's name.
    return (
      codes.find(({ addressHash }) => addressHash === claimant.addressHash)?.name ?? right.name
    );
  }
  if (codes.length > 0) await recordMiss(tx, claimant, codes, now);
  const left = await triableCodes(tx, claimant, now);
  return wrongCode(left.length > 0 ? undefined : { needsNewCode: true });
}

/** Random codes, sent to the phone, under the limits on sending and guessing. */
export function textedCodes(sendCode: CodeSender): SignInCodes {
  return {
    issue: (context, request, address) => issueCode(context, sendCode, request, address),
    redeem: redeemCode,
  };
}
