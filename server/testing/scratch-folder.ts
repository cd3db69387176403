import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** A folder that lasts for the tests of a file. */
export function useScratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'yuzhny-stol-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
