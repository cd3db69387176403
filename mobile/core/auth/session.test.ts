import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { dropConnection, fakeServer, refusal, type Reply } from '@/testing/fake-server';
import { keychain } from '@/testing/keychain';
import { signedInAs } from '@/testing/signed-in';
import { credentials } from './credentials';
import { sendSignOuts } from './pending-sign-outs';
import { beginSession, onSessionEnd, expireSession, restoreSession, signOut } from './session';

/** Returns the access tokens whose sessions it has ended. */
function serverThatEndsSessions(): string[] {
  const ended: string[] = [];
  fakeServer(({ url, data, headers }) => {
    if (url === '/auth/refresh')
      return { data: { accessToken: `for ${JSON.parse(data).refreshToken}` } };
    ended.push(String(headers.Authorization));
    return {};
  });
  return ended;
}

beforeEach(() => beginSession(signedInAs('anna')));

test("a sign-out made offline ends its own session, not the next user's, once the network is back", async () => {
  await restoreSession();
  const ended = serverThatEndsSessions();
  onlineManager.setOnline(false);
  await signOut();
  expect(await credentials.read()).toBeNull();
  await beginSession(signedInAs('boris'));
  expect(ended).toEqual([]);

  onlineManager.setOnline(true);

  await waitFor(() => expect([...keychain.keys()]).toEqual(['credentials']));
  expect(ended).toEqual(['Bearer for anna-refresh']);
});

test.each<[string, () => Reply]>([
  ['is out of reach', dropConnection],
  ['is unavailable', () => refusal('unavailable')],
])('a sign-out while the server %s is sent at the next start', async (_, reply) => {
  const calls = fakeServer(reply);
  await signOut();
  await waitFor(() => expect(calls).toHaveLength(1));

  const ended = serverThatEndsSessions();
  await restoreSession();

  await waitFor(() => expect(keychain.size).toBe(0));
  expect(ended).toEqual(['Bearer for anna-refresh']);
});

test('a session that the server has already ended is not asked about again', async () => {
  const calls = fakeServer(() => refusal('unauthorized'));
  await signOut();
  await waitFor(() => expect(keychain.size).toBe(0));

  await sendSignOuts();

  expect(calls).toHaveLength(1);
});

test('listeners hear each end of a session, and no beginning', async () => {
  const listener = jest.fn();
  onSessionEnd(listener);
  await expireSession();
  await beginSession(signedInAs('anna'));

  expect(listener).toHaveBeenCalledTimes(1);
});
