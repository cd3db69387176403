import { limits, PICTURE_FIELD } from '@yuzhny-stol/contract';
import type { FastifyRequest } from 'fastify';
import { invalidInput, Refusal } from '../platform/refusal';

/** The bytes of the one file in a multipart form. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file({
      limits: { fileSize: limits.photoBytes, fields: 10, fieldSize: 1024 },
    });
    if (part?.fieldname === PICTURE_FIELD) return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal('too_large', `The picture must be at most ${limits.photoBytes} bytes`, {
        limit: limits.photoBytes,
      });
    }
    throw new Refusal('invalid_input', 'The body is not a whole multipart form');
  }
  throw invalidInput({ field: PICTURE_FIELD, rule: 'required' });
}
