import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { endpoints } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { expectSoundBooks } from '../../testing/audit';
import { createPostgresDatabase, postgresUrl } from '../../testing/test-engine';
import { TestServer } from '../../testing/test-server';
import { line, TestVenue } from '../../testing/test-venue';
import { startPgBouncer } from '../../testing/throwaway-pgbouncer';
import { writeBackup } from './backup/write-backup';
import { openServerDatabase } from './server-database';
import { openServerEngine } from './server-engine';

describe.runIf(postgresUrl)('through PgBouncer in session mode', () => {
  const server = new TestServer();
  let pooler, venue;
  beforeAll(async () => {
    pooler = await startPgBouncer(await createPostgresDatabase());
    await server.start(await openServerEngine(pooler.url));
    venue = await TestVenue.open(server);
  });
  afterAll(() => server.stop().finally(pooler.stop));

  test('the service is healthy, takes orders at once, and is backed up', async () => {
    await server.stranger.call(endpoints.health);
    const dish = await venue.dish(450);
    const orderOnce = async () =>
      venue.deliver(await venue.order(await server.person(), [line(dish)]));
    const orders = await Promise.all(Array.from({ length: 12 }, orderOnce));
    await expectSoundBooks(server);

    const { db, close } = openServerDatabase(pooler.url);
    const target = new PassThrough();
    const [backup] = await Promise.all([buffer(target), writeBackup(db, target).finally(close)]);
    expect(String(gunzipSync(backup))).toContain(orders[0].id);
  });

  test('changes are still announced to the caches', async () => {
    const { changes } = server.context;
    const version = () => changes.versionOf(`venue:${venue.id}`);
    await expect.poll(() => version() === version()).toBe(true);
    const before = version();
    await venue.edit({ name: 'Новое имя' });
    expect(version()).toBeGreaterThan(before);
  });

  test('statements keep their time limits', async () => {
    const limits = sql`select current_setting('statement_timeout') as statement,
      current_setting('idle_in_transaction_session_timeout') as idle`;
    expect(await server.rows(limits)).toEqual([{ statement: '4s', idle: '15s' }]);
  });
});
