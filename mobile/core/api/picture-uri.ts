import { SERVER_URL } from '@/constants/server';

export type PictureSize = 'small' | 'large';

/** Where to load a record's `logoUrl` or `photoUrl` from. Lists show the small one. */
export function pictureUri(path: string | null | undefined, size: PictureSize): string | null {
  if (!path) return null;
  return `${SERVER_URL}${path}${size === 'small' ? '?size=small' : ''}`;
}
