import {
  errorStatuses,
  limits,
  MINUTE,
  PICTURES_PATH,
  UPLOAD_FIELD,
  uploadedPictureSchema,
  type Endpoint,
} from '@yuzhny-stol/contract';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { z } from 'zod';
import { ApiError } from '@/core/api/api-error';
import { send } from '@/core/api/send';
import { pictureFile } from '@/helpers/adapters/picture-file';

const upload = {
  method: 'POST',
  path: PICTURES_PATH,
  summary: 'Upload a picture',
  access: 'operator',
  headers: z.object({ 'content-type': z.string() }),
  body: z.custom<FormData>(),
  response: uploadedPictureSchema,
} as const satisfies Endpoint;

/** Enough for the largest picture at one megabit a second. */
const UPLOAD_TIMEOUT = 2 * MINUTE;

function refuse(code: 'not_a_picture' | 'too_large'): never {
  throw new ApiError(code, errorStatuses[code]);
}

/** Nothing when the user closes the picker. */
export async function pickPicture(): Promise<ImagePickerAsset | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch(() =>
    refuse('not_a_picture'),
  );
  return assets?.[0];
}

/** Returns the path to store as a `photoUrl` or `logoUrl`. */
export async function uploadPicture(asset: ImagePickerAsset): Promise<string> {
  const file = await pictureFile(asset).catch(() => refuse('not_a_picture'));
  // The server would say the same, but only after the whole upload.
  if (file.size > limits.photoBytes) refuse('too_large');

  const body = new FormData();
  body.append(UPLOAD_FIELD, file);
  // On a phone, axios would otherwise label the form as URL-encoded.
  const headers = { 'content-type': 'multipart/form-data' };
  return (await send(upload, { body, headers, timeout: UPLOAD_TIMEOUT })).url;
}
