import { normalizeIP } from '@fastify/rate-limit';
import { endpoints } from '@yuzhny-stol/contract';
import type { Context } from '../database/context';
import type { Serve } from '../platform/router';
import { passkeyDomain } from './passkey-challenges';
import {
  addPasskey,
  beginAddingPasskey,
  beginPasskeySignIn,
  listPasskeys,
  removePasskey,
  verifyPasskey,
} from './passkeys';
import { endOtherSessions, endSession, refreshSession } from './sessions';
import { signInByCode, type SignInCodes } from './sign-in';

export function authRoutes(serve: Serve, context: Context, codes: SignInCodes): void {
  const { db } = context;
  serve(endpoints.requestCode, ({ body, ip }) => codes.issue(context, body, normalizeIP(ip)));
  serve(endpoints.verifyCode, ({ body, ip }) =>
    signInByCode(context, codes, body, normalizeIP(ip)),
  );
  serve(endpoints.refreshTokens, ({ body }) => refreshSession(context, body.refreshToken));
  serve(endpoints.signOut, ({ caller }) => endSession(db, caller.sessionId));
  serve(endpoints.signOutOthers, ({ caller }) => endOtherSessions(db, caller));

  serve(endpoints.passkeyDomain, async () => ({ domain: passkeyDomain(context.settings) }));
  serve(endpoints.beginAddingPasskey, ({ caller }) => beginAddingPasskey(context, caller.userId));
  serve(endpoints.addPasskey, ({ caller, body }) => addPasskey(context, caller.userId, body));
  serve(endpoints.passkeys, async ({ caller }) => ({
    items: await listPasskeys(db, caller.userId),
  }));
  serve(endpoints.removePasskey, ({ caller, params }) =>
    removePasskey(db, caller.userId, params.id),
  );
  serve(endpoints.beginPasskeySignIn, () => beginPasskeySignIn(context));
  serve(endpoints.verifyPasskey, ({ body }) => verifyPasskey(context, body));
}
