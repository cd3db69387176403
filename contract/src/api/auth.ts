import { z } from 'zod';
import { nameField, text } from '../input/fields';
import { phoneField } from '../input/phone';
import { count } from '../records/shared';
import { signedInSchema, tokenPairSchema } from '../records/user';
import { MINUTE } from '../rules/time';
import { nothing, type Endpoint } from './endpoint';

export const CODE_LIFE = 5 * MINUTE;

export const codeRequestSchema = z.object({ phone: phoneField, name: nameField });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** Messengers and keyboards put spaces and dashes inside a pasted code. */
export const codeField = text(1, 20).overwrite((code) => code.replace(/[\s-]/g, ''));

const codeTermsSchema = z.object({ codeLength: count, resendInSeconds: count });
export type CodeTerms = z.infer<typeof codeTermsSchema>;

const codeAnswerSchema = z.object({
  phone: phoneField,
  code: codeField,
  /** For a new user, in place of the name that came with the request for the code. */
  name: nameField.optional(),
  /** A new user's consent to the privacy policy, needed once there is one. */
  consent: z.boolean().optional(),
});
export type CodeAnswer = z.infer<typeof codeAnswerSchema>;

export const authEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/request-code',
    summary: 'Send a one-time code to a phone',
    access: 'public',
    body: codeRequestSchema,
    response: codeTermsSchema,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Sign in, or register, with the code',
    access: 'public',
    body: codeAnswerSchema,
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
  signOutOthers: {
    method: 'POST',
    path: '/auth/sign-out-others',
    summary: "End the user's sessions on all other devices, at once",
    access: 'user',
    response: z.object({ ended: count }),
  },
} as const satisfies Record<string, Endpoint>;
