import { restoreBackup } from '../database/backup/restore-backup';
import { openEmbeddedDatabase } from '../database/embedded-engine';
import { openServerDatabase } from '../database/server-database';
import { prepareDataFolder } from '../platform/data-folder';
import type { Environment } from '../platform/environment';
import { typedPath } from '../platform/paths';
import { describeStore } from './start';

export async function restore(environment: Environment, name: string): Promise<void> {
  const { DATABASE_URL, DATA_DIR } = environment;
  if (!DATABASE_URL) prepareDataFolder(DATA_DIR);
  const { db, close } = DATABASE_URL
    ? openServerDatabase(DATABASE_URL)
    : await openEmbeddedDatabase(DATA_DIR);
  const takenAt = await restoreBackup(db, typedPath(name)).finally(close);
  console.log(`Restored the backup of ${takenAt} into ${describeStore(environment)}`);
}
