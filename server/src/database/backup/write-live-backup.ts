import type { Writable } from 'node:stream';
import { getTableName, sql, type Name } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Database } from '../engine';
import { onlyRow } from '../queries';
import { rowsOf } from '../raw-rows';
import { images } from '../tables/images';
import { writeRecords } from './backup-file';
import {
  backupRecords,
  BATCH_SIZE,
  readOutline,
  type Outline,
  type ReadTable,
} from './write-backup';

// The embedded database has one session, so a transaction that lasted the whole backup would make
// every request wait. One short transaction copies the tables aside, and the copies are then read
// in small steps between requests. Pictures never change, so only their ids are copied.

const PICTURES = getTableName(images);
const PAGES_A_STEP = 8;

const copyOf = (table: string): Name => sql.identifier(`backup_of_${table}`);

function copyTablesAside(db: Database): Promise<Outline> {
  return db.transaction(async (tx) => {
    const outline = await readOutline(tx);
    for (const table of outline.tables) {
      const columns = table === PICTURES ? sql`id` : sql`*`;
      await tx.execute(sql`create temporary table ${copyOf(table)} as
        select ${columns} from ${sql.identifier(table)}`);
    }
    return outline;
  });
}

async function* readCopy(db: Database, table: string): ReturnType<ReadTable> {
  const { pages } = onlyRow(
    await rowsOf<{ pages: number }>(
      db,
      sql`select (pg_relation_size(${copyOf(table).value}::regclass)
        / current_setting('block_size')::int)::int as pages`,
    ),
  );
  for (let page = 0; page < pages; page += PAGES_A_STEP) {
    const rows = await rowsOf<{ fields: unknown }>(
      db,
      sql`select row_to_json(source.*) as fields from ${copyOf(table)} as source
        where ctid >= ${`(${page},0)`}::tid and ctid < ${`(${page + PAGES_A_STEP},0)`}::tid`,
    );
    while (rows.length > 0) yield rows.splice(0, BATCH_SIZE);
  }
}

/** One at a time. A picture that has been cleared meanwhile, since nothing uses it, is left out. */
async function* readPictures(db: Database): ReturnType<ReadTable> {
  for (const { id } of await rowsOf<{ id: string }>(db, sql`table ${copyOf(PICTURES)}`)) {
    yield rowsOf<{ fields: unknown }>(
      db,
      sql`select row_to_json(source.*) as fields from ${images} as source where id = ${id}`,
    );
  }
}

const oneAtATime = pLimit(1);

/** The same backup as `writeBackup` gives, from an embedded database that goes on serving. */
export function writeLiveBackup(db: Database, target: Writable): Promise<void> {
  return oneAtATime(async () => {
    const outline = await copyTablesAside(db);
    const records = backupRecords(db, outline, (table) =>
      table === PICTURES ? readPictures(db) : readCopy(db, table),
    );
    await writeRecords(records, target).finally(() => db.execute(sql`discard temporary`));
  });
}
