import { endpoints, HOUR, MINUTE } from '@yuzhny-stol/contract';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { ADMIN_PHONE, useTestServer } from '../../testing/test-server';
import { TestVenue } from '../../testing/test-venue';
import { Refusal } from '../platform/refusal';
import { UnconfirmedSend } from './code-senders';

const server = useTestServer();
const { stranger } = server;
const [HOME, MOBILE_NETWORK, ELSEWHERE] = ['192.0.2.1', '192.0.2.2', '198.51.100.1'];
const someAddress = (index: number) => `203.0.113.${index}`;
const WRONG = '1234567';

let phone: string;
beforeEach(() => {
  phone = server.newPhone();
  server.now += HOUR;
});

const request = (ip: string, name = 'Вера', to = phone) =>
  stranger.send(endpoints.requestCode, { body: { phone: to, name }, ip });
const statusOf = async (...given: Parameters<typeof request>) =>
  (await request(...given)).statusCode;
async function ask(ip: string, name?: string) {
  expect(await statusOf(ip, name)).toBe(200);
  return server.codes.get(phone)!;
}
const answer = async (ip: string, code: string, more?: object) =>
  (await stranger.send(endpoints.verifyCode, { body: { phone, code, ...more }, ip })).json();
const guess = async (ip: string, code: string) => (await answer(ip, code)).code ?? 'signed_in';
async function miss(ip: string, times: number) {
  for (let turn = 0; turn < times; turn += 1) await guess(ip, WRONG);
}

describe('a stranger at another address', () => {
  test.each([
    ['a customer', async () => (await server.person()).user.phone],
    ['the administrator', async () => ADMIN_PHONE],
  ])('who uses up every request and guess does not lock out %s', async (_, owner) => {
    phone = await owner();
    for (let round = 0; round < 12; round += 1, server.now += MINUTE) {
      await request(ELSEWHERE);
      await miss(ELSEWHERE, 11);
    }
    expect([await statusOf(ELSEWHERE), await guess(ELSEWHERE, WRONG)]).toEqual([
      429,
      'too_many_requests',
    ]);
    expect(await guess(HOME, await ask(HOME))).toBe('signed_in');
  });

  test("neither makes the owner wait, nor voids the code in the owner's hand", async () => {
    await ask(ELSEWHERE);
    const code = await ask(HOME);
    for (let round = 0; round < 4; round += 1) {
      server.now += MINUTE;
      await ask(ELSEWHERE);
      await miss(ELSEWHERE, 11);
    }
    expect(await guess(HOME, code)).toBe('signed_in');
  });

  test("has five tries at the owner's code, like the owner", async () => {
    const code = await ask(HOME);
    await miss(ELSEWHERE, 5);
    expect(await guess(ELSEWHERE, code)).toBe('wrong_code');
  });
});

describe('many addresses together', () => {
  test('send a phone ten codes an hour, and the last ones can still be entered', async () => {
    for (let index = 0; index < 10; index += 1) await ask(someAddress(index));
    expect((await request(HOME)).json()).toMatchObject({
      code: 'too_many_requests',
      details: { retryInSeconds: 3600, codeLength: 6 },
    });
    expect(await guess(HOME, server.codes.get(phone)!)).toBe('signed_in');
    server.now += HOUR;
    expect(await statusOf(HOME)).toBe(200);
  });

  test('have 15 tries at a code, and 30 an hour at a phone', async () => {
    for (const round of [0, 1]) {
      const code = await ask(someAddress(round));
      for (let index = 0; index < 15; index += 1) await miss(someAddress(index), 1);
      expect(await guess(HOME, code)).toBe(['wrong_code', 'too_many_requests'][round]);
    }
  });
});

test('one address sends a phone five codes an hour, and each replaces the one before', async () => {
  const codes = [];
  for (let turn = 0; turn < 5; turn += 1, server.now += MINUTE) codes.push(await ask(HOME));
  expect(await statusOf(HOME)).toBe(429);
  expect([await guess(HOME, codes[3]!), await guess(HOME, codes[4]!)]).toEqual([
    'wrong_code',
    'signed_in',
  ]);
});

test('an address has a cap over all phones, which scales with the rate limit', async () => {
  server.changeSettings({ rateLimit: 480 });
  const fromOne = Array.from({ length: 10 }, () => statusOf(ELSEWHERE, 'Вера', server.newPhone()));
  expect((await Promise.all(fromOne)).filter((status) => status === 200)).toHaveLength(8);
  expect(await statusOf(HOME)).toBe(200);
});

