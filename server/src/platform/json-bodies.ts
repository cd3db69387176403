import type { FastifyInstance } from 'fastify';
import { Refusal } from './refusal';

/** Reads every body as JSON, and an empty one as none: clients label a bare POST in many ways. */
export function readBodiesAsJson(api: FastifyInstance): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) => {
    let value: unknown;
    try {
      value = body === '' ? undefined : JSON.parse(body);
    } catch {
      return done(new Refusal('invalid_input', 'The body is not valid JSON'));
    }
    done(null, value);
  });
}
