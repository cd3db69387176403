import type { TokenPair } from '@yuzhny-stol/contract';
import { secretStorage } from '@/helpers/adapters/secret-storage';

const KEY = 'credentials';

export interface Credentials extends TokenPair {
  userId: string;
}

/** Never kept in memory: another browser tab may rotate the tokens, or sign out, at any time. */
export const credentials = {
  async read(): Promise<Credentials | null> {
    const stored = await secretStorage.read(KEY);
    return stored ? JSON.parse(stored) : null;
  },
  write: (next: Credentials): Promise<void> => secretStorage.write(KEY, JSON.stringify(next)),
  remove: (): Promise<void> => secretStorage.remove(KEY),
};
