import { limits, type ErrorBody } from '@yuzhny-stol/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new Refusal('too_large', `The body must be at most ${limits.jsonBytes} bytes`, {
      limit: limits.jsonBytes,
    });
  }
  if (status < 500) return new Refusal('invalid_input', error.message);
  return new Refusal('internal', 'Something went wrong on our side');
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, details } = toRefusal(error);
  if (status >= 500) request.log.error({ err: error.cause ?? error }, 'request failed');
  reply.code(status).send({ code, message, details } satisfies ErrorBody);
}
