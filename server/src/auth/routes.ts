import { normalizeIP } from '@fastify/rate-limit';
import { endpoints } from '@yuzhny-stol/contract';
import type { Context } from '../database/context';
import { requestCode, verifyCode, type CodeSender } from './codes';
import { passkeyDomain } from './passkey-challenges';
import { addPasskey, beginAddingPasskey, beginPasskeySignIn, verifyPasskey } from './passkeys';
import type { Serve } from '../platform/router';
import { endSession, refreshSession } from './sessions';

export function authRoutes(serve: Serve, context: Context, sendCode: CodeSender): void {
  serve(endpoints.requestCode, ({ body, ip }) =>
    requestCode(context, sendCode, body, normalizeIP(ip)),
  );
  serve(endpoints.verifyCode, ({ body }) => verifyCode(context, body.phone, body.code));
  serve(endpoints.refreshTokens, ({ body }) => refreshSession(context, body.refreshToken));
  serve(endpoints.signOut, ({ caller }) => endSession(context.db, caller.sessionId));

  serve(endpoints.passkeyDomain, async () => ({ domain: passkeyDomain(context.settings) }));
  serve(endpoints.beginAddingPasskey, ({ caller }) => beginAddingPasskey(context, caller.userId));
  serve(endpoints.addPasskey, ({ caller, body }) => addPasskey(context, caller.userId, body));
  serve(endpoints.beginPasskeySignIn, () => beginPasskeySignIn(context));
  serve(endpoints.verifyPasskey, ({ body }) => verifyPasskey(context, body));
}
