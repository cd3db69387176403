import { fieldProblemSchema, type ErrorCode, type FieldProblem } from '@yuzhny-stol/contract';

/** After `offline` or `timeout` the server may still have done what was asked. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout';

/** How every call fails. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    /** Null when no reply came. */
    readonly status: number | null = null,
    readonly details: Record<string, unknown> = {},
  ) {
    super(code);
  }

  /** The fields that a 400 refused. */
  get problems(): FieldProblem[] {
    return fieldProblemSchema.array().safeParse(this.details.problems).data ?? [];
  }

  /** True when nothing was wrong with the call itself, so that sending it again may work. */
  get isTransient(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
