import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { dirname, extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { MINUTE, SECOND, type ErrorBody } from '@yuzhny-stol/contract';
import pLimit from 'p-limit';
import { Refusal, tooManyRequests } from '../platform/refusal';
import { tooLargeToRead } from './not-a-menu';
import type { MenuFile, ReadingOptions } from './read-menu-file';

// Files are read in another process, with a small heap and a time limit, so that none can stall the
// service or exhaust its memory. A worker thread that passes its limit ends the whole process.

export interface ReaderJob {
  bytes: Buffer;
  options: ReadingOptions;
}
export type ReaderReply = { file: MenuFile } | { refusal: ErrorBody } | { crash: unknown };

const HEAP_MB = 256;
const LONGEST_READING = 20 * SECOND;
/** A preview is soon followed by another, or by its apply. */
const LONGEST_IDLE = MINUTE;
const MB = 1024 * 1024;
/** Of the files that wait their turn, each counted as a megabyte at least. */
const MOST_WAITING_BYTES = 80 * MB;

// The packed command has the reader's bundle at the same place, as JavaScript.
const extension = extname(import.meta.url);
const main = fileURLToPath(new URL(`../menu-import/reader-main${extension}`, import.meta.url));
const loader = extension === '.ts' ? ['--import', 'tsx'] : [];

let reader: ChildProcess | undefined;
let timer: NodeJS.Timeout | undefined;

function startReader(): ChildProcess {
  const started = fork(main, {
    cwd: dirname(main),
    env: {},
    execArgv: [`--max-old-space-size=${HEAP_MB}`, ...loader],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  // It ends by itself when this process does. A failure reaches the job that meets it.
  started.on('error', () => undefined).unref();
  started.channel?.unref();
  return started;
}

function stopAfter(ms: number, child: ChildProcess): NodeJS.Timeout {
  clearTimeout(timer);
  return (timer = setTimeout(() => child.kill('SIGKILL'), ms));
}

async function exchange(job: ReaderJob): Promise<ReaderReply> {
  if (!reader?.connected || reader.killed) reader = startReader();
  const child = reader;
  const answered = new AbortController();
  const { signal } = answered;
  const ended = once(child, 'exit', { signal }).then(([code, cause]) => {
    const passedLimit = child.killed || cause === 'SIGABRT' || code === 134;
    throw passedLimit
      ? tooLargeToRead()
      : new Error(`The reader of menu files ended: ${cause ?? code}`);
  });
  stopAfter(LONGEST_READING, child);
  child.send(job);
  try {
    return (await Promise.race([once(child, 'message', { signal }), ended]))[0];
  } finally {
    answered.abort();
    stopAfter(LONGEST_IDLE, child).unref();
  }
}

const oneAtATime = pLimit(1);
let waitingBytes = 0;

/** `readMenuFile`, at a safe distance. */
export async function readInOwnProcess(bytes: Buffer, options: ReadingOptions): Promise<MenuFile> {
  const size = Math.max(bytes.length, MB);
  if (waitingBytes + size > MOST_WAITING_BYTES) throw tooManyRequests('menu files', 10 * SECOND);
  waitingBytes += size;
  const reply = await oneAtATime(exchange, { bytes, options }).finally(
    () => (waitingBytes -= size),
  );
  if ('file' in reply) return reply.file;
  if ('crash' in reply) throw reply.crash;
  throw new Refusal(reply.refusal.code, reply.refusal.message, reply.refusal.details);
}
