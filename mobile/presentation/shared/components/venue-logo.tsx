import type { ComponentProps, ReactElement } from 'react';
import { ServerPicture } from './server-picture';

type VenueLogoProps = Pick<ComponentProps<typeof ServerPicture>, 'path' | 'size' | 'style'>;

/** Fitted whole, and never round: a logo is often a wide line of lettering. */
export function VenueLogo(logo: VenueLogoProps): ReactElement {
  return <ServerPicture fit="contain" icon="storefront-outline" {...logo} />;
}
