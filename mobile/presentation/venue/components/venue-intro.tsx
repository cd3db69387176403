import type { VenuePage } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OpeningTag } from '@/presentation/venue-facts/components/opening-tag';
import { CompareTick } from '@/presentation/compare/components/compare-tick';
import { tw } from '@/presentation/theme/lib/tailwind';
import { VenueHead } from './venue-head';
import { VenueNotice } from './venue-notice';
import { VenueOffers } from './venue-offers';

interface VenueIntroProps {
  venue: VenuePage;
  chosenPromotionId?: string;
}

export function VenueIntro({ venue, chosenPromotionId }: VenueIntroProps): ReactElement {
  return (
    <>
      <VenueHead venue={venue} />
      {venue.active && (
        <View style={tw`-my-2 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3`}>
          <View style={tw`shrink`}>
            <OpeningTag venue={venue} />
          </View>
          {venue.takesOrders && <CompareTick venue={venue} />}
        </View>
      )}
      <VenueNotice venue={venue} />
      <VenueOffers venue={venue} chosenId={chosenPromotionId} />
    </>
  );
}
