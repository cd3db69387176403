import { sql } from 'drizzle-orm';
import { CommandError } from '../../platform/command-error';
import { CHANGES_CHANNEL } from '../change-feed';
import type { Database } from '../engine';
import { isKnownMigration, migrate } from '../migrations';
import { rowsOf } from '../raw-rows';
import { FORMAT, notABackup, readRecords, type BackupRecord } from './backup-file';
import { listTables } from './list-tables';

/** What a service may hold before anyone has signed in to it. */
const replaceable = [
  'cities',
  'bonus_key',
  'sign_in_codes',
  'sign_in_failures',
  'passkey_challenges',
];

async function emptyUnusedTables(tx: Database, tables: string[]): Promise<void> {
  const all = sql.join(
    tables.map((table) => sql.identifier(table)),
    sql`, `,
  );
  await tx.execute(sql`lock table ${all}`);
  for (const table of tables.filter((name) => !replaceable.includes(name))) {
    const rows = await rowsOf(tx, sql`select from ${sql.identifier(table)} limit 1`);
    if (rows.length > 0) {
      throw new CommandError(
        'The database already holds data, so nothing was changed. Restore into a new DATA_DIR or an empty database.',
      );
    }
  }
  await tx.execute(sql`truncate ${all} restart identity`);
}

async function switchTriggers(
  tx: Database,
  tables: string[],
  state: 'enable' | 'disable',
): Promise<void> {
  for (const table of tables) {
    await tx.execute(sql`alter table ${sql.identifier(table)} ${sql.raw(state)} trigger user`);
  }
}

/** Returns whether the closing record came, and agreed with what was loaded. */
async function load(tx: Database, records: AsyncIterable<BackupRecord>): Promise<boolean> {
  let rowCount = 0;
  let whole = false;
  for await (const record of records) {
    whole = 'sequences' in record && record.rowCount === rowCount;
    if ('table' in record) {
      const table = sql.identifier(record.table);
      await tx.execute(sql`insert into ${table} overriding system value select * from
        json_populate_recordset(null::${table}, ${JSON.stringify(record.rows)}::text::json)`);
      rowCount += record.rows.length;
    } else if ('sequences' in record) {
      await tx.execute(sql`select setval(quote_ident(key), value::bigint)
        from json_each_text(${JSON.stringify(record.sequences)}::text::json)`);
    }
  }
  return whole;
}

/**
 * Builds the tables as they were when the backup was taken, loads it, and migrates from there,
 * all in one transaction. Returns when the backup was taken.
 */
export async function restoreBackup(db: Database, file: string): Promise<string> {
  const records = readRecords(file);
  try {
    const header = (await records.next()).value as BackupRecord | undefined;
    if (!header || !('format' in header)) throw notABackup(file);
    if (header.version !== FORMAT.version || !isKnownMigration(header.migration)) {
      throw new CommandError(`${file} was made by a newer release. Restore it with that one.`);
    }
    await db.transaction(async (tx) => {
      const found = await migrate(tx, header.migration);
      const tables = await listTables(tx);
      await emptyUnusedTables(tx, tables);
      if (found > header.migration) {
        throw new CommandError(
          'This backup is from an older release. Restore it into a database that has never been started.',
        );
      }
      // Balances come with the users' rows, so the ledger's trigger must not add to them again.
      await switchTriggers(tx, tables, 'disable');
      if (!(await load(tx, records))) throw notABackup(file);
      await switchTriggers(tx, tables, 'enable');
      await migrate(tx);
      await tx.execute(sql`select pg_notify(${CHANGES_CHANNEL}, '*')`);
    });
    return header.takenAt;
  } finally {
    await records.return(undefined);
  }
}
