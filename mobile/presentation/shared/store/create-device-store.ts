import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceMemory, memoryKey, type MemoryScope } from '@/core/device/device-memory';

/** A new field needs no new version, as it starts at its initial value. A changed one does. */
type Versioning<State> =
  | { version: 1; migrate?: undefined }
  | {
      version: number;
      /** Turns what an older app saved into today's state. Declare the type that it saved. */
      migrate: (saved: never, savedVersion: number) => Partial<State>;
    };

type DeviceStoreOptions<State> = Versioning<State> & {
  name: string;
  /** `personal`, the default, is erased at sign-out and never shown to another user. */
  scope?: MemoryScope;
};

/** A zustand store that outlives a restart and already holds its state at the first render. */
export function createDeviceStore<State extends object>(
  { name, version, migrate, scope = 'personal' }: DeviceStoreOptions<NoInfer<State>>,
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
      // What a newer app saved cannot be read.
      migrate: (saved, savedVersion) =>
        migrate && savedVersion < version ? migrate(saved as never, savedVersion) : {},
      // Laid over the initial state, not the current one, so that erasing the memory resets the store.
      merge: (saved): State => ({ ...store.getInitialState(), ...(saved as Partial<State>) }),
    }),
  );
  const rehydrate = (): void => void store.persist.rehydrate();
  rehydrate();
  deviceMemory.onLoad(rehydrate);
  return store;
}
