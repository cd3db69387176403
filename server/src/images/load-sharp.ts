import type sharp from 'sharp';

/** On first use, because it takes 27 MB and uploads are rare. */
export async function loadSharp(): Promise<typeof sharp> {
  return (await import('sharp')).default;
}
