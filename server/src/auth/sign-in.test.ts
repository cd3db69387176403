import { DAY, demoSignIn, endpoints, HOUR, MINUTE } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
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
const askStatus = async () =>
  (await stranger.send(endpoints.requestCode, { body: { phone, name: 'Вера' } })).statusCode;
const verify = (code: string, typed = phone) =>
  stranger.call(endpoints.verifyCode, { body: { phone: typed, code } });
const guess = async (code: string) =>
  (await stranger.send(endpoints.verifyCode, { body: { phone, code } })).json().code ?? 'signed_in';
const other = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const holderOf = (tokens: { accessToken: string }) =>
  new TestClient(() => server.app, tokens.accessToken);
const refresh = (body: object) => stranger.call(endpoints.refreshTokens, { body });
const statusOf = async (client: TestClient) => (await client.send(endpoints.me)).statusCode;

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

  test('that is used is not offered again by the refusal to send another', async () => {
    await verify(await ask());
    const refusal = await stranger.refusal(endpoints.requestCode, {
      body: { phone, name: 'Вера' },
    });
    expect(refusal.details).toEqual({ retryInSeconds: 60 });
  });

  test('says that a new one is needed from the fifth miss on, and when it is old', async () => {
    const needsNew = async (code: string) =>
      (await stranger.refusal(endpoints.verifyCode, { body: { phone, code } })).details
        ?.needsNewCode ?? false;
    const code = await ask();
    const verdicts = [];
    for (const typed of [...Array(5).fill(other(code)), code]) verdicts.push(await needsNew(typed));
    expect(verdicts).toEqual([false, false, false, false, true, true]);

    server.now += MINUTE;
    const next = await ask();
    expect(await needsNew(other(next))).toBe(false);
    server.now += 5 * MINUTE;
    expect(await needsNew(next)).toBe(true);
  });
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

  test("ends the user's other sessions at once, and nobody else's", async () => {
    const [tokens, here, neighbour] = [
      await verify(await ask()),
      await server.person({ phone }),
      await server.person(),
    ];
    const lost = holderOf(tokens);
    expect(await statusOf(lost)).toBe(200);

    expect(await here.call(endpoints.signOutOthers)).toEqual({ ended: 1 });
    expect(await Promise.all([lost, here, neighbour].map(statusOf))).toEqual([401, 200, 200]);
    expect((await lost.refusal(endpoints.me)).details).toBeUndefined();
    expect((await stranger.refusal(endpoints.refreshTokens, { body: tokens })).status).toBe(401);
  });

  test('says that its account was deleted, however old the token is', async () => {
    const device = holderOf(await verify(await ask()));
    await device.call(endpoints.deleteMe);
    for (const wait of [0, 30 * DAY]) {
      server.now += wait;
      expect((await device.refusal(endpoints.me)).details).toEqual({ accountDeleted: true });
    }
  });

  test('keeps only its latest push token', async () => {
    const device = holderOf(await verify(await ask()));
    for (const token of ['older token', 'newer token']) {
      await device.call(endpoints.registerDevice, { body: { token, platform: 'ios' } });
    }
    expect(await tablesHolding(server, 'older token')).toEqual([]);
    expect(await tablesHolding(server, 'newer token')).toEqual(['device_tokens']);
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
