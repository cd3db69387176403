import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { MINUTE, toIso } from '@yuzhny-stol/contract';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Context } from '../database/context';
import { passkeyChallenges } from '../database/tables/auth';
import { randomToken } from '../platform/digest';
import { Refusal } from '../platform/refusal';
import type { Settings } from '../platform/settings';

const CHALLENGE_LIFE = 5 * MINUTE;

export function passkeyRefused(): never {
  throw new Refusal('passkey_refused', 'The passkey was not accepted');
}

export function passkeyDomain({ publicUrl }: Settings): string {
  return publicUrl ? new URL(publicUrl).hostname : 'localhost';
}

/** An Android app names itself by its signing certificate; an iPhone gives the site's origin. */
function isOurOrigin({ publicUrl, androidCertificate }: Settings, origin: string): boolean {
  const certificate = Buffer.from(androidCertificate?.replaceAll(':', '') ?? '', 'hex').toString(
    'base64url',
  );
  if (certificate && origin === `android:apk-key-hash:${certificate}`) return true;
  return publicUrl ? origin === publicUrl : /^http:\/\/localhost(:\d+)?$/.test(origin);
}

/** `userId` is null for signing in, when we do not know yet who is there. */
export async function issueChallenge(
  { db, clock }: Context,
  userId: string | null,
): Promise<string> {
  const challenge = randomToken();
  await db.insert(passkeyChallenges).values({ challenge, userId, createdAt: toIso(clock()) });
  return challenge;
}

function readClientData(clientDataJSON: string): { challenge: string; origin: string } {
  try {
    const { challenge, origin } = decodeClientDataJSON(clientDataJSON);
    if (/^[\w-]+$/.test(challenge)) return { challenge: String(challenge), origin: String(origin) };
  } catch {
    // Refused below, like any other answer that is not to our challenge.
  }
  return passkeyRefused();
}

/** Uses up the challenge that the device answered. Returns what its signature must then cover. */
export async function redeemChallenge(
  { db, clock, settings }: Context,
  userId: string | null,
  clientDataJSON: string,
): Promise<{ expectedChallenge: string; expectedOrigin: string; expectedRPID: string }> {
  const { challenge, origin } = readClientData(clientDataJSON);
  const redeemed = await db
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challenge, challenge),
        userId ? eq(passkeyChallenges.userId, userId) : isNull(passkeyChallenges.userId),
        gt(passkeyChallenges.createdAt, toIso(clock() - CHALLENGE_LIFE)),
      ),
    )
    .returning();
  if (redeemed.length === 0 || !isOurOrigin(settings, origin)) passkeyRefused();
  return {
    expectedChallenge: challenge,
    expectedOrigin: origin,
    expectedRPID: passkeyDomain(settings),
  };
}
