import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { endpoints } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { useScratchFolder } from '../../../testing/scratch-folder';
import { postgresUrl } from '../../../testing/test-engine';
import { useTestServer } from '../../../testing/test-server';
import { line, TestVenue } from '../../../testing/test-venue';
import { readRecords } from './backup-file';
import { writeBackup } from './write-backup';
import { writeLiveBackup } from './write-live-backup';

const folder = useScratchFolder();

async function contentsOf(backup) {
  writeFileSync(join(folder, 'backup'), backup);
  const rows = [];
  for await (const record of readRecords(join(folder, 'backup'))) {
    rows.push(...(record.rows ?? []).map((row) => JSON.stringify([record.table, row])));
    if (record.sequences) expect(record.rowCount).toBe(rows.length);
  }
  return rows;
}

describe.skipIf(postgresUrl)('a live backup of the embedded database with 2,000 pictures', () => {
  const server = useTestServer();
  let venue, dish, customer;
  beforeAll(async () => {
    venue = await TestVenue.open(server);
    [dish, customer] = [await venue.dish(450), await server.person()];
    await venue.deliver(await venue.order(customer, [line(dish)]));
    await server.rows(sql`insert into images (id, small, large, created_at)
      select md5(n::text), sha512(n::text::bytea), sha512((-n)::text::bytea), now()
      from generate_series(1, 2000) as n`);
    await server.rows(sql`insert into cities (region, name)
      select 'rostov', 'Город ' || n from generate_series(1, 3000) as n`);
  });

  /** Resolves once the backup has begun to write. It cannot end until somebody reads the target. */
  async function begin(write) {
    const target = new PassThrough();
    const progress = { ended: false };
    const writing = write(server.context.db, target).finally(() => (progress.ended = true));
    await expect.poll(() => target.readableLength, { timeout: 20_000 }).toBeGreaterThan(1000);
    return { target, writing, progress };
  }

  test('lets orders through, and holds the instant at which it began', async () => {
    const before = await buffer((await begin(writeBackup)).target);

    const { target, writing, progress } = await begin(writeLiveBackup);
    const order = await venue.deliver(await venue.order(customer, [line(dish)]));
    await server.stranger.call(endpoints.health);
    expect(progress.ended).toBe(false);

    const [live] = await Promise.all([buffer(target), writing]);
    expect(await contentsOf(live)).toEqual(await contentsOf(before));
    expect(String(gunzipSync(live))).not.toContain(order.id);
  });

  test('leaves no copies when its reader goes away, and the next one works', async () => {
    const { target, writing } = await begin(writeLiveBackup);
    target.destroy();
    await expect(writing).rejects.toThrow();
    expect(await server.rows(sql`select from pg_class where relpersistence = 't'`)).toEqual([]);
    const next = await buffer((await begin(writeLiveBackup)).target);
    expect((await contentsOf(next)).length).toBeGreaterThan(5000);
  });
});
