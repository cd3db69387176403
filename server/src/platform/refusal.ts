import {
  errorStatuses,
  wordProblem,
  type ErrorBody,
  type ErrorCode,
  type FieldProblem,
} from '@yuzhny-stol/contract';

/** An error that the caller is meant to see. Any other becomes a bare 500. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorBody['details'],
  ) {
    super(message);
  }

  get status(): number {
    return errorStatuses[this.code];
  }
}

export function invalidInput(...problems: FieldProblem[]): Refusal {
  return new Refusal('invalid_input', problems.map(wordProblem).join('; '), { problems });
}

export function tooManyRequests(what: string, waitMs: number, details?: object): Refusal {
  const retryInSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new Refusal('too_many_requests', `Too many ${what}; retry in ${retryInSeconds} s`, {
    retryInSeconds,
    ...details,
  });
}

export function found<Value>(value: Value | null | undefined, what: string): Value {
  if (value === undefined || value === null) throw new Refusal('not_found', `No such ${what}`);
  return value;
}

/** Drizzle wraps whatever its driver throws, an outage included. */
export function refusalWithin(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  return error instanceof Error ? refusalWithin(error.cause) : undefined;
}
