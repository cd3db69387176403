import { mkdtempSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { flatNumber } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { expectSoundBooks } from '../testing/audit';
import { LAST_CODE, Recording, UPGRADED_AT } from '../testing/releases/recording';
import { answerOf, inject } from '../testing/releases/released-service';
import { useScratchFolder } from '../testing/scratch-folder';
import { createPostgresDatabase, postgresUrl } from '../testing/test-engine';
import { TestServer } from '../testing/test-server';
import { readRecords } from './database/backup/backup-file';
import { restoreBackup } from './database/backup/restore-backup';
import { openEmbeddedDatabase, openEmbeddedEngine } from './database/embedded-engine';
import { rowsOf } from './database/raw-rows';
import { openServerDatabase } from './database/server-database';
import { openServerEngine } from './database/server-engine';
import { storedSecret } from './platform/data-folder';
import { readStatement } from './statements/read-statement';

const scratch = useScratchFolder();
const versions = readdirSync(join(import.meta.dirname, '../testing/releases')).filter((name) =>
  /^\d/.test(name),
);

/** Answers that differ on purpose. CHANGELOG.md tells of each. */
function asChangedSince({ request, answer }) {
  return JSON.parse(JSON.stringify(answer), (key, value) => {
    if (value?.hidden && 'authorName' in value) delete value.authorName;
    return key === 'flat' && request.startsWith('GET /me/addresses') ? flatNumber(value) : value;
  });
}

/** Notes what today's answer holds wherever the recorded one has a `<new …>`. */
function learnNewValues(recorded, answer, values) {
  if (/^<new \d+>$/.test(recorded) && !values.has(recorded)) values.set(recorded, answer);
  if (typeof recorded !== 'object' || recorded === null) return;
  for (const key of Object.keys(recorded)) learnNewValues(recorded[key], answer?.[key], values);
}

async function restored(recording, dataFolder) {
  const url = postgresUrl && (await createPostgresDatabase());
  const { db, close } = url ? openServerDatabase(url) : await openEmbeddedDatabase(dataFolder);
  await restoreBackup(db, recording.backup).finally(close);
  return url ? openServerEngine(url) : openEmbeddedEngine(dataFolder);
}

describe.each(versions)('release %s', (version) => {
  const recording = new Recording(version);
  const dataFolder = join(scratch, version);
  beforeAll(() => recording.unpackDataFolder(dataFolder));

  const ways = { 'its backup': () => restored(recording, mkdtempSync(join(scratch, 'restored-'))) };
  if (!postgresUrl) ways['its data folder'] = () => openEmbeddedEngine(dataFolder);

  describe.each(Object.keys(ways))('from %s', (way) => {
    const server = new TestServer();
    beforeAll(async () => {
      server.now = UPGRADED_AT;
      await server.start(await ways[way](), { secret: storedSecret(dataFolder) });
    }, 120_000);
    afterAll(() => server.stop());

    test('every value of every row is still there', async () => {
      const tables = new Set();
      for await (const { table, rows } of readRecords(recording.backup)) {
        if (!table) continue;
        tables.add(table);
        const today = await server.context.db.transaction(async (tx) => {
          await tx.execute(sql`set local time zone 'UTC'`);
          return rowsOf(tx, sql`select to_jsonb(t.*) as row from ${sql.identifier(table)} t`);
        });
        for (const row of rows) {
          expect
            .soft(
              today.map(({ row }) => row),
              table,
            )
            .toContainEqual(expect.objectContaining(row));
        }
      }
      expect([...tables]).toEqual(expect.arrayContaining(['sessions', 'images', 'reviews']));
      await expectSoundBooks(server);
    });

    test('its orders count in a statement by their own lines and events', async () => {
      const days = await server.rows(sql`
        select venue_id, to_char(at at time zone 'Europe/Moscow', 'YYYY-MM-DD') as date,
          count(distinct orders.id)::int as delivered, sum(amount)::int as subtotal,
          sum(price_snapshot * qty * is_gift::int)::int as gifts,
          sum(price_snapshot * qty * paid_with_points::int)::int as "dishesForPoints"
        from orders join order_lines on order_lines.order_id = orders.id
        join order_events on order_events.order_id = orders.id and order_events.status = 'delivered'
        group by 1, 2`);
      expect(days).not.toEqual([]);
      for (const { venue_id: id, date, ...figures } of days) {
        const operator = { userId: '', blocked: false, operatedVenueIds: [id] };
        const range = { from: date, to: date };
        expect(await readStatement(server.context.db, operator, id, range)).toMatchObject(figures);
      }
    });

    test('its client gets the answers that it knows, and a lost order is placed once', async () => {
      const values = new Map();
      const filled = (part) =>
        JSON.parse(JSON.stringify(part).replace(/<[\w ]+>/g, (mark) => values.get(mark) ?? mark));
      for (const call of recording.readCalls()) {
        values.set(LAST_CODE, server.codes.get(call.body?.phone));
        const response = await inject(server.app, filled(call));
        const answer = answerOf(response);
        learnNewValues(call.answer, answer, values);
        expect
          .soft({ status: response.statusCode, answer }, call.request)
          .toMatchObject({ status: call.status, answer: asChangedSince(filled(call)) });
      }
      const lost = await server.rows(sql`select from orders where idempotency_key like 'lost%'`);
      expect(lost).toHaveLength(2);
      await expectSoundBooks(server);
    });
  });
});
