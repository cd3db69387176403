import {
  endpoints,
  errorStatuses,
  limits,
  MINUTE,
  SPREADSHEET_TYPE,
  UPLOAD_FIELD,
  type MenuImport,
  type MenuImportQuery,
} from '@yuzhny-stol/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { z } from 'zod';
import { ApiError } from '@/core/api/api-error';
import { send } from '@/core/api/send';
import { pickedFile } from '@/helpers/adapters/picked-file';
import { saveFile } from '@/helpers/adapters/save-file';

export interface MenuFile {
  name: string;
  content: Blob;
}

const importMenu = {
  ...endpoints.importMenu,
  headers: z.object({ 'content-type': z.string() }),
  body: z.custom<FormData>(),
};

/** Enough for the largest file at one megabit a second. */
const UPLOAD_TIMEOUT = 2 * MINUTE;

/** Null when the user closes the picker. Any type may be picked: phones know no type for YML. */
export async function pickMenuFile(): Promise<MenuFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  // The server would say the same, but only after the whole upload.
  if ((asset.size ?? 0) > limits.menuFileBytes)
    throw new ApiError('too_large', errorStatuses.too_large);
  return { name: asset.name, content: await pickedFile(asset) };
}

export function sendMenuFile(
  venueId: string,
  file: MenuFile,
  query: MenuImportQuery,
): Promise<MenuImport> {
  const body = new FormData();
  body.append(UPLOAD_FIELD, file.content);
  // On a phone, axios would otherwise label the form as URL-encoded.
  const headers = { 'content-type': 'multipart/form-data' };
  return send(importMenu, {
    params: { id: venueId },
    query,
    body,
    headers,
    timeout: UPLOAD_TIMEOUT,
  });
}

export async function exportMenu(venueId: string): Promise<void> {
  const bytes = await send(endpoints.exportMenu, { params: { id: venueId } });
  await saveFile('menu.xlsx', SPREADSHEET_TYPE, bytes);
}
