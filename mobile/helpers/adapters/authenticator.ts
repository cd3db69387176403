import { requireOptionalNativeModule } from 'expo';
import type * as Passkeys from 'react-native-passkeys';

export type Authenticator = Pick<typeof Passkeys, 'create' | 'get'>;

/** Null where passkeys cannot work: in Expo Go, on an old system, or without a real domain. */
export async function findAuthenticator(domain: string): Promise<Authenticator | null> {
  if (domain === 'localhost' || !requireOptionalNativeModule('ReactNativePasskeys')) return null;
  // Loaded late, because the library throws on import when its native module is missing.
  const passkeys = await import('react-native-passkeys');
  return passkeys.isSupported() ? passkeys : null;
}
