import { plainStorage } from '@/helpers/adapters/plain-storage';

/** What is `personal` goes with its user. What belongs to the `device` stays. */
export type MemoryScope = 'personal' | 'device';

const ROOT = 'memory/';
const OWNER = memoryKey('personal', 'owner');

let values = new Map<string, string>();
let lastWrite = Promise.resolve();
const loadListeners = new Set<() => void>();

export function memoryKey(scope: MemoryScope, name: string): string {
  return `${ROOT}${scope}/${name}`;
}

/** Storage that is read whole, at start, so that a store has its state from its first render. */
export const deviceMemory = {
  async load(): Promise<void> {
    values = new Map(await plainStorage.readUnder(ROOT));
    loadListeners.forEach((listener) => listener());
  },

  onLoad(listener: () => void): void {
    loadListeners.add(listener);
  },

  read: (key: string): string | null => values.get(key) ?? null,

  write(key: string, value: string): void {
    values.set(key, value);
    lastWrite = plainStorage.write(key, value);
  },

  /** Await this before doing something that a restart must know about. */
  saved: (): Promise<void> => lastWrite,

  async erasePersonal(): Promise<void> {
    await plainStorage.removeUnder(memoryKey('personal', ''));
    await deviceMemory.load();
  },

  /** Erases what another user left behind. */
  async handTo(userId: string): Promise<void> {
    await deviceMemory.load();
    if (deviceMemory.read(OWNER) === userId) return;
    await deviceMemory.erasePersonal();
    deviceMemory.write(OWNER, userId);
  },
};
