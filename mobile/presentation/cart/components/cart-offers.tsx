import type { Quote } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/presentation/theme/components/card';
import { AppliedOffer } from './applied-offer';
import { GiftChoice } from './gift-choice';
import { OfferHint } from './offer-hint';
import { OtherOffers } from './other-offers';

/** The applied offer, the nearest better one, and why each of the others does not apply. */
export function CartOffers({ quote }: { quote: Quote }): ReactElement | null {
  const { t } = useTranslation('promotions');
  if (quote.offers.length === 0) return null;
  return (
    <Card role="group" aria-label={t('cart.title')}>
      <AppliedOffer quote={quote} />
      <GiftChoice quote={quote} />
      <OfferHint quote={quote} />
      <OtherOffers quote={quote} />
    </Card>
  );
}
