import AsyncStorage from '@react-native-async-storage/async-storage';

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Unencrypted text that outlives a restart. In a browser it is localStorage. */
export const plainStorage = {
  write: (key: string, value: string): Promise<void> => AsyncStorage.setItem(key, value),

  remove: (keys: string[]): Promise<void> => AsyncStorage.multiRemove(keys),

  async readUnder(prefix: string): Promise<[key: string, value: string][]> {
    const pairs = await AsyncStorage.multiGet(await keysUnder(prefix));
    return pairs.flatMap(([key, value]) => (value === null ? [] : [[key, value]]));
  },

  async removeUnder(prefix: string): Promise<void> {
    await AsyncStorage.multiRemove(await keysUnder(prefix));
  },
};
