import type { Writable } from 'node:stream';
import { sql } from 'drizzle-orm';
import { CommandError } from '../../platform/command-error';
import type { Database } from '../engine';
import { appliedMigration } from '../migrations';
import { rowsOf } from '../raw-rows';
import { FORMAT, writeRecords, type BackupRecord } from './backup-file';
import { listTables } from './list-tables';

/** Small, since a row may be a picture. */
export const BATCH_SIZE = 50;

/** All of a backup but its rows. */
export interface Outline {
  migration: number;
  takenAt: string;
  tables: string[];
}

/** A table's rows in batches, each row as `row_to_json` writes it. */
export type ReadTable = (table: string) => AsyncIterable<{ fields: unknown }[]>;

export async function readOutline(tx: Database): Promise<Outline> {
  const migration = await appliedMigration(tx);
  if (migration === 0) throw new CommandError('The database is blank: nothing to back up.');
  return { migration, takenAt: new Date().toISOString(), tables: await listTables(tx) };
}

export async function* backupRecords(
  db: Database,
  { tables, ...header }: Outline,
  readTable: ReadTable,
): AsyncGenerator<BackupRecord> {
  yield { ...FORMAT, ...header };
  let rowCount = 0;
  for (const table of tables) {
    for await (const batch of readTable(table)) {
      rowCount += batch.length;
      yield { table, rows: batch.map(({ fields }) => fields) };
    }
  }
  // Counters know no snapshot. Read last, none is behind a row of the backup.
  const used = await rowsOf<{ name: string; last: string }>(
    db,
    sql`select sequencename as name, last_value::text as last from pg_sequences
      where schemaname = 'public' and last_value is not null`,
  );
  yield { sequences: Object.fromEntries(used.map(({ name, last }) => [name, last])), rowCount };
}

async function* readByCursor(tx: Database, table: string): ReturnType<ReadTable> {
  await tx.execute(sql`declare backup no scroll cursor for
    select row_to_json(source.*) as fields from ${sql.identifier(table)} as source`);
  const fetchBatch = sql.raw(`fetch ${BATCH_SIZE} from backup`);
  for (let batch; (batch = await rowsOf<{ fields: unknown }>(tx, fetchBatch)).length > 0;) {
    yield batch;
  }
  await tx.execute(sql`close backup`);
}

/** Streams the whole database as it stands at one instant, and ends the target. */
export function writeBackup(db: Database, target: Writable): Promise<void> {
  return db.transaction(
    async (tx) => {
      const records = backupRecords(tx, await readOutline(tx), (table) => readByCursor(tx, table));
      await writeRecords(records, target);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
