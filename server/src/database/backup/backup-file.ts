import { createReadStream } from 'node:fs';
import { pipeline, Readable, type Writable } from 'node:stream';
import { pipeline as pipeAll } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { CommandError } from '../../platform/command-error';

// A backup is gzipped JSON, one record a line: a header, batches of rows, and a closing record.

export const FORMAT = { format: 'yuzhny-stol-backup', version: 1 } as const;

const headerSchema = z.object({
  format: z.literal(FORMAT.format),
  version: z.number(),
  migration: z.number(),
  takenAt: z.string(),
});
const recordSchema = z.union([
  headerSchema,
  z.object({ table: z.string(), rows: z.array(z.unknown()) }),
  z.object({ sequences: z.record(z.string(), z.string()), rowCount: z.number() }),
]);
export type BackupRecord = z.infer<typeof recordSchema>;

export function writeRecords(
  records: AsyncIterable<BackupRecord>,
  target: Writable,
): Promise<void> {
  const lines = Readable.from(records, { highWaterMark: 1 }).map(
    (record) => `${JSON.stringify(record)}\n`,
  );
  return pipeAll(lines, createGzip(), target);
}

export function notABackup(file: string): CommandError {
  return new CommandError(`${file} is not a whole backup of yuzhny-stol. Nothing was changed.`);
}

export async function* readRecords(file: string): AsyncGenerator<BackupRecord> {
  // A failure anywhere in the pipeline reaches the loop through its last stream.
  const text = pipeline(createReadStream(file), createGunzip(), () => undefined).setEncoding(
    'utf8',
  );
  let unfinished = '';
  try {
    // Not readline: in some versions of Node it also breaks at U+2028, which a review may hold.
    for await (const chunk of text as AsyncIterable<string>) {
      const lines = chunk.split('\n');
      lines[0] = unfinished + lines[0];
      unfinished = lines.pop() ?? '';
      for (const line of lines) yield recordSchema.parse(JSON.parse(line));
    }
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw syscall ? new CommandError(`The backup cannot be read: ${message}`) : notABackup(file);
  }
}
