import multipart from '@fastify/multipart';
import {
  errorBodySchema,
  limits,
  pictureQuerySchema,
  PICTURES_PATH,
  UPLOAD_FIELD,
  uploadedPictureSchema,
  type UploadedPicture,
} from '@yuzhny-stol/contract';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';
import type { Context } from '../database/context';
import { readUpload } from '../platform/read-upload';
import { Refusal } from '../platform/refusal';
import { readImage, storeImage } from './images';

const binary = z.string().meta({ format: 'binary' });
const pictureParams = z.object({ id: z.string().regex(/^[0-9a-f]{32}$/) });

const upload: RouteShorthandOptions = {
  schema: {
    summary: 'Upload a JPEG, PNG or WebP picture, as an operator or the administrator',
    security: [{ bearer: [] }],
    consumes: ['multipart/form-data'],
    body: z.object({ [UPLOAD_FIELD]: binary }),
    response: { 201: uploadedPictureSchema, default: errorBodySchema },
  },
  // The body's schema only describes it: the form is still a stream at this point.
  validatorCompiler: () => () => true,
  onRequest: async ({ caller }) => {
    if (caller?.role !== 'operator' && caller?.role !== 'admin') {
      throw new Refusal('forbidden', 'Only an operator or the administrator may do this');
    }
  },
};

const download: RouteShorthandOptions = {
  config: { access: 'public' },
  schema: {
    summary: 'A picture as WebP. It never changes, so it may be cached for good',
    security: [],
    params: pictureParams,
    querystring: pictureQuerySchema,
    response: {
      200: { content: { 'image/webp': { schema: binary } } },
      default: errorBodySchema,
    },
  },
};

interface Download {
  Params: z.output<typeof pictureParams>;
  Querystring: z.output<typeof pictureQuerySchema>;
}

/** A plugin of its own, so that no other call takes multipart bodies. */
export async function imageRoutes(
  scope: FastifyInstance,
  { context }: { context: Context },
): Promise<void> {
  scope.removeAllContentTypeParsers();
  await scope.register(multipart);

  scope.post(PICTURES_PATH, upload, async (request, reply): Promise<UploadedPicture> => {
    const url = await storeImage(context, await readUpload(request, limits.photoBytes));
    reply.code(201);
    return { url };
  });

  scope.get<Download>(`${PICTURES_PATH}/:id`, download, async ({ params, query }, reply) => {
    const picture = await readImage(context, params.id, query.size);
    reply.headers({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
      'cross-origin-resource-policy': 'cross-origin',
      'x-content-type-options': 'nosniff',
    });
    return picture;
  });
}
