import { DAY, demoSignIn, endpoints, HOUR, MINUTE } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { tablesHolding } from '../../testing/search-tables';
import { TestClient } from '../../testing/test-client';
import { useTestServer } from '../../testing/test-server';
import { line, TestVenue } from '../../testing/test-venue';

const server = useTestServer();
const { stranger } = server;
let phone: string;
beforeEach(() => {
  phone = server.newPhone();
  server.now += HOUR;
});

async function ask(name = 'Вера', typed = phone) {
  await stranger.call(endpoints.requestCode, { body: { phone: typed, name } });
  return server.codes.get(phone)!;
}
const askStatus = async (to = phone, ip?: string) =>
  (await stranger.send(endpoints.requestCode, { body: { phone: to, name: 'Вера' }, ip }))
    .statusCode;
const verify = (code: string, typed = phone) =>
  stranger.call(endpoints.verifyCode, { body: { phone: typed, code } });
const guess = async (code: string) =>
  (await stranger.send(endpoints.verifyCode, { body: { phone, code } })).json().code ?? 'signed_in';
const other = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const holderOf = (tokens: { accessToken: string }) =>
  new TestClient(() => server.app, tokens.accessToken);
const refresh = (body: object) => stranger.call(endpoints.refreshTokens, { body });
const statusOf = async (client: TestClient) => (await client.send(endpoints.me)).statusCode;

function changeSettings(changes: object) {
  const { settings } = server.context;
  const before = { ...settings };
  Object.assign(settings, changes);
  onTestFinished(() => void Object.assign(settings, before));
}

test('a new phone starts with 1000 points, one signup entry and no city', async () => {
  const signedIn = await verify(await ask());
  expect(signedIn.user).toMatchObject({ phone, name: 'Вера', pointsBalance: 1000, cityId: null });
  expect((await holderOf(signedIn).call(endpoints.ledger)).items).toMatchObject([
    { reason: 'signup', amount: 1000 },
  ]);
});

test('signing in again, however the phone is typed, keeps the account, its name and its one bonus', async () => {
  const { user } = await verify(await ask('Вера'));
  server.now += MINUTE;
  const code = await ask('Другая', `8 (${phone.slice(2, 5)}) ${phone.slice(5)}`);
  expect((await verify(`${code.slice(0, 3)} ${code.slice(3)}`, phone.slice(2))).user).toEqual(user);
});

describe('a code', () => {
  test('is six digits, stored only as a hash', async () => {
    const code = await ask();
    expect(code).toMatch(/^\d{6}$/);
    const rows = await server.rows(sql`select * from sign_in_codes`);
    expect(rows.flatMap(Object.values).map(String)).not.toContain(code);
    expect(await tablesHolding(server, phone.slice(2))).toEqual([]);
  });

  test('is used once, even by two requests together', async () => {
    const code = await ask();
    expect((await Promise.all([guess(code), guess(code)])).sort()).toEqual([
      'signed_in',
      'wrong_code',
    ]);
  });

  test('signs in only the phone that it was sent to', async () => {
    const code = await ask();
    phone = server.newPhone();
    expect(await guess(code)).toBe('wrong_code');
  });

  test.each([
    [5 * MINUTE - 1, 'signed_in'],
    [5 * MINUTE, 'wrong_code'],
  ])('after %i ms gives %s', async (wait, outcome) => {
    const code = await ask();
    server.now += wait;
    expect(await guess(code)).toBe(outcome);
  });

  test.each([
    [4, 'signed_in'],
    [5, 'wrong_code'],
  ])('after %i wrong tries at once gives %s', async (tries, outcome) => {
    const code = await ask();
    await Promise.all(Array.from({ length: tries }, () => guess(other(code))));
    expect(await guess(code)).toBe(outcome);
  });

  test('is sent once in 60 seconds, and the refusal says how long to wait', async () => {
    expect((await Promise.all([askStatus(), askStatus()])).sort()).toEqual([200, 429]);
    server.now += 45_000;
    const refusal = await stranger.refusal(endpoints.requestCode, {
      body: { phone, name: 'Вера' },
    });
    expect(refusal.details).toEqual({ retryInSeconds: 15, codeLength: 6 });
    server.now += 15_000;
    expect(await askStatus()).toBe(200);
  });

  test('has a cap per phone, whichever address asks, that lifts within the hour', async () => {
    const statuses = [];
    for (let turn = 1; turn <= 6; turn += 1, server.now += MINUTE)
      statuses.push(await askStatus(phone, `192.0.2.${turn}`));
    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
    server.now += 54 * MINUTE;
    expect(await askStatus()).toBe(200);
  });

  test('has a cap per address that scales with the rate limit', async () => {
    changeSettings({ rateLimit: 480 });
    const fromOne = Array.from({ length: 10 }, () => askStatus(server.newPhone(), '192.0.2.50'));
    expect((await Promise.all(fromOne)).filter((status) => status === 200)).toHaveLength(8);
    expect(await askStatus(phone, '192.0.2.51')).toBe(200);
  });
});

