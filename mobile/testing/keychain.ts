export const keychain = new Map<string, { value: string; options: object }>();

/** Stands in for the native half of expo-secure-store, so that its JavaScript half still runs. */
export const keychainModule = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  getValueWithKeyAsync: async (key: string) => keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value: string, key: string, options: object) => {
    keychain.set(key, { value, options });
  },
  deleteValueWithKeyAsync: async (key: string) => {
    keychain.delete(key);
  },
};
