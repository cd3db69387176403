import { z } from 'zod';
import { id, instant } from '../records/shared';
import { signedInSchema } from '../records/user';
import { byId, listOf, nothing, type Endpoint } from './endpoint';

const encoded = z
  .string()
  .max(20_000)
  .regex(/^[\w-]+$/);
const publicKey = z.literal('public-key');
const required = z.literal('required');

// The parts of WebAuthn's JSON forms that we use.

const creationOptionsSchema = z.object({
  challenge: encoded,
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: encoded, name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKey, alg: z.int() })),
  excludeCredentials: z.array(z.object({ type: publicKey, id: encoded })),
  authenticatorSelection: z.object({ residentKey: required, userVerification: required }),
});
export type PasskeyCreationOptions = z.infer<typeof creationOptionsSchema>;

const requestOptionsSchema = z.object({
  challenge: encoded,
  rpId: z.string(),
  userVerification: required,
});
export type PasskeyRequestOptions = z.infer<typeof requestOptionsSchema>;

const attestationSchema = z.object({
  id: encoded,
  response: z.object({ clientDataJSON: encoded, attestationObject: encoded }),
});
export type PasskeyAttestation = z.infer<typeof attestationSchema>;

const assertionSchema = z.object({
  id: encoded,
  response: z.object({ clientDataJSON: encoded, authenticatorData: encoded, signature: encoded }),
});
export type PasskeyAssertion = z.infer<typeof assertionSchema>;

const passkeySchema = z.object({ id, createdAt: instant, lastUsedAt: instant.nullable() });
export type Passkey = z.infer<typeof passkeySchema>;

export const passkeyEndpoints = {
  passkeyDomain: {
    method: 'GET',
    path: '/auth/passkey',
    summary: 'The domain to which passkeys are bound',
    access: 'public',
    response: z.object({ domain: z.string() }),
  },
  beginPasskeySignIn: {
    method: 'POST',
    path: '/auth/passkey/options',
    summary: 'Get a challenge for a passkey to sign',
    access: 'public',
    response: requestOptionsSchema,
  },
  verifyPasskey: {
    method: 'POST',
    path: '/auth/passkey/verify',
    summary: 'Sign in with a signed challenge',
    access: 'public',
    body: assertionSchema,
    response: signedInSchema,
  },
  beginAddingPasskey: {
    method: 'POST',
    path: '/me/passkeys/options',
    summary: 'Get what a device needs to make a passkey',
    access: 'user',
    response: creationOptionsSchema,
  },
  addPasskey: {
    method: 'POST',
    path: '/me/passkeys',
    summary: 'Store a passkey that the device has made',
    access: 'user',
    body: attestationSchema,
    response: nothing,
    status: 201,
  },
  passkeys: {
    method: 'GET',
    path: '/me/passkeys',
    summary: "The user's passkeys, oldest first",
    access: 'user',
    response: listOf(passkeySchema),
  },
  removePasskey: {
    method: 'DELETE',
    path: '/me/passkeys/:id',
    summary: 'Stop accepting a passkey',
    access: 'user',
    params: byId,
    response: passkeySchema,
  },
} as const satisfies Record<string, Endpoint>;
