import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import { fromMoscowClock, MINUTE } from '@yuzhny-stol/contract';

/** The release stores everything at the first moment, and is upgraded at the second. */
export const STORED_AT = fromMoscowClock('2027-03-03T12:00');
export const UPGRADED_AT = STORED_AT + 5 * MINUTE;

/** Stands in a recorded request for the sign-in code that was sent last. */
export const LAST_CODE = '<code>';

/**
 * A call that a released client makes after the upgrade, with the release's own answer. A value
 * that differs from run to run, such as a new id, is written as `<new 1>`.
 */
export interface RecordedCall {
  /** Such as `GET /me`. */
  request: string;
  headers: Record<string, string>;
  body?: object;
  status: number;
  /** For a picture, the hash of its bytes. */
  answer: unknown;
}

/** What one release wrote and answered. All of it is invented, the secret and the tokens too. */
export class Recording {
  readonly folder: string;
  readonly backup: string;
  private readonly packedData: string;
  private readonly callsFile: string;

  constructor(version: string) {
    this.folder = join(import.meta.dirname, version);
    this.backup = join(this.folder, 'backup.gz');
    this.packedData = join(this.folder, 'data-folder.tar.br');
    this.callsFile = join(this.folder, 'calls.jsonl');
  }

  packDataFolder(dataFolder: string): void {
    const tar = execFileSync('tar', ['-cf', '-', '.'], { cwd: dataFolder, maxBuffer: Infinity });
    // PostgreSQL's three databases are near copies, which only a wide window finds.
    const params = { [constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS };
    writeFileSync(this.packedData, brotliCompressSync(tar, { params }));
  }

  unpackDataFolder(dataFolder: string): void {
    mkdirSync(dataFolder);
    const input = brotliDecompressSync(readFileSync(this.packedData));
    execFileSync('tar', ['-xf', '-'], { cwd: dataFolder, input });
  }

  writeCalls(calls: RecordedCall[]): void {
    writeFileSync(this.callsFile, calls.map((call) => `${JSON.stringify(call)}\n`).join(''));
  }

  readCalls(): RecordedCall[] {
    const lines = readFileSync(this.callsFile, 'utf8').trim().split('\n');
    return lines.map((line) => JSON.parse(line));
  }
}
