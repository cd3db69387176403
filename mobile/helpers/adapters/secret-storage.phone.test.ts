import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain, keychainModule } from '@/testing/keychain';
import { secretStorage } from './secret-storage';

test('a secret goes to the keychain, bound to this device, and nowhere else', async () => {
  await secretStorage.write('credentials', 'token');

  expect(await secretStorage.read('credentials')).toBe('token');
  expect(keychain.get('credentials')?.options).toEqual({
    keychainAccessible: keychainModule.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a removed secret is gone', async () => {
  await secretStorage.write('credentials', 'token');
  await secretStorage.remove('credentials');

  expect(await secretStorage.read('credentials')).toBeNull();
});
