import type { ImagePickerAsset } from 'expo-image-picker';

/** In a browser the picker hands over the file itself. */
export async function pictureFile({ file }: ImagePickerAsset): Promise<Blob> {
  return file as File;
}
