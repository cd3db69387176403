import { execFileSync, type ExecFileSyncOptions } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const root = resolve(import.meta.dirname, '..');
export const appFolder = join(root, 'mobile');
export const serverBundle = join(root, 'server/dist/cli/main.js');

export function expoCommand(): string {
  return createRequire(join(appFolder, 'package.json')).resolve('expo/bin/cli');
}

/** Runs a program to its end, and returns what it wrote to standard output. */
export function run(program: string, words: string[], options: ExecFileSyncOptions = {}): string {
  return String(execFileSync(program, words, { cwd: root, ...options }) ?? '');
}

/** Deleted when the script ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'yuzhny-stol-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}
