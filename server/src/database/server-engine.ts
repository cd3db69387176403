import pg from 'pg';
import { CommandError } from '../platform/command-error';
import { refusalWithin } from '../platform/refusal';
import { ChangeListener } from './change-listener';
import { PATIENCE } from './connection';
import type { Engine } from './engine';
import { migrate } from './migrations';
import { openServerDatabase } from './server-database';

function explainUnfitDatabase(error: Error): never {
  if (!(error.cause instanceof pg.DatabaseError) || refusalWithin(error)) throw error;
  throw new CommandError(
    `The database in DATABASE_URL cannot be migrated: ${error.cause.message}. ` +
      'The service needs a UTF-8 database of its own, which its role owns, on a server with ICU.',
  );
}

export async function openServerEngine(connectionString: string): Promise<Engine> {
  // A migration, or the wait for another process's, may take longer than any request.
  const unhurried = openServerDatabase(connectionString);
  await migrate(unhurried.db).catch(explainUnfitDatabase).finally(unhurried.close);

  const { db, close } = openServerDatabase(connectionString, PATIENCE);
  const listener = await ChangeListener.open(connectionString);
  return {
    db,
    changes: listener.changes,
    close: async () => void (await Promise.all([listener.close(), close()])),
  };
}
