import type { NotificationHandler } from 'expo-notifications';
import { TestAuthenticator } from '../../../server/testing/test-authenticator';
import { keychain, keychainModule } from '../keychain';

export const SERVICE_ORIGIN = 'https://stol.example';

const authenticator = new TestAuthenticator(SERVICE_ORIGIN);
const storage = jest.requireActual(
  '@react-native-async-storage/async-storage/jest/async-storage-mock',
);

/** The phone as the app's native modules show it. It outlives a restart of the app. */
export const device = {
  hasSignal: true,
  keychain,
  dialed: [] as string[],
  allowsNotifications: false,
  tray: new Map<string, { title: string; body: string }>(),
  tapNotification: (_identifier: string): void => undefined,
};

let handler: NotificationHandler | undefined;

const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: (given: NotificationHandler) => (handler = given),
  setNotificationChannelAsync: async () => undefined,
  getPermissionsAsync: async () => ({ granted: device.allowsNotifications }),
  requestPermissionsAsync: async () => ({ granted: (device.allowsNotifications = true) }),
  /** While the app is open, the system shows only what the app's handler asks it to. */
  async scheduleNotificationAsync({ identifier, content }: never) {
    const behaviour = await handler?.handleNotification({ request: { content } } as never);
    if (behaviour?.shouldShowList) device.tray.set(identifier, content);
  },
  dismissAllNotificationsAsync: async () => device.tray.clear(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: () => undefined,
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    device.tapNotification = (identifier) =>
      listener({ notification: { request: { identifier } } });
    return { remove: () => undefined };
  },
};

const passkeys = {
  isSupported: () => true,
  create: async (options: never) => authenticator.create(options),
  get: async (options: never) => authenticator.get(options),
};

/** Gives a freshly loaded app its native modules. */
export function plugInDevice() {
  handler = undefined;
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  jest.doMock('expo-secure-store/build/ExpoSecureStore', () => keychainModule);
  jest.doMock('expo-notifications', () => notifications);
  // Only the staff's screens use these two.
  jest.doMock('expo-audio', () => ({}));
  jest.doMock('@react-native-community/datetimepicker', () => ({}));
  Object.assign(globalThis.expo.modules, { ReactNativePasskeys: passkeys });
  jest
    .mocked(jest.requireActual('react-native').Linking.openURL)
    .mockImplementation(async (url: string) => device.dialed.push(url));
}
