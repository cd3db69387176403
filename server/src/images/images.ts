import { hash } from 'node:crypto';
import { PICTURES_PATH, toIso, type PictureSize } from '@yuzhny-stol/contract';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { createCache } from '../database/cache';
import type { Context } from '../database/context';
import { images } from '../database/tables/images';
import { found } from '../platform/refusal';
import { resizeUpload, type PictureFiles } from './resize';

function imageIdOf(source: Buffer | string): string {
  return hash('sha256', source, 'hex').slice(0, 32);
}

/** Where the picture made from this source is served, once it has been saved. */
export function imageUrlOf(source: Buffer | string): string {
  return `/api${PICTURES_PATH}/${imageIdOf(source)}`;
}

export async function saveImage(
  { db, clock }: Context,
  source: Buffer | string,
  files: PictureFiles,
): Promise<void> {
  await db
    .insert(images)
    .values({ id: imageIdOf(source), ...files, createdAt: toIso(clock()) })
    .onConflictDoUpdate({ target: images.id, set: { unusedSince: null } });
}

/** Decoding takes tens of megabytes, and the process keeps the most that it ever took at once. */
const inTurn = pLimit(1);

/** Checks and re-encodes an upload, and returns its address. The file itself is not kept. */
export async function storeImage(context: Context, file: Buffer): Promise<string> {
  await saveImage(context, file, await inTurn(resizeUpload, file));
  return imageUrlOf(file);
}

const cachedImage = createCache<Buffer>();

export function readImage(context: Context, id: string, size: PictureSize): Promise<Buffer> {
  // A picture never changes, so it needs no topic of its own.
  return cachedImage(context, '*', id + size, async () => {
    const [image] = await context.db
      .select({ picture: images[size] })
      .from(images)
      .where(eq(images.id, id));
    const { picture } = found(image, 'picture');
    return { value: picture, bytes: picture.length };
  });
}
