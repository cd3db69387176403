import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceMemory, memoryKey, type MemoryScope } from '@/core/device/device-memory';

interface DeviceStoreOptions {
  name: string;
  /** Raise it when the state changes shape: what an older app saved is then dropped. */
  version: number;
  /** `personal`, the default, is erased at sign-out and never shown to another user. */
  scope?: MemoryScope;
}

/** A zustand store that outlives a restart and already holds its state at the first render. */
export function createDeviceStore<State extends object>(
  { name, version, scope = 'personal' }: DeviceStoreOptions,
  initialise: (set: StoreApi<State>['setState'], get: () => State) => State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist((set, get) => initialise(set, get), {
      name: memoryKey(scope, name),
      version,
      storage: createJSONStorage(() => ({
        getItem: deviceMemory.read,
        setItem: deviceMemory.write,
        removeItem: (key) => deviceMemory.write(key, 'null'),
      })),
      skipHydration: true,
      migrate: () => ({}),
      // Laid over the initial state, not the current one, so that erasing the memory resets the store.
      merge: (saved): State => ({ ...store.getInitialState(), ...(saved as Partial<State>) }),
    }),
  );
  const rehydrate = (): void => void store.persist.rehydrate();
  rehydrate();
  deviceMemory.onLoad(rehydrate);
  return store;
}
