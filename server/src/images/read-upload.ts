import { buffer } from 'node:stream/consumers';
import { limits, PICTURE_FIELD } from '@yuzhny-stol/contract';
import type { FastifyRequest } from 'fastify';
import { invalidInput, Refusal } from '../platform/refusal';

const formLimits = { fileSize: limits.photoBytes, fields: 10, fieldSize: 1024 };

function refuseForm(): never {
  throw new Refusal('invalid_input', 'The body is not a whole multipart form');
}

/** The bytes of the one file in a multipart form. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file({ limits: formLimits }).catch(refuseForm);
  if (part?.fieldname !== PICTURE_FIELD) {
    throw invalidInput({ field: PICTURE_FIELD, rule: 'required' });
  }
  // Not `part.toBuffer()`: it misses a cut that falls between two chunks.
  const file = await buffer(part.file).catch(refuseForm);
  if (part.file.truncated) {
    throw new Refusal('too_large', `The picture must be at most ${limits.photoBytes} bytes`, {
      limit: limits.photoBytes,
    });
  }
  return file;
}
