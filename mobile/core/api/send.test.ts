import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { endpoints, HOUR } from '@yuzhny-stol/contract';
import { credentials } from '@/core/auth/credentials';
import { beginSession, forgetSession, sessionStore } from '@/core/auth/session';
import { queryClient } from '@/core/query/query-client';
import { dropConnection, fakeServer, refusal, type Reply } from '@/testing/fake-server';
import { signedInAs } from '@/testing/signed-in';
import { send } from './send';
import { serverNow } from './server-clock';

const renewed = { accessToken: 'new-access', refreshToken: 'new-refresh' };

/** Refuses every access token but the renewed one. Returns the refreshes that it was asked for. */
function serverWithExpiredToken(refresh: () => Reply | Promise<Reply> = () => ({ data: renewed })) {
  const refreshes = jest.fn(refresh);
  fakeServer(({ url, headers }) => {
    if (url === endpoints.refreshTokens.path) return refreshes();
    return headers.Authorization === 'Bearer new-access' ? {} : refusal('unauthorized');
  });
  return refreshes;
}

beforeEach(() => beginSession(signedInAs('anna')));

test('five 401s at once make one refresh, and all five calls succeed', async () => {
  const refreshes = serverWithExpiredToken();

  await Promise.all(Array.from({ length: 5 }, () => send(endpoints.me)));

  expect(refreshes).toHaveBeenCalledTimes(1);
  expect(await credentials.read()).toEqual({ userId: 'anna', ...renewed });
});

test.each([
  ['offline', dropConnection],
  ['too_many_requests', () => refusal('too_many_requests')],
  ['internal', () => refusal('internal')],
  ['unavailable', () => ({ status: 401, data: '<html>Wi-Fi login</html>' })],
])('a refresh that fails as %s signs nobody out', async (code, refresh) => {
  serverWithExpiredToken(refresh);

  await expect(send(endpoints.me)).rejects.toMatchObject({ code });

  expect(sessionStore.getState().userId).toBe('anna');
  serverWithExpiredToken();
  await expect(send(endpoints.me)).resolves.toEqual({});
});

test('a refused refresh returns to sign-in', async () => {
  serverWithExpiredToken(() => refusal('unauthorized'));

  await expect(send(endpoints.me)).rejects.toMatchObject({ code: 'unauthorized' });

  expect(sessionStore.getState()).toEqual({ userId: null, expired: true });
  expect(await credentials.read()).toBeNull();
});

test('a 401 with another code makes no refresh', async () => {
  const calls = fakeServer(() => refusal('passkey_refused'));

  await expect(send(endpoints.me)).rejects.toMatchObject({ code: 'passkey_refused' });

  expect(calls).toHaveLength(1);
});

test('tokens that another tab has renewed are used without a refresh', async () => {
  const calls = fakeServer(async ({ headers }) => {
    if (headers.Authorization === 'Bearer new-access') return {};
    await credentials.write({ userId: 'anna', ...renewed });
    return refusal('unauthorized');
  });

  await send(endpoints.me);

  expect(calls.map((call) => call.url)).toEqual(['/me', '/me']);
});

test('nothing is sent as the user that another tab has signed in', async () => {
  const calls = fakeServer(() => ({}));
  await credentials.write({ userId: 'boris', ...renewed });

  await expect(send(endpoints.me)).rejects.toMatchObject({ code: 'unauthorized' });

  expect(calls).toEqual([]);
  expect((await credentials.read())?.userId).toBe('boris');
});

test('a refresh that ends after sign-out stores nothing', async () => {
  serverWithExpiredToken(() => forgetSession().then(() => ({ data: renewed })));

  await expect(send(endpoints.me)).rejects.toMatchObject({ code: 'unauthorized' });

  expect(await credentials.read()).toBeNull();
});

test('a write fails at once while offline, and is not sent later', async () => {
  const calls = fakeServer(() => ({}));
  const write = new MutationObserver(queryClient, {
    mutationFn: () => send(endpoints.cancelOrder, { params: { id: '1' } }),
    gcTime: Infinity,
  });
  onlineManager.setOnline(false);

  await expect(write.mutate()).rejects.toMatchObject({ code: 'offline' });

  onlineManager.setOnline(true);
  await queryClient.resumePausedMutations();
  expect(calls).toEqual([]);
});

test("a reply's date corrects a wrong clock, and leaves a right one alone", async () => {
  for (const lag of [3 * HOUR, 0]) {
    fakeServer(() => ({ headers: { date: new Date(Date.now() + lag).toUTCString() } }));
    await send(endpoints.health);
    expect((serverNow() - Date.now()) / HOUR).toBeCloseTo(lag / HOUR, 2);
  }
});
