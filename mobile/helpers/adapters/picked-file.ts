import type { DocumentPickerAsset } from 'expo-document-picker';

/** A picked file as a part of a form. React Native's FormData takes it by its address. */
export async function pickedFile({ uri }: DocumentPickerAsset): Promise<Blob> {
  return { uri, type: 'application/octet-stream', name: 'file' } as unknown as Blob;
}
