import * as passkeys from 'react-native-passkeys';
import type { Authenticator } from './authenticator';

/** A browser uses a passkey only on the domain to which it is bound. */
export async function findAuthenticator(domain: string): Promise<Authenticator | null> {
  return location.hostname === domain && passkeys.isSupported() ? passkeys : null;
}
