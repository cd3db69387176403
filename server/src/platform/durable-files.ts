import { closeSync, fsyncSync, openSync, renameSync, statSync } from 'node:fs';
import { dirname } from 'node:path';

export const OWNER_ONLY = { file: 0o600, folder: 0o700 };

export function syncToDisk(path: string): void {
  const isFolder = statSync(path).isDirectory();
  // Windows cannot sync a folder, and its journal makes that needless.
  if (isFolder && process.platform === 'win32') return;
  const descriptor = openSync(path, isFolder ? 'r' : 'r+');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Gives a finished draft its real name, so that a crash leaves all of it there or none. */
export function publishDraft(draft: string, path: string): void {
  syncToDisk(draft);
  renameSync(draft, path);
  syncToDisk(dirname(path));
}
