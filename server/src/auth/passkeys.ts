import { verifyAuthenticationResponse, verifyRegistrationResponse } from '@simplewebauthn/server';
import {
  limits,
  spellPhone,
  toIso,
  type Passkey,
  type PasskeyAssertion,
  type PasskeyAttestation,
  type PasskeyCreationOptions,
  type PasskeyRequestOptions,
  type SignedIn,
} from '@yuzhny-stol/contract';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { passkeys } from '../database/tables/auth';
import { found, invalidInput } from '../platform/refusal';
import {
  issueChallenge,
  passkeyDomain,
  passkeyRefused,
  redeemChallenge,
} from './passkey-challenges';
import { startSession } from './sessions';
import { lockUser, readUser } from './users';

const type = 'public-key';
/** ES256 and RS256, in COSE's numbers. Between them they cover every platform. */
const algorithms = [-7, -257];

const listed = {
  id: passkeys.handle,
  createdAt: passkeys.createdAt,
  lastUsedAt: passkeys.lastUsedAt,
};

function asCredential<Answer extends { id: string }>(answer: Answer) {
  return { ...answer, rawId: answer.id, type, clientExtensionResults: {} } as const;
}

export async function beginAddingPasskey(
  context: Context,
  userId: string,
): Promise<PasskeyCreationOptions> {
  const { phone, name } = await readUser(context, userId);
  const known = await context.db
    .select({ id: passkeys.id })
    .from(passkeys)
    .where(eq(passkeys.userId, userId));
  return {
    challenge: await issueChallenge(context, userId),
    rp: { id: passkeyDomain(context.settings), name: 'Южный стол' },
    user: {
      id: Buffer.from(userId).toString('base64url'),
      name: spellPhone(phone),
      displayName: name,
    },
    pubKeyCredParams: algorithms.map((alg) => ({ type, alg })),
    excludeCredentials: known.map(({ id }) => ({ type, id })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  };
}

export async function addPasskey(
  context: Context,
  userId: string,
  made: PasskeyAttestation,
): Promise<void> {
  const { registrationInfo } = await verifyRegistrationResponse({
    ...(await redeemChallenge(context, userId, made.response.clientDataJSON)),
    response: asCredential(made),
    supportedAlgorithmIDs: algorithms,
  }).catch(passkeyRefused);
  const { id, publicKey, counter } = registrationInfo?.credential ?? passkeyRefused();

  await context.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    if ((await tx.$count(passkeys, eq(passkeys.userId, userId))) >= limits.passkeysPerUser) {
      throw invalidInput({ field: 'passkeys', rule: 'too_many', limit: limits.passkeysPerUser });
    }
    const added = await tx
      .insert(passkeys)
      .values({
        id,
        userId,
        publicKey: Buffer.from(publicKey),
        counter,
        createdAt: toIso(context.clock()),
      })
      .onConflictDoNothing()
      .returning({ id: passkeys.id });
    if (added.length === 0) passkeyRefused();
  });
}

export function listPasskeys(db: Database, userId: string): Promise<Passkey[]> {
  return db
    .select(listed)
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(passkeys.createdAt, passkeys.handle);
}

export async function removePasskey(db: Database, userId: string, id: string): Promise<Passkey> {
  const [removed] = await db
    .delete(passkeys)
    .where(and(eq(passkeys.userId, userId), eq(passkeys.handle, id)))
    .returning(listed);
  return found(removed, 'passkey');
}

export async function beginPasskeySignIn(context: Context): Promise<PasskeyRequestOptions> {
  const challenge = await issueChallenge(context, null);
  return { challenge, rpId: passkeyDomain(context.settings), userVerification: 'required' };
}

export async function verifyPasskey(context: Context, signed: PasskeyAssertion): Promise<SignedIn> {
  const expected = await redeemChallenge(context, null, signed.response.clientDataJSON);
  const thePasskey = eq(passkeys.id, signed.id);
  const [stored] = await context.db.select().from(passkeys).where(thePasskey);
  const { id, userId, publicKey, counter } = stored ?? passkeyRefused();

  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expected,
    response: asCredential(signed),
    credential: { id, publicKey: new Uint8Array(publicKey), counter },
  }).catch(passkeyRefused);
  if (!verified) passkeyRefused();

  await context.db
    .update(passkeys)
    .set({ counter: authenticationInfo.newCounter, lastUsedAt: toIso(context.clock()) })
    .where(thePasskey);
  return startSession(context, userId);
}
