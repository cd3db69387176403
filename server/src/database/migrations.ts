import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { CommandError } from '../platform/command-error';
import { migrationsFolder } from '../platform/paths';
import type { Database } from './engine';
import { rowsOf } from './raw-rows';

// Drizzle's own migrator takes no lock, and cannot stop part-way as a restore must. Its table stays.
const history = sql`drizzle.__drizzle_migrations`;

/** A migration is known by its stamp: `when` in the journal. */
export function isKnownMigration(stamp: number): boolean {
  return readMigrationFiles({ migrationsFolder }).some((file) => file.folderMillis === stamp);
}

/** The stamp of the last migration applied, or 0 in a blank database. */
export async function appliedMigration(db: Database): Promise<number> {
  const started = await rowsOf(
    db,
    sql`select from pg_tables where schemaname = 'drizzle' and tablename = '__drizzle_migrations'`,
  );
  if (started.length === 0) return 0;
  const [last] = await rowsOf(db, sql`select max(created_at) as stamp from ${history}`);
  return Number(last?.stamp ?? 0);
}

/** All or nothing, and one process at a time. Returns the stamp that the database had before. */
export function migrate(db: Database, upTo = Infinity): Promise<number> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'), 0)`);
    const applied = await appliedMigration(tx);
    if (applied === 0) {
      await tx.execute(sql`create schema if not exists drizzle`);
      await tx.execute(sql`create table if not exists ${history}
        (id serial primary key, hash text not null, created_at bigint)`);
    } else if (!isKnownMigration(applied)) {
      throw new CommandError(
        'The database belongs to a newer release. Run that release, or restore an older backup.',
      );
    }
    for (const { folderMillis, hash, sql: statements } of readMigrationFiles({
      migrationsFolder,
    })) {
      if (folderMillis <= applied || folderMillis > upTo) continue;
      for (const statement of statements) await tx.execute(sql.raw(statement));
      await tx.execute(
        sql`insert into ${history} (hash, created_at) values (${hash}, ${folderMillis})`,
      );
    }
    return applied;
  });
}
