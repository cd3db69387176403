import type { DocumentPickerAsset } from 'expo-document-picker';

/** A copy, as on a phone, so that what is sent later is what was picked, whatever was saved since. */
export async function pickedFile({ file }: DocumentPickerAsset): Promise<Blob> {
  return new Blob([await (file as File).arrayBuffer()]);
}
