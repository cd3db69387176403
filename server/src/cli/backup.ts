import { open, rm } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import type { Writable } from 'node:stream';
import { writeBackup } from '../database/backup/write-backup';
import { holdsEmbeddedDatabase, openEmbeddedDatabase } from '../database/embedded-engine';
import { FolderInUse } from '../database/folder-lock';
import { openServerDatabase } from '../database/server-database';
import { CommandError } from '../platform/command-error';
import { OWNER_ONLY, publishDraft } from '../platform/durable-files';
import type { Environment } from '../platform/environment';
import { typedPath } from '../platform/paths';
import { fetchLiveBackup } from './live-backup';

async function copyInto(target: Writable, { DATABASE_URL, DATA_DIR }: Environment): Promise<void> {
  if (!DATABASE_URL && !holdsEmbeddedDatabase(DATA_DIR)) {
    throw new CommandError(`DATA_DIR ${DATA_DIR} holds no database that this user can read`);
  }
  try {
    const { db, close } = DATABASE_URL
      ? openServerDatabase(DATABASE_URL)
      : await openEmbeddedDatabase(DATA_DIR);
    await writeBackup(db, target).finally(close);
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    await fetchLiveBackup(DATA_DIR, target).catch(({ message }: Error) => {
      throw new CommandError(
        `The process that holds ${DATA_DIR} gave no backup (${message}). Try again once it has started.`,
      );
    });
  }
}

function datedName(): string {
  return `yuzhny-stol-${new Date().toISOString().slice(0, 19).replaceAll(':', '-')}.backup`;
}

export async function backup(environment: Environment, name = datedName()): Promise<void> {
  const file = typedPath(name);
  if (existsSync(file)) throw new CommandError(`${file} exists already. Name a new file.`);
  const draft = `${file}.${process.pid}.draft`;
  const handle = await open(draft, 'w', OWNER_ONLY.file).catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw new CommandError(`${file} cannot be written (${code})`);
    },
  );
  try {
    await copyInto(handle.createWriteStream(), environment);
    publishDraft(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
  console.log(`Backed up to ${file}`);
}
