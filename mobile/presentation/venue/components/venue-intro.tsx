import type { VenuePage } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OpeningTag } from '@/presentation/venue-facts/components/opening-tag';
import { VenueIdentity } from '@/presentation/venue-facts/components/venue-identity';
import { VenueTerms } from '@/presentation/venue-facts/components/venue-terms';
import { useTodaysHours } from '@/presentation/venue-facts/hooks/useOpeningText';
import { CompareTick } from '@/presentation/compare/components/compare-tick';
import { VenueOffers } from './venue-offers';
import { AppText } from '@/presentation/theme/components/app-text';
import { tw } from '@/presentation/theme/lib/tailwind';
import { VenueNotice } from './venue-notice';

interface VenueIntroProps {
  venue: VenuePage;
  chosenPromotionId?: string;
}

/** A longer name is set smaller, or it would push the menu off a small screen. */
const SHORT_NAME = 18;

export function VenueIntro({ venue, chosenPromotionId }: VenueIntroProps): ReactElement {
  const today = useTodaysHours(venue);
  return (
    <>
      <VenueIdentity venue={venue}>
        <AppText variant={venue.name.length > SHORT_NAME ? 'subheading' : 'heading'} aria-level={1}>
          {venue.name}
        </AppText>
      </VenueIdentity>
      <VenueTerms venue={venue} todaysHours={today} />
      {venue.takesOrders && (
        <View style={tw`-my-2 flex-row items-center justify-between gap-3`}>
          <View style={tw`shrink`}>
            <OpeningTag venue={venue} />
          </View>
          <CompareTick venue={venue} />
        </View>
      )}
      <VenueNotice venue={venue} />
      <VenueOffers venue={venue} chosenId={chosenPromotionId} />
    </>
  );
}
