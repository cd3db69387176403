import type { Quote } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/presentation/theme/components/card';
import { Notice } from '@/presentation/theme/components/notice';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useEndedOffer } from '@/presentation/promotions/hooks/useEndedOffer';
import { useQuotedVenue } from '../hooks/useQuotedVenue';
import { AppliedOffer } from './applied-offer';
import { GiftChoice } from './gift-choice';
import { OfferHint } from './offer-hint';
import { OtherOffers } from './other-offers';

/** The applied offer, the nearest better one, and why each of the others does not apply. */
export function CartOffers({ quote }: { quote: Quote }): ReactElement | null {
  const { t } = useTranslation('promotions');
  const venue = useQuotedVenue(quote);
  const endedTitle = useEndedOffer(quote);
  const promotions = venue?.promotions ?? [];
  const hasOffers = quote.promotion !== null || (venue !== undefined && quote.offers.length > 0);

  if (!hasOffers && !endedTitle) return null;
  return (
    <View role="group" aria-label={t('cart.title')} style={tw`gap-3`}>
      {endedTitle ? (
        <Notice tone="warning" message={t('cart.ended', { title: endedTitle })} />
      ) : null}
      {hasOffers && (
        <Card>
          <AppliedOffer quote={quote} promotions={promotions} />
          <GiftChoice quote={quote} />
          {venue && <OfferHint quote={quote} venue={venue} />}
          <OtherOffers quote={quote} promotions={promotions} />
        </Card>
      )}
    </View>
  );
}
