import { z } from 'zod';
import { pictureField } from '../input/fields';

// These two calls carry files, not JSON, so they are not in the table of endpoints.

/** Below `/api`. An upload is a multipart POST with the picture in `UPLOAD_FIELD`. */
export const PICTURES_PATH = '/images';

export const uploadedPictureSchema = z.object({ url: pictureField });
export type UploadedPicture = z.infer<typeof uploadedPictureSchema>;

export const pictureSizes = ['small', 'large'] as const;
export type PictureSize = (typeof pictureSizes)[number];

export const pictureQuerySchema = z.object({ size: z.enum(pictureSizes).default('large') });
