import { endpoints } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openRelay } from '../../testing/relay';
import { createPostgresDatabase, postgresUrl } from '../../testing/test-engine';
import { TestServer } from '../../testing/test-server';
import { TestVenue } from '../../testing/test-venue';
import { refusalWithin } from '../platform/refusal';
import { openServerDatabase } from './server-database';
import { openServerEngine } from './server-engine';

test.runIf(postgresUrl)("another program's database is refused by the setting's name", async () => {
  const url = await createPostgresDatabase();
  const { db, close } = openServerDatabase(url);
  await db.execute(sql`create table users ()`).finally(close);
  await expect(openServerEngine(url)).rejects.toThrow(/DATABASE_URL.*"users" already exists/);
});

describe.runIf(postgresUrl)('two servers on one PostgreSQL', () => {
  const [steady, flaky] = [new TestServer(), new TestServer()];
  const eventually = (read) => expect.poll(read, { timeout: 20_000 });
  const isCaching = ({ context: { changes } } = flaky) =>
    changes.versionOf('*') === changes.versionOf('*');
  let relay, params;
  const nameAtFlaky = async () => {
    const body = (await flaky.stranger.send(endpoints.venue, { params })).json();
    return body.name ?? body.code;
  };
  const rename = (name) => steady.rows(sql`update venues set name = ${name}`);

  beforeAll(async () => {
    const url = await createPostgresDatabase();
    relay = await openRelay(url);
    const engines = await Promise.all([openServerEngine(url), openServerEngine(relay.url)]);
    await steady.start(engines[0]);
    await flaky.start(engines[1]);
    flaky.app.log.level = 'silent';
    params = (await TestVenue.open(steady)).record;
  });
  afterAll(() => Promise.all([steady.stop(), flaky.stop()]));

  test('starting together, they migrate once', async () => {
    expect(await steady.rows(sql`select from bonus_key`)).toHaveLength(1);
  });

  test("one's cache follows the other's writes", async () => {
    for (const name of ['Первое', 'Второе', 'Третье']) {
      await rename(name);
      await Promise.all([1, 2, 3].map(() => flaky.context.changes.caughtUp()));
      expect(await nameAtFlaky()).toBe(name);
    }
  });

  test('a process that was busy for a second keeps its caches', async () => {
    const { changes } = steady.context;
    await eventually(() => isCaching(steady)).toBe(true);
    await changes.caughtUp();
    const version = changes.versionOf('*');
    const beat = changes.caughtUp();
    await new Promise(process.nextTick);
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 1000);
    await beat;
    expect(changes.versionOf('*')).toBe(version);
  });

  test('the wait between codes holds across them', async () => {
    const body = { phone: steady.newPhone(), name: 'Вера' };
    const answers = await Promise.all(
      [steady, flaky].map(({ stranger }) => stranger.send(endpoints.requestCode, { body })),
    );
    expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([200, 429]);
  });

  test.each(['down', 'hung'])(
    'a database that is %s gives 503, nothing stale, then recovery',
    async (state) => {
      await eventually(isCaching).toBe(true);
      await nameAtFlaky();
      const { db, changes } = flaky.context;
      await Promise.all(Array.from({ length: 10 }, () => db.execute(sql`select pg_sleep(0.05)`)));
      relay.set(state);
      await rename(state);

      // More than the pool holds: had a failed `begin` kept its client, none would be left.
      const writes = Array.from({ length: 12 }, () =>
        db
          .transaction((tx) => tx.execute(sql`select`))
          .catch((error) => refusalWithin(error)?.code),
      );
      await changes.caughtUp();
      const [name, health] = await Promise.all([
        nameAtFlaky(),
        flaky.stranger.refusal(endpoints.health),
      ]);
      expect([name, health.status]).toEqual(['unavailable', 503]);
      expect(new Set(await Promise.all(writes))).toEqual(new Set(['unavailable']));

      relay.set('open');
      await eventually(nameAtFlaky).toBe(state);
      await eventually(isCaching).toBe(true);
    },
  );

  test('a connection lost inside a transaction fails only that transaction', async () => {
    const lost = flaky.context.db.transaction(async (tx) => {
      const { rows } = await tx.execute(sql`select pg_backend_pid() as pid`);
      await steady.rows(sql`select pg_terminate_backend(${rows[0].pid}, 10000)`);
      await tx.execute(sql`select`);
    });
    expect(refusalWithin(await lost.catch((error) => error))?.code).toBe('unavailable');
    await flaky.stranger.call(endpoints.health);
  });
});
