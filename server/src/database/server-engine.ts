import { ChangeListener } from './change-listener';
import { PATIENCE } from './connection';
import type { Engine } from './engine';
import { migrate } from './migrations';
import { openServerDatabase } from './server-database';

export async function openServerEngine(connectionString: string): Promise<Engine> {
  // A migration, or the wait for another process's, may take longer than any request.
  const unhurried = openServerDatabase(connectionString);
  await migrate(unhurried.db).finally(unhurried.close);

  const { db, close } = openServerDatabase(connectionString, PATIENCE);
  const listener = await ChangeListener.open(connectionString);
  return {
    db,
    changes: listener.changes,
    close: async () => void (await Promise.all([listener.close(), close()])),
  };
}
