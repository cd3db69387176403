import { limits, type ErrorBody } from '@yuzhny-stol/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { routeOf } from './logging';
import { Refusal, refusalWithin } from './refusal';

function toRefusal(error: FastifyError | Refusal): Refusal {
  const refusal = refusalWithin(error);
  if (refusal) return refusal;
  const status = (error as FastifyError).statusCode ?? 500;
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
  if (status >= 500) request.log.error({ err: error }, `${routeOf(request)} failed`);
  reply.code(status).send({ code, message, details } satisfies ErrorBody);
}
