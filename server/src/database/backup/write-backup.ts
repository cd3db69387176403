import type { Writable } from 'node:stream';
import { sql } from 'drizzle-orm';
import { CommandError } from '../../platform/command-error';
import type { Database } from '../engine';
import { appliedMigration } from '../migrations';
import { rowsOf } from '../raw-rows';
import { FORMAT, writeRecords, type BackupRecord } from './backup-file';
import { listTables } from './list-tables';

/** Small, since a row may be a picture. */
const fetchBatch = sql`fetch 50 from backup`;

async function* records(tx: Database, migration: number): AsyncGenerator<BackupRecord> {
  yield { ...FORMAT, migration, takenAt: new Date().toISOString() };
  let rowCount = 0;
  for (const table of await listTables(tx)) {
    await tx.execute(sql`declare backup no scroll cursor for
      select row_to_json(source.*) as fields from ${sql.identifier(table)} as source`);
    for (let batch; (batch = await rowsOf(tx, fetchBatch)).length > 0;) {
      rowCount += batch.length;
      yield { table, rows: batch.map(({ fields }) => fields) };
    }
    await tx.execute(sql`close backup`);
  }
  const used = await rowsOf<{ name: string; last: string }>(
    tx,
    sql`select sequencename as name, last_value::text as last from pg_sequences
      where schemaname = 'public' and last_value is not null`,
  );
  yield { sequences: Object.fromEntries(used.map(({ name, last }) => [name, last])), rowCount };
}

/** Streams the whole database as it stands at one instant, and ends the target. */
export function writeBackup(db: Database, target: Writable): Promise<void> {
  return db.transaction(
    async (tx) => {
      const migration = await appliedMigration(tx);
      if (migration === 0) throw new CommandError('The database is blank: nothing to back up.');
      await writeRecords(records(tx, migration), target);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
