import { DAY, endpoints, HOUR, toIso } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { postgresUrl } from '../testing/test-engine';
import { useTestServer } from '../testing/test-server';
import { line, TestVenue } from '../testing/test-venue';
import { buildApp } from './app';
import { startSession } from './auth/sessions';
import { textedCodes } from './auth/texted-codes';
import { passkeyChallenges } from './database/tables/auth';
import { clearOldRecords } from './jobs/clear-old-records';
import { tendEmbeddedDatabase } from './jobs/tend-embedded-database';
import { createLogger } from './platform/logging';

const server = useTestServer();

const appWith = (settings, parts = {}) =>
  buildApp({
    context: { ...server.context, settings: { ...server.context.settings, ...settings } },
    codes: textedCodes(server.sendCode),
    ...parts,
  });
const count = async (table) => (await server.rows(sql`select from ${sql.raw(table)}`)).length;

test('the log has a line for each request, and no values even when the database refuses', async () => {
  let log = '';
  const logger = createLogger('info', { write: (text) => (log += text) });
  const sendCode = (phone, code) =>
    server.rows(sql`insert into users (phone, name) values (${phone}, ${`Красная ${code}`})`);
  const app = appWith({}, { logger, codes: textedCodes(sendCode) });
  const headers = { authorization: `Bearer ${server.admin.accessToken}` };
  await app.inject({ url: '/api/me?street=Красная', headers });
  const body = { phone: '+79005554433', name: 'Вера' };
  await app.inject({ method: 'POST', url: '/api/auth/request-code', body });
  await server
    .rows(sql`select ${'Красная 12'}::text::int`)
    .catch((err) => logger.error({ err }, 'failed'));

  const lines = log
    .trim()
    .split('\n')
    .map((text) => JSON.parse(text));
  expect(lines).toMatchObject([
    { msg: expect.stringMatching(/^GET \/api\/me 200 \d+ ms$/) },
    { msg: 'POST /api/auth/request-code failed', err: { code: '23502', table: 'users' } },
    { msg: expect.stringMatching(/^POST \/api\/auth\/request-code 500/) },
    { err: { code: '22P02' } },
  ]);
  expect(log).not.toMatch(/5554433|Красная|Вера|Bearer|eyJ|127\.0\.0\.1/);
});

test.each([
  ['no proxy is set', undefined, '192.0.2.1', ['192.0.2.7', '192.0.2.8'], 429],
  ['the sender is not the proxy', ['10.0.0.1'], '192.0.2.1', ['192.0.2.7', '192.0.2.8'], 429],
  [
    'a client forges the start',
    ['10.0.0.1'],
    '10.0.0.1',
    ['192.0.2.7, 192.0.2.1', '192.0.2.8, 192.0.2.1'],
    429,
  ],
  ['the proxy names two clients', ['10.0.0.1'], '10.0.0.1', ['192.0.2.7', '192.0.2.8'], 200],
])('X-Forwarded-For when %s', async (_, trustedProxies, remoteAddress, forwarded, second) => {
  const app = appWith({ rateLimit: 1, trustedProxies });
  const statuses = [];
  for (const chain of forwarded) {
    const headers = { 'x-forwarded-for': chain };
    statuses.push((await app.inject({ url: '/api/cities', remoteAddress, headers })).statusCode);
  }
  expect(statuses).toEqual([200, second]);
});

test('an unknown call is an API error, also beside the web app', async () => {
  const response = await appWith({}, { webBuild: import.meta.dirname }).inject('/api/nothing');
  expect([response.statusCode, response.json().code]).toEqual([404, 'not_found']);
});

test('old records are cleared, and nothing that still counts', async () => {
  const { context, stranger } = server;
  const venue = await TestVenue.open(server);
  const customer = await server.person();
  await venue.order(customer, [line(await venue.dish(100))]);
  const phone = server.newPhone();
  await stranger.call(endpoints.requestCode, { body: { phone, name: 'Вера' } });
  const wrong = server.codes.get(phone) === '111111' ? '222222' : '111111';
  await stranger.refusal(endpoints.verifyCode, { body: { phone, code: wrong } });
  await context.db
    .insert(passkeyChallenges)
    .values({ challenge: 'c', createdAt: toIso(server.now) });
  const refresh = ({ refreshToken }) =>
    stranger.call(endpoints.refreshTokens, { body: { refreshToken } });
  const lastUsed = await refresh(await startSession(context, customer.user.id));
  await refresh(lastUsed);

  const tables = [
    'sign_in_codes',
    'sign_in_failures',
    'passkey_challenges',
    'outbox',
    'sessions',
    'refresh_tokens',
  ];
  const emptyAfter = async (span) => {
    server.now += span;
    await clearOldRecords(context);
    const counts = await Promise.all(tables.map(count));
    return tables.filter((_, index) => counts[index] === 0);
  };
  const tokens = await count('refresh_tokens');
  expect(await emptyAfter(HOUR - 1)).toEqual([]);
  expect(await emptyAfter(2)).toEqual(tables.slice(0, 3));
  expect(await emptyAfter(31 * DAY)).toEqual(tables.slice(0, 4));
  expect(await count('refresh_tokens')).toBe(tokens - 1);
  await refresh(lastUsed);
  expect(await emptyAfter(91 * DAY)).toEqual(tables);
  expect(await count('orders')).toBe(1);
});

test.skipIf(postgresUrl)('a worn table is vacuumed, and a checkpoint is made', async () => {
  await server.rows(sql`update cities set name = name`);
  await server.rows(sql`update cities set name = name`);
  const state = sql`select vacuum_count::int as vacuums, (pg_control_checkpoint()).redo_lsn::text
    from pg_stat_user_tables where relname = 'cities'`;
  const [before] = await server.rows(state);
  await tendEmbeddedDatabase(server.context);
  await tendEmbeddedDatabase(server.context);
  const [after] = await server.rows(state);
  expect(after.vacuums).toBe(before.vacuums + 1);
  expect(after.redo_lsn).not.toBe(before.redo_lsn);
});
