import { Readable } from 'node:stream';
import { createGzip, gzipSync } from 'node:zlib';
import { Negotiator } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { digest } from './digest';
import type { Json, JsonBytes } from './json-bytes';

const JSON_TYPE = 'application/json; charset=utf-8';
/** A shorter answer fits in the first packets of a connection, so compressing it gains no time. */
const WORTH_COMPRESSING = 14_000;

const FAST = { level: 2 };

const encodings = new Negotiator({
  supportedValues: ['gzip'],
  cache: new LRUCache<string, string>({ max: 50 }),
});

function takesGzip({ headers }: FastifyRequest): boolean {
  return encodings.negotiate(headers['accept-encoding'] ?? '') !== null;
}

/** A shared answer as it goes on the wire, in one encoding. */
export interface EncodedAnswer {
  bytes: Buffer;
  headers: Record<string, string> & { etag: string };
}

async function encode(json: Json<unknown>, gzipped: boolean): Promise<Buffer[]> {
  if (Buffer.isBuffer(json)) return [gzipped ? gzipSync(json, FAST) : json];
  if (!gzipped) return [...json];
  return Readable.from(json, { highWaterMark: 1 }).compose(createGzip(FAST)).toArray();
}

export async function render(json: Json<unknown>, gzipped: boolean): Promise<EncodedAnswer> {
  // Always a copy: zlib returns a part of a larger buffer, which a cache would keep alive.
  const bytes = Buffer.concat(await encode(json, gzipped));
  return {
    bytes,
    headers: {
      etag: `W/"${digest(bytes).slice(0, 22)}"`,
      'content-type': JSON_TYPE,
      'cache-control': 'no-cache',
      vary: 'accept-encoding',
      ...(gzipped && { 'content-encoding': 'gzip' }),
    },
  };
}

/** An answer that many callers get alike, so it is serialised, hashed and compressed once. */
export class SharedAnswer<Value> {
  declare readonly holds: Value;

  constructor(readonly encoded: (gzipped: boolean) => Promise<EncodedAnswer>) {}
}

/** A caller's own answer, whose ETag is cheap to know. It is loaded only for a caller who lacks it. */
export class VersionedAnswer<Value> {
  constructor(
    readonly etag: string,
    readonly load: () => Promise<Value>,
  ) {}
}

export type Answer<Value> = Value | JsonBytes<Value> | SharedAnswer<Value> | VersionedAnswer<Value>;

/** Sets the reply's headers, and returns its body. */
export async function encodeAnswer(
  answer: Answer<unknown>,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<Buffer | string> {
  if (answer instanceof VersionedAnswer) {
    reply.header('etag', answer.etag);
    if (!request.headers['if-none-match']?.includes(answer.etag))
      return encodeAnswer(await answer.load(), request, reply);
    reply.code(304);
    return '';
  }

  if (answer instanceof SharedAnswer) {
    const { bytes, headers } = await answer.encoded(takesGzip(request));
    reply.headers(headers);
    if (!request.headers['if-none-match']?.includes(headers.etag)) return bytes;
    reply.code(304);
    return '';
  }

  const json = Buffer.isBuffer(answer) ? answer : JSON.stringify(answer);
  reply.headers({ 'content-type': JSON_TYPE, 'cache-control': 'no-store' });
  if (json.length < WORTH_COMPRESSING || !takesGzip(request)) return json;
  reply.header('content-encoding', 'gzip');
  return gzipSync(json, FAST);
}