test('asking again does not reset the misses, and an hour later the phone can sign in', async () => {
  for (let round = 0; round < 2; round += 1, server.now += MINUTE) {
    await ask(HOME);
    await miss(HOME, 5);
  }
  expect(await guess(HOME, await ask(HOME))).toBe('too_many_requests');
  server.now += HOUR;
  expect(await guess(HOME, await ask(HOME))).toBe('signed_in');
});

describe("a newcomer's name is", () => {
  const nameAfter = async (...given: Parameters<typeof answer>) =>
    (await answer(...given)).user.name;

  test('the one sent with the code', async () => {
    const code = await ask(ELSEWHERE, 'Грубость');
    expect(await nameAfter(HOME, code, { name: 'Вера' })).toBe('Вера');
  });

  test.each(['own', "the stranger's"])(
    'the one typed at their address, with %s code',
    async (whose) => {
      const [own, strangers] = [await ask(HOME, 'Вера'), await ask(ELSEWHERE, 'Грубость')];
      expect(await nameAfter(HOME, whose === 'own' ? own : strangers)).toBe('Вера');
    },
  );

  test('the one typed with the request, when the phone has changed networks since', async () => {
    const code = await ask(HOME, 'Вера');
    await ask(ELSEWHERE, 'Грубость');
    expect(await nameAfter(MOBILE_NETWORK, code)).toBe('Вера');
  });

  test('the corrected one, though it came too soon for a new code', async () => {
    const code = await ask(HOME, 'Вреа');
    expect(await statusOf(HOME, 'Вера')).toBe(429);
    expect(await nameAfter(HOME, code)).toBe('Вера');
  });
});

describe('codes go', () => {
  test.each(['+77011234567', '+78001234567', '+78632000000'])('not to %s', async (other) => {
    expect((await request(HOME, 'Вера', other)).json().details).toEqual({
      problems: [{ field: 'phone', rule: 'not_mobile' }],
    });
    expect(server.codes.has(other)).toBe(false);
  });

  test('to an account of any number', async () => {
    ({ phone } = (await server.person({ phone: '+77017654321' })).user);
    expect(await guess(HOME, await ask(HOME))).toBe('signed_in');
  });

  test('to so many newcomers an hour, and to everyone who is known', async () => {
    const [customer, linked, admin] = [
      (await server.person()).user.phone,
      server.newPhone(),
      server.newPhone(),
    ];
    const { id } = await TestVenue.open(server);
    await server.admin.call(endpoints.linkOperator, { params: { id }, body: { phone: linked } });
    server.changeSettings({ codesPerHour: 3, adminPhones: [admin] });
    await request(HOME, 'Вера', customer);

    const newcomers = [1, 2, 3, 4, 5].map((index) =>
      statusOf(someAddress(index), 'Вера', server.newPhone()),
    );
    expect((await Promise.all(newcomers)).sort()).toEqual([200, 200, 200, 429, 429]);
    for (const known of [customer, linked, admin])
      expect(await statusOf(ELSEWHERE, 'Вера', known)).toBe(200);
    server.now += HOUR;
    expect(await statusOf(HOME)).toBe(200);
  });
});

describe('when the gateway', () => {
  /** Returns the way to mend it. Its codes are recorded all the same. */
  function failWith(failure: Error) {
    const working = server.sendCode;
    const mend = () => void (server.sendCode = working);
    server.sendCode = (...message) => working(...message).then(() => Promise.reject(failure));
    server.app.log.level = 'silent';
    onTestFinished(mend);
    return mend;
  }

  test('refuses, nothing counts, and the code before still works', async () => {
    server.changeSettings({ codesPerHour: 2, rateLimit: 1 });
    const earlier = await ask(HOME);
    server.now += MINUTE;
    const mend = failWith(new Refusal('code_not_sent', 'No money'));
    for (let turn = 0; turn < 12; turn += 1) {
      expect((await request(HOME)).json()).toEqual({ code: 'code_not_sent', message: 'No money' });
    }
    mend();
    expect(await statusOf(HOME, 'Вера', server.newPhone())).toBe(200);
    expect(await guess(HOME, earlier)).toBe('signed_in');
  });

  test('times out, the user may ask again at once, and the late code works', async () => {
    const mend = failWith(new UnconfirmedSend());
    for (let turn = 0; turn < 12; turn += 1) {
      expect((await request(HOME)).json()).toMatchObject({
        code: 'code_not_sent',
        details: { codeLength: 6 },
      });
    }
    const late = server.codes.get(phone)!;
    mend();
    await ask(HOME, 'Верочка');
    expect((await answer(HOME, late)).user).toMatchObject({ name: 'Верочка' });
  });
});
