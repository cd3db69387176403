import { endpoints, HOUR, limits, toIso } from '@yuzhny-stol/contract';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { countStatements } from '../../testing/count-statements';
import { useTestServer } from '../../testing/test-server';
import { users } from '../database/tables/users';

const server = useTestServer();
const { stranger } = server;
const enter = (body: object) => server.admin.call(endpoints.editLegal, { body });
const read = async (page: string) =>
  (await stranger.call(endpoints.legalPage, { params: { page } })).text;
async function answerFor(phone: string) {
  await stranger.call(endpoints.requestCode, { body: { phone, name: 'Вера' } });
  return { phone, code: server.codes.get(phone) };
}
const consentOf = (phone: string) =>
  server.context.db.select({ at: users.consentedAt }).from(users).where(eq(users.phone, phone));

beforeEach(() => void (server.now += HOUR));

test('a new service has no legal text, and asks no consent', async () => {
  expect(await stranger.call(endpoints.legal)).toEqual({ pages: [], support: null });
  expect([await read('terms'), await read('privacy')]).toEqual([null, null]);
  const { user } = await stranger.call(endpoints.verifyCode, {
    body: await answerFor(server.newPhone()),
  });
  expect(await consentOf(user.phone)).toEqual([{ at: null }]);
});

test('anyone reads what the administrator entered, and an empty text removes it', async () => {
  const terms = '1. Первое\n\n2. <b>Второе</b>';
  await enter({ terms, support: 'help@stol.example' });
  await enter({ privacy: 'я'.repeat(limits.legalText) });
  expect(await stranger.call(endpoints.legal)).toEqual({
    pages: ['terms', 'privacy'],
    support: 'help@stol.example',
  });
  expect(await read('terms')).toBe(terms);
  expect(await countStatements(() => read('terms'))).toBe(0);

  expect(await enter({ terms: ' ', support: '' })).toEqual({ pages: ['privacy'], support: null });
  expect(await read('terms')).toBeNull();
});

test('once there is a policy a new user must consent, with the same code, and the time is stored', async () => {
  await enter({ privacy: 'Политика' });
  const answer = await answerFor(server.newPhone());
  for (const consent of [undefined, false]) {
    const { code } = await stranger.refusal(endpoints.verifyCode, { body: { ...answer, consent } });
    expect(code).toBe('consent_required');
  }
  expect(await consentOf(answer.phone)).toEqual([]);

  const { user } = await stranger.call(endpoints.verifyCode, {
    body: { ...answer, consent: true },
  });
  expect(user).toMatchObject({ name: 'Вера', pointsBalance: 1000 });
  expect(await consentOf(answer.phone)).toEqual([{ at: toIso(server.now) }]);
});

test('an existing user is not asked, and without the code nobody can tell the two apart', async () => {
  const known = (await server.person()).user.phone;
  await enter({ privacy: 'Политика' });
  const seenByStranger = async (phone: string) => [
    await stranger.call(endpoints.requestCode, { body: { phone, name: 'Вера' } }),
    await stranger.refusal(endpoints.verifyCode, { body: { phone, code: '1' } }),
  ];
  expect(await seenByStranger(known)).toEqual(await seenByStranger(server.newPhone()));
  await stranger.call(endpoints.verifyCode, {
    body: { phone: known, code: server.codes.get(known) },
  });
});
