import AsyncStorage from '@react-native-async-storage/async-storage';
import { beginSession, expireSession, restoreSession, signOut } from '@/core/auth/session';
import { dropConnection, fakeServer } from '@/testing/fake-server';
import { keychain } from '@/testing/keychain';
import { signedInAs } from '@/testing/signed-in';
import { createDeviceStore } from './create-device-store';

async function cartOfAnna() {
  await beginSession(signedInAs('anna'));
  const cart = createDeviceStore({ name: 'cart', version: 1 }, () => ({ qty: 0 }));
  cart.setState({ qty: 2 });
  return cart;
}

test('a store made after start-up has its saved state at once', async () => {
  const createTicks = () => createDeviceStore({ name: 'ticks', version: 1 }, () => ({ count: 0 }));
  createTicks().setState({ count: 3 });
  await restoreSession();

  expect(createTicks().getState().count).toBe(3);
});

test('what an older app saved is migrated once, and what a newer one saved is not read', () => {
  const createOld = () => createDeviceStore({ name: 'note', version: 1 }, () => ({ text: '' }));
  const migrate = ({ text }: { text: string }) => ({ lines: [text] });
  const createNew = () =>
    createDeviceStore({ name: 'note', version: 2, migrate }, () => ({
      lines: [] as string[],
      pinned: false,
    }));
  createOld().setState({ text: 'Домофон' });

  expect(createNew().getState()).toEqual({ lines: ['Домофон'], pinned: false });
  expect(createNew().getState()).toEqual({ lines: ['Домофон'], pinned: false });
  expect(createOld().getState()).toEqual({ text: '' });
});

test.each([
  ['anna', 2],
  ['boris', 0],
])("after Anna's session expires, %s finds %i in the cart", async (next, qty) => {
  const cart = await cartOfAnna();

  await expireSession();
  await beginSession(signedInAs(next));

  expect(cart.getState().qty).toBe(qty);
});

test("sign-out leaves only the device's own settings, even with no connection", async () => {
  const cart = await cartOfAnna();
  const settings = createDeviceStore({ name: 'settings', version: 1, scope: 'device' }, () => ({
    language: 'ru',
  }));
  settings.setState({ language: 'en' });
  fakeServer(dropConnection);

  await signOut();

  expect(cart.getState().qty).toBe(0);
  expect(settings.getState().language).toBe('en');
  expect([...keychain.keys()]).toEqual(['pending-sign-outs']);
  expect(await AsyncStorage.getAllKeys()).toEqual(['memory/device/settings']);
});
