import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { dropConnection, fakeServer, type Reply } from '@/testing/fake-server';
import { watchConnection } from './connection';

const ourServer = (): Reply => ({ data: { demo: false } });
const loginPage = (): Reply => ({ data: '<html>Sign in to Wi-Fi</html>' });

async function systemReports(isInternetReachable: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ isConnected: true, isInternetReachable } as never);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  watchConnection();
});
afterEach(() => jest.useRealTimers());

test("the app is online while our server answers, whatever the system's probe found", async () => {
  const calls = fakeServer(ourServer);
  await systemReports(false);
  expect(calls).toHaveLength(1);
  expect(onlineManager.isOnline()).toBe(true);
});

test.each([
  ['a dead network', dropConnection],
  ['a Wi-Fi login page', loginPage],
])('behind %s it is offline at once, and comes back by itself', async (_what, respond) => {
  fakeServer(respond);
  await systemReports(true);
  expect(onlineManager.isOnline()).toBe(false);

  fakeServer(ourServer);
  await jest.advanceTimersByTimeAsync(3000);
  expect(onlineManager.isOnline()).toBe(true);
});

test('a late failure on the old network does not undo an answer on the new one', async () => {
  fakeServer(() => new Promise((resolve) => setTimeout(resolve, 1000)).then(dropConnection));
  await systemReports(true);
  fakeServer(ourServer);
  await systemReports(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(onlineManager.isOnline()).toBe(true);
});
