import { endpoints } from '@yuzhny-stol/contract';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { send } from '@/core/api/send';
import { uploadPicture } from '@/core/staff/services/pictures.service';

/** From the files, since a phone's gallery does not keep the names that photos were given. */
export async function pickPhotos(): Promise<DocumentPickerAsset[]> {
  return (await getDocumentAsync({ type: 'image/*', multiple: true, base64: false })).assets ?? [];
}

/** Puts one photo on all the sizes of a dish. */
export async function attachPhoto(photo: DocumentPickerAsset, dishIds: string[]): Promise<void> {
  const { uri, mimeType, size: fileSize, file } = photo;
  const photoUrl = await uploadPicture({ uri, mimeType, fileSize, file, width: 0, height: 0 });
  for (const id of dishIds) await send(endpoints.editDish, { params: { id }, body: { photoUrl } });
}
