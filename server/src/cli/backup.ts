import { existsSync, rmSync } from 'node:fs';
import { open } from 'node:fs/promises';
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
    await fetchLiveBackup(DATA_DIR, target).catch((failure: NodeJS.ErrnoException) => {
      if (failure.syscall === 'write') throw failure;
      throw new CommandError(
        `The process that holds ${DATA_DIR} gave no backup (${failure.message}). Try again once it has started.`,
      );
    });
  }
}

function datedName(): string {
  return `yuzhny-stol-${new Date().toISOString().slice(0, 19).replaceAll(':', '-')}.backup`;
}

/** However the command ends: by an error, a signal or a stop of the embedded database. */
function removeAtExit(path: string): void {
  process.once('exit', () => rmSync(path, { force: true }));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(1));
}

export async function backup(environment: Environment, name = datedName()): Promise<void> {
  const file = typedPath(name);
  if (existsSync(file)) throw new CommandError(`${file} exists already. Name a new file.`);
  const draft = `${file}.${process.pid}.draft`;
  const cannotWrite = ({ code }: NodeJS.ErrnoException): never => {
    throw new CommandError(`${file} cannot be written (${code})`);
  };
  removeAtExit(draft);
  const handle = await open(draft, 'w', OWNER_ONLY.file).catch(cannotWrite);
  await copyInto(handle.createWriteStream(), environment).catch((error: NodeJS.ErrnoException) => {
    if (error.syscall === 'write') cannotWrite(error);
    throw error;
  });
  publishDraft(draft, file);
  console.log(`Backed up to ${file}`);
}
