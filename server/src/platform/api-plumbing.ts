import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { MINUTE } from '@yuzhny-stol/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { answerError } from './answer-error';
import { readBodiesAsJson } from './json-bodies';
import { parseInput } from './parse-input';
import { Refusal, tooManyRequests } from './refusal';
import type { Settings } from './settings';
import { warnOfUntrustedProxy } from './untrusted-proxy';

const noLimitHeaders = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

/** What every call under `/api` has in common. */
export async function installApiPlumbing(api: FastifyInstance, settings: Settings): Promise<void> {
  warnOfUntrustedProxy(api);
  // Any origin may call: a token travels in a header, never in a cookie.
  await api.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['date'],
    maxAge: 7200,
  });
  await api.register(rateLimit, {
    global: false,
    max: settings.rateLimit,
    timeWindow: MINUTE,
    addHeadersOnExceeding: noLimitHeaders,
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests('requests', ttl),
  });
  api.addHook('onRequest', api.rateLimit());
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Южный стол', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  readBodiesAsJson(api);
  api.setValidatorCompiler<z.ZodType>(({ schema, httpPart = 'request' }) => {
    const compiled = z.compile(schema);
    return (value) => {
      try {
        return { value: parseInput(compiled, value, httpPart) };
      } catch (error) {
        return { error: error as Refusal };
      }
    };
  });
  // Answers are held to their schemas by the compiler and by the tests, not again on each call.
  api.setSerializerCompiler(() => (value) => JSON.stringify(value));
  api.setErrorHandler(answerError);
  api.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'No such call');
  });
}
