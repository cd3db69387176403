import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { onSessionEnd } from '@/core/auth/session';

/** A zustand store in memory, which starts again when the session ends. */
export function createSessionStore<State>(initial: State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initial);
  onSessionEnd(() => store.setState(initial, true));
  return store;
}
