import { MINUTE, SECOND } from '@yuzhny-stol/contract';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import type { Context } from '../database/context';
import { oncePer } from '../platform/once-per';
import type { Settings } from '../platform/settings';
import { notSignedIn } from './users';

const ACCESS_TOKEN_LIFE = 30 * MINUTE;

export interface SessionRef {
  userId: string;
  sessionId: string;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

const codecFor = oncePer(({ secret }: Settings) => {
  // Expiry is judged on each use, by the clock that was passed in.
  const verify = createVerifier({ key: secret, algorithms: ['HS256'], ignoreExpiration: true });
  return {
    sign: createSigner<Claims>({ key: secret, algorithm: 'HS256', noTimestamp: true }),
    verified: new LRUCache<string, Claims>({ max: 10_000, memoMethod: (token) => verify(token) }),
  };
});

export function signAccessToken({ settings, clock }: Context, session: SessionRef): string {
  const exp = Math.floor((clock() + ACCESS_TOKEN_LIFE) / SECOND);
  return codecFor(settings).sign({ sub: session.userId, sid: session.sessionId, exp });
}

/** Refuses a token that we did not sign. An expired one still says whose it was. */
export function readAccessToken(
  { settings, clock }: Context,
  token: string,
): SessionRef & { expired: boolean } {
  let claims: Claims;
  try {
    claims = codecFor(settings).verified.memo(token);
  } catch {
    throw notSignedIn();
  }
  return { userId: claims.sub, sessionId: claims.sid, expired: claims.exp * SECOND <= clock() };
}
