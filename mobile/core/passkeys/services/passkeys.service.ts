import { endpoints, type Passkey, type SignedIn } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';
import { findAuthenticator, type Authenticator } from '@/helpers/adapters/authenticator';

export async function fetchAuthenticator(signal: AbortSignal): Promise<Authenticator | null> {
  const { domain } = await send(endpoints.passkeyDomain, { signal });
  return findAuthenticator(domain);
}

export async function addPasskey(authenticator: Authenticator): Promise<void> {
  const made = await authenticator.create(await send(endpoints.beginAddingPasskey));
  if (!made) throw new Error('The device made no passkey');
  await send(endpoints.addPasskey, { body: made });
}

export async function verifyPasskey(authenticator: Authenticator): Promise<SignedIn> {
  const signed = await authenticator.get(await send(endpoints.beginPasskeySignIn));
  if (!signed) throw new Error('The device offered no passkey');
  return send(endpoints.verifyPasskey, { body: signed });
}

export async function fetchPasskeys(signal: AbortSignal): Promise<Passkey[]> {
  return (await send(endpoints.passkeys, { signal })).items;
}

export function removePasskey(id: string): Promise<Passkey> {
  return send(endpoints.removePasskey, { params: { id } });
}
