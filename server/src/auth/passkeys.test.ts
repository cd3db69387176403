import { endpoints, limits, MINUTE, toIso } from '@yuzhny-stol/contract';
import { expect, test } from 'vitest';
import { TestAuthenticator } from '../../testing/test-authenticator';
import { useTestServer } from '../../testing/test-server';

const SITE = 'https://stol.example';
const certificate = Buffer.alloc(32, 0xab);
const server = useTestServer({
  publicUrl: SITE,
  androidCertificate: Array(32).fill('AB').join(':'),
});
const { stranger } = server;

async function enrol(device = new TestAuthenticator(SITE)) {
  const owner = await server.person();
  await device.enrol(owner);
  return { owner, device };
}

const answer = async (device: TestAuthenticator) => ({
  body: device.get(await stranger.call(endpoints.beginPasskeySignIn)),
});
const refusalOf = async (input: { body: object }) =>
  (await stranger.refusal(endpoints.verifyPasskey, input)).code;

test.each([SITE, `android:apk-key-hash:${certificate.toString('base64url')}`])(
  'a passkey added at %s signs its owner in, and each answer works once',
  async (origin) => {
    const { owner, device } = await enrol(new TestAuthenticator(origin));
    const signed = await answer(device);
    expect((await stranger.call(endpoints.verifyPasskey, signed)).user).toEqual(owner.user);
    expect(await refusalOf(signed)).toBe('passkey_refused');
  },
);

test.each(['https://stol.example.org', 'http://localhost:3000', 'android:apk-key-hash:other'])(
  'an answer given to %s is refused',
  async (origin) => {
    const { device } = await enrol();
    device.origin = origin;
    expect(await refusalOf(await answer(device))).toBe('passkey_refused');
  },
);

test('another key under the same id neither signs in nor takes the passkey over', async () => {
  const { device } = await enrol();
  const impostor = new TestAuthenticator(SITE, device.id);
  expect(await refusalOf(await answer(impostor))).toBe('passkey_refused');

  const other = await server.person();
  const body = impostor.create(await other.call(endpoints.beginAddingPasskey));
  expect((await other.refusal(endpoints.addPasskey, { body })).code).toBe('passkey_refused');
});

test('a challenge lasts five minutes', async () => {
  const signed = await answer((await enrol()).device);
  server.now += 5 * MINUTE;
  expect(await refusalOf(signed)).toBe('passkey_refused');
});

test("a deleted account's passkey is refused", async () => {
  const { owner, device } = await enrol();
  await owner.call(endpoints.deleteMe);
  expect(await refusalOf(await answer(device))).toBe('passkey_refused');
});

test('passkeys are listed with their last use, and a removed one signs in no more', async () => {
  const { owner, device: lost } = await enrol(new TestAuthenticator(SITE, Buffer.alloc(200, 1)));
  const added = toIso(server.now);
  server.now += MINUTE;
  const kept = new TestAuthenticator(SITE);
  await kept.enrol(owner);
  await stranger.call(endpoints.verifyPasskey, await answer(lost));
  const { items } = await owner.call(endpoints.passkeys);
  expect(items).toMatchObject([
    { createdAt: added, lastUsedAt: toIso(server.now) },
    { lastUsedAt: null },
  ]);

  await owner.call(endpoints.removePasskey, { params: items[0] });
  expect((await owner.call(endpoints.passkeys)).items).toEqual([items[1]]);
  expect(await refusalOf(await answer(lost))).toBe('passkey_refused');
  await stranger.call(endpoints.verifyPasskey, await answer(kept));
});

test('one passkey past the limit is refused, naming it', async () => {
  const owner = await server.person();
  for (let count = 0; count < limits.passkeysPerUser; count += 1)
    await new TestAuthenticator(SITE).enrol(owner);
  const body = new TestAuthenticator(SITE).create(await owner.call(endpoints.beginAddingPasskey));
  expect((await owner.refusal(endpoints.addPasskey, { body })).message).toBe(
    'passkeys must have at most 20 items',
  );
});
