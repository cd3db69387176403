import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { endpoints, HOUR } from '@yuzhny-stol/contract';
import { credentials } from '@/core/auth/credentials';
import { beginSession, forgetSession, sessionStore } from '@/core/auth/session';
import { deviceMemory, memoryKey } from '@/core/device/device-memory';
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

/** The stand-ins answer without timers, so a call that has not settled after one never will. */
function outcomeOf(call: Promise<unknown>): Promise<string> {
  const settled = () => 'settled';
  return Promise.race([
    call.then(settled, settled),
    new Promise<string>((resolve) => setTimeout(resolve, 0, 'dropped')),
  ]);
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

  expect(await outcomeOf(send(endpoints.me))).toBe('dropped');

  expect(sessionStore.getState()).toEqual({ userId: null, endedBy: 'expiry' });
  expect(await credentials.read()).toBeNull();
});

test('a deleted account is forgotten, and sign-in is told why', async () => {
  const cart = memoryKey('personal', 'cart');
  deviceMemory.write(cart, 'borscht');
  fakeServer(() => refusal('unauthorized', { accountDeleted: true }));

  expect(await outcomeOf(send(endpoints.me))).toBe('dropped');

  expect(sessionStore.getState()).toEqual({ userId: null, endedBy: 'deletion' });
  expect([await credentials.read(), deviceMemory.read(cart)]).toEqual([null, null]);
});

describe.each(['boris', 'anna'])('once anna has signed out and %s has signed in', (next) => {
  const nextSession = {
    ...signedInAs(next),
    accessToken: 'next-access',
    refreshToken: 'next-refresh',
  };
  const changeUser = () => forgetSession().then(() => beginSession(nextSession));
  const rename = () => send(endpoints.editMe, { body: { name: 'Аня' } });

  test.each([
    ['reply', () => ({ data: signedInAs('anna').user })],
    ['refusal', () => refusal('invalid_input')],
    ['401', () => refusal('unauthorized', { accountDeleted: true })],
    ['loss of the connection', dropConnection],
  ])('a late %s reaches nobody', async (_, reply) => {
    const calls = fakeServer(() => changeUser().then(reply));

    expect(await outcomeOf(rename())).toBe('dropped');

    expect(calls).toHaveLength(1);
    expect(sessionStore.getState().userId).toBe(next);
  });

  test('a late refresh neither replaces the tokens nor repeats the write with them', async () => {
    const calls = fakeServer(({ url }) =>
      url === endpoints.refreshTokens.path
        ? changeUser().then(() => ({ data: renewed }))
        : refusal('unauthorized'),
    );

    expect(await outcomeOf(rename())).toBe('dropped');

    expect(calls.map(({ url }) => url)).toEqual(['/me', '/auth/refresh']);
    expect(await credentials.read()).toMatchObject({ refreshToken: 'next-refresh' });
  });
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

  expect(await outcomeOf(send(endpoints.me))).toBe('dropped');

  expect(calls).toEqual([]);
  expect((await credentials.read())?.userId).toBe('boris');
});

test('a refresh that ends after sign-out stores nothing', async () => {
  serverWithExpiredToken(() => forgetSession().then(() => ({ data: renewed })));

  expect(await outcomeOf(send(endpoints.me))).toBe('dropped');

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
