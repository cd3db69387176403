import { SECOND } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { oncePer } from '../platform/once-per';

/** Anyone may ask for the service's health, so the disk is tried only this often. */
export const DISK_CHECK_EVERY = 5 * SECOND;

/**
 * A database on a full disk still reads, and takes the writes that fit the pages it already has.
 * This makes it spill a megabyte to a temporary file, which needs new space and leaves nothing.
 */
function tryDisk(db: Database): Promise<unknown> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`set local work_mem = '64kB'`);
    await tx.execute(sql`select count(*) from unnest(array_fill(repeat('x', 1024), array[1024]))`);
  });
}

const lastDiskCheck = oncePer<Context, { at: number; outcome?: Promise<unknown> }>(() => ({
  at: -Infinity,
}));

/** Fails with a 503 unless the database answers and has room to write. */
export async function checkDatabase(context: Context): Promise<void> {
  const { db, clock } = context;
  await db.execute(sql`select`);
  const last = lastDiskCheck(context);
  if (Math.abs(clock() - last.at) >= DISK_CHECK_EVERY) {
    last.at = clock();
    last.outcome = tryDisk(db);
  }
  await last.outcome;
}
