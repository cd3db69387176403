import { limits } from '@yuzhny-stol/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

const readByServer = ['image/jpeg', 'image/png', 'image/webp'];
/** More than the server keeps, and small enough that the JPEG stays far below its limit. */
const CONVERTED_WIDTH = 1800;

/** React Native's FormData takes a file by its address, where a browser's takes a Blob. */
function filePart(uri: string, type: string, size?: number): Blob {
  return { uri, type, size, name: 'picture' } as unknown as Blob;
}

/** A picked picture as a part of a form. What the server would refuse becomes a smaller JPEG. */
export async function pictureFile(asset: ImagePickerAsset): Promise<Blob> {
  const { uri, mimeType = '', fileSize = 0, width, height } = asset;
  const isWithinLimits =
    fileSize <= limits.photoBytes &&
    width * height <= limits.photoPixels &&
    Math.max(width, height) <= limits.photoSide;
  if (isWithinLimits && readByServer.includes(mimeType)) return filePart(uri, mimeType, fileSize);

  const editor = ImageManipulator.manipulate(uri);
  if (width > CONVERTED_WIDTH) editor.resize({ width: CONVERTED_WIDTH });
  const image = await editor.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  return filePart(jpeg.uri, 'image/jpeg');
}
