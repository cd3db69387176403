import type { FeedPromotion } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tick } from '@/presentation/theme/components/tick';
import { tickOffer, untickOffers } from '../lib/offer-actions';
import { useOfferShortlist } from '../store/useOfferShortlist';

export function OfferTick({ promotion }: { promotion: FeedPromotion }): ReactElement {
  const { t } = useTranslation('promotions');
  const { id, title, venue } = promotion;
  const checked = useOfferShortlist(({ tickedIds }) => tickedIds.includes(id));
  return (
    <Tick
      label={t('compare.tick', { title, venue: venue.name })}
      hideLabel
      checked={checked}
      onChange={(ticked) => (ticked ? tickOffer(id) : untickOffers(id))}
    />
  );
}
