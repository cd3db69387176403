import type sharp from 'sharp';

/** On first use, because it takes 27 MB and uploads are rare. */
export async function loadSharp(): Promise<typeof sharp> {
  const loaded = (await import('sharp')).default;
  // No picture is decoded twice.
  loaded.cache(false);
  return loaded;
}
