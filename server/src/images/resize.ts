import { limits, type PictureSize } from '@yuzhny-stol/contract';
import type { Sharp, WebpOptions } from 'sharp';
import { Refusal } from '../platform/refusal';
import { loadSharp } from './load-sharp';

export type PictureFiles = Record<PictureSize, Buffer>;

// Lists crop a picture to a square, so the small one is measured by its shorter side.
const SMALL_SHORT_SIDE = 240;
const LARGE_LONG_SIDE = 900;

/** Checked first, so that an upload never reaches sharp's other decoders, such as SVG's. */
const jpegPngOrWebp = /^(\xFF\xD8\xFF|\x89PNG|RIFF.{4}WEBP)/s;

/** Upright WebP in both sizes. Sharp writes no metadata unless asked to. */
export async function inBothSizes(picture: Sharp, encoding?: WebpOptions): Promise<PictureFiles> {
  const { data, info } = await picture
    .autoOrient()
    .resize(LARGE_LONG_SIDE, LARGE_LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const sharp = await loadSharp();
  const pixels = (): Sharp => sharp(data, { raw: { width, height, channels } }).webp(encoding);
  const [small, large] = await Promise.all([
    pixels()
      .resize(SMALL_SHORT_SIDE, SMALL_SHORT_SIDE, { fit: 'outside', withoutEnlargement: true })
      .toBuffer(),
    pixels().toBuffer(),
  ]);
  return { small, large };
}

function refuseAsNoPicture(): never {
  throw new Refusal('not_a_picture', 'The file must be an undamaged JPEG, PNG or WebP picture');
}

export async function resizeUpload(file: Buffer): Promise<PictureFiles> {
  if (!jpegPngOrWebp.test(file.toString('latin1', 0, 12))) refuseAsNoPicture();
  const sharp = await loadSharp();
  // The pixels are counted below, from the header, to give that refusal its own words.
  // Mere warnings pass: many phone cameras write JPEG files that raise one.
  const picture = sharp(file, { limitInputPixels: false, failOn: 'error' });
  const { width, height, format, isProgressive } = await picture
    .metadata()
    .catch(refuseAsNoPicture);
  // Decoding keeps thousands of whole rows, so a thin strip can take gigabytes.
  if (Math.max(width, height) > limits.photoSide) {
    throw new Refusal(
      'too_large',
      `A side of the picture must be at most ${limits.photoSide} pixels`,
      {
        side: limits.photoSide,
      },
    );
  }
  if (width * height > limits.photoPixels) {
    throw new Refusal('too_large', `The picture must have at most ${limits.photoPixels} pixels`, {
      pixels: limits.photoPixels,
    });
  }
  if (format === 'png' && isProgressive && width * height > limits.interlacedPixels) {
    const pixels = limits.interlacedPixels;
    throw new Refusal(
      'interlaced_too_large',
      `An interlaced PNG must have at most ${pixels} pixels`,
      { pixels },
    );
  }
  return inBothSizes(picture).catch(refuseAsNoPicture);
}
