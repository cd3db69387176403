import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { digest } from './digest';

const compress = promisify(gzip);

/** An answer that many callers get alike, so it is serialised, hashed and compressed once. */
export class PreparedJson<Value> {
  /** Never set. It ties the bytes to their type, so a route cannot return the wrong ones. */
  declare readonly holds: Value;
  readonly bytes: Buffer;
  private readonly etag: string;
  private compressed?: Promise<Buffer>;

  constructor(value: Value) {
    this.bytes = Buffer.from(JSON.stringify(value));
    this.etag = `W/"${digest(this.bytes).slice(0, 22)}"`;
  }

  /** Sets the reply's status and headers, and returns its body. */
  answer({ headers }: FastifyRequest, reply: FastifyReply): Buffer | Promise<Buffer> | string {
    reply.headers({ etag: this.etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (headers['if-none-match']?.includes(this.etag)) {
      reply.code(304);
      return '';
    }
    reply.type('application/json; charset=utf-8');
    if (!negotiate(headers['accept-encoding'] ?? '', ['gzip'])) return this.bytes;
    reply.header('content-encoding', 'gzip');
    return (this.compressed ??= compress(this.bytes));
  }
}
