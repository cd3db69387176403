import type { PromotionListing, VenueListing } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { CompareTick } from '@/presentation/compare/components/compare-tick';
import { OfferTag } from '@/presentation/promotions/components/offer-tag';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { tw } from '@/presentation/theme/lib/tailwind';
import { OpeningTag } from '@/presentation/venue-facts/components/opening-tag';
import { VenueIdentity } from '@/presentation/venue-facts/components/venue-identity';
import { VenueTerms } from '@/presentation/venue-facts/components/venue-terms';

interface VenueCardProps {
  venue: VenueListing;
  /** The free delivery filter is on, so the card says from what amount it is free. */
  wantsFreeDelivery: boolean;
}

export function VenueCard({ venue, wantsFreeDelivery }: VenueCardProps): ReactElement {
  const wanted = ({ type }: PromotionListing): boolean =>
    wantsFreeDelivery && type === 'free_delivery';
  return (
    <View testID="venue-card">
      <Card
        onPress={() => router.push(routes.venue(venue.id))}
        footer={
          <View style={tw`-my-2.5 flex-row flex-wrap items-center justify-between gap-x-3`}>
            <View style={tw`max-w-full py-2`}>
              <OpeningTag venue={venue} />
            </View>
            <CompareTick venue={venue} />
          </View>
        }
      >
        <VenueIdentity venue={venue}>
          <AppText variant="subheading" aria-level={2} numberOfLines={4}>
            {venue.name}
          </AppText>
        </VenueIdentity>
        <VenueTerms venue={venue} />
        <OfferTag promotions={venue.promotions.filter(wanted)} />
        <OfferTag promotions={venue.promotions.filter((offer) => !wanted(offer))} />
      </Card>
    </View>
  );
}
