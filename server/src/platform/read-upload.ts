import { buffer } from 'node:stream/consumers';
import { UPLOAD_FIELD } from '@yuzhny-stol/contract';
import type { FastifyRequest } from 'fastify';
import { invalidInput, Refusal } from './refusal';

function refuseForm(): never {
  throw new Refusal('invalid_input', 'The body is not a whole multipart form');
}

/** The bytes of the one file in a multipart form. */
export async function readUpload(request: FastifyRequest, limit: number): Promise<Buffer> {
  const limits = { fileSize: limit, fields: 10, fieldSize: 1024 };
  const part = await request.file({ limits }).catch(refuseForm);
  if (part?.fieldname !== UPLOAD_FIELD) {
    throw invalidInput({ field: UPLOAD_FIELD, rule: 'required' });
  }
  // Not `part.toBuffer()`: it misses a cut that falls between two chunks.
  const file = await buffer(part.file).catch(refuseForm);
  if (part.file.truncated) {
    throw new Refusal('too_large', `The file must be at most ${limit} bytes`, { limit });
  }
  return file;
}
