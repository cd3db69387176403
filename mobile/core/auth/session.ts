import { endpoints, type SignedIn } from '@yuzhny-stol/contract';
import { createStore } from 'zustand/vanilla';
import { request } from '@/core/api/request';
import { deviceMemory } from '@/core/device/device-memory';
import { savedQueries, queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import { credentials, type Credentials } from './credentials';

export interface Session {
  /** Null while signed out. The rest of the user is in the query cache. */
  userId: string | null;
  /** True when the user did not sign out by choice. */
  expired: boolean;
}

export const sessionStore = createStore<Session>(() => ({ userId: null, expired: false }));

/** Brings back what the last run left. Screens wait for this. */
export async function restoreSession(): Promise<void> {
  const stored = await credentials.read();
  if (!stored) return deviceMemory.load();
  await deviceMemory.handTo(stored.userId);
  await savedQueries.restore();
  sessionStore.setState({ userId: stored.userId });
}

export async function beginSession({ user, ...tokens }: SignedIn): Promise<void> {
  await Promise.all([savedQueries.clear(), deviceMemory.handTo(user.id)]);
  await credentials.write({ ...tokens, userId: user.id });
  queryClient.setQueryData(queryKeys.me, user);
  sessionStore.setState({ userId: user.id, expired: false });
}

async function endSession(expired: boolean): Promise<void> {
  sessionStore.setState({ userId: null, expired });
  await credentials.remove();
  await savedQueries.clear();
}

/** Leaves the cart and an unconfirmed order for the same user to come back to. */
export function expireSession(): Promise<void> {
  return endSession(true);
}

/** Clears everything personal from the device, and tells the server nothing. */
export async function forgetSession(): Promise<void> {
  await endSession(false);
  await deviceMemory.erasePersonal();
}

async function revoke({ refreshToken }: Credentials): Promise<void> {
  const { accessToken } = await request(endpoints.refreshTokens, { body: { refreshToken } });
  await request(endpoints.signOut, {}, accessToken);
}

/** Works offline too: the device is cleared whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  const stored = await credentials.read();
  await forgetSession();
  if (stored) revoke(stored).catch(() => undefined);
}
