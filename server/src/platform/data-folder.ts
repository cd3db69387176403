import { accessSync, constants, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CommandError } from './command-error';
import { randomToken } from './digest';
import { OWNER_ONLY, publishDraft } from './durable-files';
import { SHORTEST_SECRET } from './environment';

export function prepareDataFolder(folder: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: OWNER_ONLY.folder });
    accessSync(folder, constants.W_OK);
  } catch (error) {
    throw new CommandError(`DATA_DIR must be a writable folder: ${(error as Error).message}`);
  }
}

/** Made on first use. The caller holds the folder's lock, so only one process makes it. */
export function storedSecret(folder: string): string {
  const file = join(folder, 'secret');
  if (!existsSync(file)) {
    writeFileSync(`${file}.draft`, randomToken(), { mode: OWNER_ONLY.file });
    publishDraft(`${file}.draft`, file);
  }
  const secret = readFileSync(file, 'utf8').trim();
  if (secret.length < SHORTEST_SECRET) {
    throw new CommandError(`${file} is damaged. Delete it to have a new one made, or set SECRET.`);
  }
  return secret;
}
