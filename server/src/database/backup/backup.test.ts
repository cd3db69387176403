import { createWriteStream, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expectSoundBooks } from '../../../testing/audit';
import { useScratchFolder } from '../../../testing/scratch-folder';
import { createPostgresDatabase, postgresUrl } from '../../../testing/test-engine';
import { useTestServer } from '../../../testing/test-server';
import { line, pointsLine, TestVenue } from '../../../testing/test-venue';
import { migrationsFolder } from '../../platform/paths';
import { openEmbeddedDatabase } from '../embedded-engine';
import { appliedMigration, migrate } from '../migrations';
import { rowsOf } from '../raw-rows';
import { openServerDatabase } from '../server-database';
import { images } from '../tables/images';
import { listTables } from './list-tables';
import { restoreBackup } from './restore-backup';
import { writeBackup } from './write-backup';

const server = useTestServer();
const folder = useScratchFolder();
const file = join(folder, 'whole');
let embedded;

async function contentsOf(db) {
  const contents = {};
  for (const table of await listTables(db)) {
    const rows = await db.transaction(async (tx) => {
      await tx.execute(sql`set local time zone 'UTC'`);
      return rowsOf(tx, sql`select to_jsonb(t.*)::text as row from ${sql.identifier(table)} t`);
    });
    contents[table] = rows.map(({ row }) => row).sort();
  }
  const sequences = sql`select sequencename, last_value::text from pg_sequences where schemaname = 'public' order by 1`;
  return { contents, sequences: await rowsOf(db, sequences) };
}

async function blank() {
  await embedded.db.execute('drop schema if exists drizzle, public cascade; create schema public');
  return embedded.db;
}

beforeAll(async () => {
  const venue = await TestVenue.open(server);
  const dish = await venue.dish(500, { pointsPrice: 300, name: 'Борщ "\\N" \u2028 🍲' });
  await venue.promotion({ type: 'gift_dish', giftDishId: dish.id, minOrder: 500 });
  await venue.deliver(await venue.order(await server.person(), [line(dish), pointsLine(dish)]));
  const bytes = Buffer.from(Array.from({ length: 100_000 }, (_, index) => index % 256));
  await server.context.db
    .insert(images)
    .values({ id: 'a', small: bytes, large: bytes, createdAt: '2027-01-01T00:00:00Z' });
  await expectSoundBooks(server);
  await writeBackup(server.context.db, createWriteStream(file));
  embedded = await openEmbeddedDatabase();
});
afterAll(() => embedded.close());

test('a restore gives the same rows, pictures and counters, and the guards are back on', async () => {
  const db = await blank();
  await migrate(db);
  await restoreBackup(db, file);
  const original = await contentsOf(server.context.db);
  expect(original.contents.points_entries.length).toBeGreaterThan(3);
  expect(await contentsOf(db)).toEqual(original);
  await expect(db.execute(sql`update users set points_balance = 7`)).rejects.toThrow();

  await expect(restoreBackup(db, file)).rejects.toThrow('already holds data');
  expect(await contentsOf(db)).toEqual(original);
});

test.runIf(postgresUrl)('an embedded backup restores into PostgreSQL', async () => {
  const db = await blank();
  await restoreBackup(db, file);
  await writeBackup(db, createWriteStream(join(folder, 'embedded')));
  const grown = openServerDatabase(await createPostgresDatabase());
  await restoreBackup(grown.db, join(folder, 'embedded'));
  expect(await contentsOf(grown.db)).toEqual(await contentsOf(server.context.db));
  await grown.close();
});

const edited = (edit) => (whole) => gzipSync(edit(String(gunzipSync(whole))));

test.each([
  ['cut short', (whole) => whole.subarray(0, -4), 'not a whole backup'],
  [
    'without its last record',
    edited((text) => text.replace(/{"sequences".*\n$/, '')),
    'not a whole backup',
  ],
  [
    'without a batch',
    edited((text) => text.replace(/{"table":"outbox"[^\n]*\n/, '')),
    'not a whole backup',
  ],
  ['of another program', () => 'PGDMP', 'not a whole backup'],
  ['that is empty', () => '', 'not a whole backup'],
  ['of a newer release', edited((text) => text.replace('"migration":', '$&9')), 'newer release'],
])('a file %s changes nothing', async (_, damage, message) => {
  writeFileSync(join(folder, 'damaged'), damage(readFileSync(file)));
  const db = await blank();
  await expect(restoreBackup(db, join(folder, 'damaged'))).rejects.toThrow(message);
  expect(await listTables(db)).toEqual([]);
});

test('a backup of an older release is loaded first and migrated after', async () => {
  const stamps = readMigrationFiles({ migrationsFolder }).map(({ folderMillis }) => folderMillis);
  const old = await blank();
  await migrate(old, stamps[0]);
  await old.execute(sql`insert into cities (region, name) values ('rostov', 'Старый город')`);
  await writeBackup(old, createWriteStream(join(folder, 'old')));

  const db = await blank();
  await restoreBackup(db, join(folder, 'old'));
  expect(await appliedMigration(db)).toBe(stamps.at(-1));
  const cities = await rowsOf(db, sql`select name from cities order by seq limit 2`);
  expect(cities).toEqual([{ name: 'Старый город' }, { name: 'Ростов-на-Дону' }]);
});

test('a database of a newer release is refused', async () => {
  const db = await blank();
  await migrate(db);
  await db.execute(
    sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('', 9e15)`,
  );
  await expect(migrate(db)).rejects.toThrow('newer release');
});
