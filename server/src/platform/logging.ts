import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import { pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';

type Fault = Error & { code?: string; constraint?: string; table?: string };

export function rootCause(error: unknown): Fault {
  if (!(error instanceof Error)) return new Error('Something other than an error was thrown');
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/**
 * An error without the values that it may carry. Drizzle's wrapper lists a statement's
 * parameters, PostgreSQL's `detail` holds the row, and messages quote their input.
 */
export function describeError(error: unknown): Record<string, string | string[] | undefined> {
  const { name, message, code, constraint, table, stack = '' } = rootCause(error);
  return {
    type: name,
    message: message.replace(/["'].*["']|\d{4,}/gs, '…'),
    code,
    constraint,
    table,
    stack: stack.replace(message, '').match(/(?<=^ +at ).*/gm) ?? [],
  };
}

/** The pattern, never the address that was asked for. */
export function routeOf({ method, routeOptions }: FastifyRequest): string {
  return `${method} ${routeOptions.url ?? '*'}`;
}

const BATCH_LENGTH = 4096;
const FLUSH_MS = 250;
/** What may wait for a reader that has stalled. */
const MOST_WAITING_BYTES = 1024 * 1024;

/**
 * Standard output in batches, so that a request costs no write of its own. Lines that cannot be
 * written are dropped. Pino's own destination would retry a full disk for ever.
 */
function batchedOutput(): DestinationStream {
  const { stdout } = process;
  let batch = '';
  const flush = (): void => {
    if (batch && stdout.writableLength < MOST_WAITING_BYTES) stdout.write(batch);
    batch = '';
  };
  stdout.on('error', () => undefined);
  setInterval(flush, FLUSH_MS).unref();
  process.on('exit', flush);
  return {
    write(line) {
      batch += line;
      if (batch.length > BATCH_LENGTH) flush();
    },
  };
}

export function createLogger(level: string, output = batchedOutput()): Logger {
  const serializers = { err: describeError, req: routeOf };
  return pino({ level, base: null, timestamp: stdTimeFunctions.isoTime, serializers }, output);
}

/** One short line for each request, in place of Fastify's two, which name the client. */
export class RequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    if (request.log.level !== 'info') return;
    request.log.info(`${routeOf(request)} ${reply.statusCode} ${Math.round(reply.elapsedTime)} ms`);
  }
}
