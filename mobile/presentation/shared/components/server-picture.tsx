import type { ComponentProps, ReactElement } from 'react';
import { pictureUri } from '@/core/api/picture-uri';
import { Picture } from '@/presentation/theme/components/picture';

interface ServerPictureProps extends Omit<ComponentProps<typeof Picture>, 'uri'> {
  /** A record's `logoUrl` or `photoUrl`. */
  path: string | null | undefined;
  /** For a picture as wide as the screen. */
  large?: boolean;
}

export function ServerPicture({ path, large, ...picture }: ServerPictureProps): ReactElement {
  return <Picture uri={pictureUri(path, large ? 'large' : 'small')} {...picture} />;
}
