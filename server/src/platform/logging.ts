import { toIso } from '@yuzhny-stol/contract';
import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import { destination, pino, type DestinationStream, type Logger } from 'pino';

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

let stamped = { at: 0, field: '' };

/** Formatting the time is half the cost of a line, and a busy millisecond has a dozen lines. */
function isoTimestamp(): string {
  const at = Date.now();
  if (at !== stamped.at) stamped = { at, field: `,"time":"${toIso(at)}"` };
  return stamped.field;
}

/** Lines are buffered, so that a request costs no write of its own. */
export function createLogger(
  level: string,
  output: DestinationStream = destination({ sync: false, minLength: 4096, periodicFlush: 250 }),
): Logger {
  const serializers = { err: describeError, req: routeOf };
  return pino({ level, base: null, timestamp: isoTimestamp, serializers }, output);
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
