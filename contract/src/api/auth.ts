import { z } from 'zod';
import { nameField, text } from '../input/fields';
import { phoneField } from '../input/phone';
import { count } from '../records/shared';
import { signedInSchema, tokenPairSchema } from '../records/user';
import { nothing, type Endpoint } from './endpoint';

export const codeRequestSchema = z.object({ phone: phoneField, name: nameField });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** Messengers and keyboards put spaces and dashes inside a pasted code. */
export const codeField = text(1, 20).overwrite((code) => code.replace(/[\s-]/g, ''));

export const authEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/request-code',
    summary: 'Send a one-time code to a phone',
    access: 'public',
    body: codeRequestSchema,
    response: z.object({ codeLength: count, resendInSeconds: count }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Sign in, or register, with the code',
    access: 'public',
    body: z.object({ phone: phoneField, code: codeField }),
    response: signedInSchema,
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: z.object({ refreshToken: text(1, 200) }),
    response: tokenPairSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'user',
    response: nothing,
  },
} as const satisfies Record<string, Endpoint>;
