import { focusManager, onlineManager } from '@tanstack/react-query';
import type { SignedIn } from '@yuzhny-stol/contract';
import { createStore } from 'zustand/vanilla';
import { deviceMemory } from '@/core/device/device-memory';
import { savedQueries, queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import { credentials } from './credentials';
import { queueSignOut, sendSignOuts } from './pending-sign-outs';

/** A new object for each sign-in, so that two sessions of one user differ too. */
export interface Session {
  /** Null while signed out. The rest of the user is in the query cache. */
  userId: string | null;
  /** What the sign-in screen has to explain. */
  endedBy: 'expiry' | 'deletion' | null;
}

export const sessionStore = createStore<Session>(() => ({ userId: null, endedBy: null }));

/** For clearing whatever a module keeps in memory about the user. */
export function onSessionEnd(listener: () => void): void {
  sessionStore.subscribe((session, before) => {
    if (before.userId !== null && session.userId !== before.userId) listener();
  });
}

function retrySignOuts(): void {
  void sendSignOuts();
}

/** Brings back what the last run left. Screens wait for this. */
export async function restoreSession(): Promise<void> {
  onlineManager.subscribe(retrySignOuts);
  focusManager.subscribe(retrySignOuts);
  retrySignOuts();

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
  sessionStore.setState({ userId: user.id, endedBy: null });
}

async function endSession(endedBy: Session['endedBy']): Promise<void> {
  sessionStore.setState({ userId: null, endedBy });
  // The cache goes at once, before the sign-in screen has put its own queries in it.
  await Promise.all([savedQueries.clear(), credentials.remove()]);
}

/** Leaves the cart and an unconfirmed order for the same user to come back to. */
export function expireSession(): Promise<void> {
  return endSession('expiry');
}

/** Clears everything personal from the device, and tells the server nothing. */
export async function forgetSession(endedBy: 'deletion' | null = null): Promise<void> {
  await endSession(endedBy);
  await deviceMemory.erasePersonal();
}

/** Works offline too: the device is cleared now, and the server is told when it can be. */
export async function signOut(): Promise<void> {
  const stored = await credentials.read();
  if (stored) await queueSignOut(stored.refreshToken);
  await forgetSession();
  retrySignOuts();
}
