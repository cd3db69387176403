import { verifyAuthenticationResponse, verifyRegistrationResponse } from '@simplewebauthn/server';
import {
  spellPhone,
  toIso,
  type PasskeyAssertion,
  type PasskeyAttestation,
  type PasskeyCreationOptions,
  type PasskeyRequestOptions,
  type SignedIn,
} from '@yuzhny-stol/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../database/context';
import { passkeys } from '../database/tables/auth';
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
    .set({ counter: authenticationInfo.newCounter })
    .where(thePasskey);
  return startSession(context, userId);
}
