import type { Venue } from '@yuzhny-stol/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VenueLogo } from '@/presentation/shared/components/venue-logo';
import { AppText } from '@/presentation/theme/components/app-text';
import { tw } from '@/presentation/theme/lib/tailwind';
import { Rating } from './rating';

interface VenueIdentityProps {
  venue: Venue;
  /** The name, which a card and a page set differently. */
  children: ReactNode;
}

export function VenueIdentity({ venue, children }: VenueIdentityProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={tw`flex-row gap-3`}>
      <VenueLogo path={venue.logoUrl} size={68} />
      <View style={tw`flex-1 justify-center gap-0.5`}>
        {children}
        <AppText variant="detail" tone="muted" numberOfLines={2}>
          {venue.cuisines.map((id) => t(`cuisine.${id}`)).join(' · ')}
        </AppText>
        <Rating venue={venue} />
      </View>
    </View>
  );
}