test('asking again does not reset the failures, and an hour later the phone can sign in', async () => {
  for (let round = 0; round < 2; round += 1, server.now += MINUTE) {
    const code = await ask();
    for (let tries = 0; tries < 5; tries += 1) expect(await guess(other(code))).toBe('wrong_code');
  }
  expect(await guess(await ask())).toBe('too_many_requests');
  server.now += HOUR;
  expect(await guess(await ask())).toBe('signed_in');
});

test.each(Object.values(demoSignIn.phones))(
  'outside the demo 0000 fails for %s, a phone like any other',
  async (fixed) => {
    phone = fixed;
    expect(await guess('0000')).toBe('wrong_code');
    const code = await ask();
    expect(await guess('0000')).toBe('wrong_code');
    expect((await verify(code)).user).toMatchObject({ role: 'customer', name: 'Вера' });
  },
);

test('in the demo 0000, and nothing else, signs in any phone, with no wait between codes', async () => {
  changeSettings({ demo: true });
  for (let turn = 0; turn < 7; turn += 1) await ask();
  expect(await guess('1111')).toBe('wrong_code');
  expect((await verify('0000')).user).toMatchObject({ name: 'Вера', pointsBalance: 1000 });
});

test("the demo's administrator is one beside ADMIN_PHONE's", async () => {
  changeSettings({ demo: true });
  for (phone of [demoSignIn.phones.admin, server.admin.user.phone]) {
    expect((await verify('0000')).user.role).toBe('admin');
  }
});

describe('a session', () => {
  test('has an access token that expires, and a refresh token, stored hashed, that renews it', async () => {
    const first = await verify(await ask());
    expect(await statusOf(holderOf(first))).toBe(200);
    server.now += DAY;
    expect(await statusOf(holderOf(first))).toBe(401);
    const second = await refresh(first);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(await statusOf(holderOf(second))).toBe(200);
    expect(await tablesHolding(server, second.refreshToken)).toEqual([]);
  });

  test('honours a used refresh token until its successor is used, and is then revoked by it', async () => {
    const first = await verify(await ask());
    const otherDevice = await server.person({ phone });
    await refresh(first);
    const latest = await refresh(await refresh(first));
    expect(await statusOf(holderOf(latest))).toBe(200);

    expect((await stranger.refusal(endpoints.refreshTokens, { body: first })).status).toBe(401);
    expect((await stranger.refusal(endpoints.refreshTokens, { body: latest })).status).toBe(401);
    expect([await statusOf(holderOf(latest)), await statusOf(otherDevice)]).toEqual([401, 200]);
  });

  test('ends at once on sign-out, and takes its push token with it', async () => {
    const tokens = await verify(await ask());
    const device = holderOf(tokens);
    await device.call(endpoints.registerDevice, { body: { token: 'push token', platform: 'ios' } });
    expect(await tablesHolding(server, 'push token')).toEqual(['device_tokens']);
    await device.call(endpoints.signOut);
    expect(await statusOf(device)).toBe(401);
    expect((await stranger.refusal(endpoints.refreshTokens, { body: tokens })).status).toBe(401);
    expect(await tablesHolding(server, 'push token')).toEqual([]);
  });
});

describe('an operator', () => {
  test('linked before registering gets the role and the bonus at first sign-in, and loses the role at once', async () => {
    const { id } = await TestVenue.open(server);
    const { userId } = await server.admin.call(endpoints.linkOperator, {
      params: { id },
      body: { phone },
    });
    const signedIn = await verify(await ask());
    expect(signedIn.user).toMatchObject({
      id: userId,
      name: 'Вера',
      role: 'operator',
      pointsBalance: 1000,
    });
    const operator = holderOf(signedIn);
    await operator.call(endpoints.incomingOrders);
    await server.admin.call(endpoints.unlinkOperator, { params: { id, userId } });
    expect((await operator.refusal(endpoints.incomingOrders)).status).toBe(403);
    expect(await operator.call(endpoints.me)).toMatchObject({
      role: 'customer',
      pointsBalance: 1000,
    });
  });

  test('orders like anyone else, but not from their own venue', async () => {
    const [own, another] = [await TestVenue.open(server), await TestVenue.open(server)];
    const cart = [line(await own.dish(450))];
    expect((await own.quote(own.operator, cart)).blockers).toEqual([{ code: 'own_venue' }]);
    const submit = await own.submission(own.operator, cart);
    expect((await own.operator.refusal(endpoints.placeOrder, submit)).code).toBe('own_venue');
    for (const buyer of [another.operator, server.admin])
      expect((await own.order(buyer, cart)).total).toBe(450);
  });
});
