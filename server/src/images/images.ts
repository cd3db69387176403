import { hash } from 'node:crypto';
import { PICTURES_PATH, toIso, type PictureSize } from '@yuzhny-stol/contract';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { images } from '../database/tables/images';
import { oncePer } from '../platform/once-per';
import { found } from '../platform/refusal';
import { renderUpload, type Renditions } from './renditions';

const CACHE_BYTES = 12 * 1024 * 1024;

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
  renditions: Renditions,
): Promise<void> {
  await db
    .insert(images)
    .values({ id: imageIdOf(source), ...renditions, createdAt: toIso(clock()) })
    .onConflictDoNothing();
}

/** Checks and re-encodes an upload, and returns its address. The file itself is not kept. */
export async function storeImage(context: Context, file: Buffer): Promise<string> {
  await saveImage(context, file, await renderUpload(file));
  return imageUrlOf(file);
}

// A picture never changes, so this cache needs no word of writes.
const cacheOf = oncePer<Database, LRUCache<string, Buffer>>(
  () => new LRUCache({ maxSize: CACHE_BYTES, sizeCalculation: (bytes) => bytes.length }),
);

export async function readImage(db: Database, id: string, size: PictureSize): Promise<Buffer> {
  const cache = cacheOf(db);
  const key = id + size;
  const cached = cache.get(key);
  if (cached) return cached;
  const [image] = await db.select({ bytes: images[size] }).from(images).where(eq(images.id, id));
  const { bytes } = found(image, 'picture');
  cache.set(key, bytes);
  return bytes;
}
