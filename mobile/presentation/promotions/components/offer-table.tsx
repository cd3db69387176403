import { SECOND, type FeedPromotion } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { wordOpening } from '@/core/catalogue/opening-words';
import { SideBySide, SideBySideRow } from '@/presentation/shared/components/side-by-side';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { useOfferText } from '../hooks/useOfferText';
import { notedCell } from './noted-cell';
import { OfferWorthRows, type ComparedOffers } from './offer-worth-rows';

export function OfferTable(table: ComparedOffers): ReactElement {
  const { t } = useTranslation('promotions');
  const { t: common } = useTranslation();
  const format = useFormat();
  const text = useOfferText();
  const now = useNow(10 * SECOND);
  const { ticked } = table;

  const row = (label: string, word: (offer: FeedPromotion) => string): ReactElement => (
    <SideBySideRow label={label} cells={ticked.map((offer) => ({ text: word(offer) }))} />
  );

  return (
    <SideBySide
      label={t('compare.title')}
      columns={ticked.map(({ title, venue }) => `${title}, ${venue.name}`)}
    >
      <SideBySideRow
        label={t('compare.benefit')}
        cells={ticked.map((offer) => {
          const price = text.price(offer, offer.venue.deliveryFee);
          return price ? notedCell(text.benefit(offer), price) : { text: text.benefit(offer) };
        })}
      />
      {row(t('compare.threshold'), text.threshold)}
      <OfferWorthRows {...table} />
      {row(t('compare.fee'), ({ venue }) =>
        venue.deliveryFee > 0 ? format.roubles(venue.deliveryFee) : common('free'),
      )}
      {row(t('compare.ends'), ({ endsAt }) => format.until(endsAt))}
      {row(t('compare.opening'), ({ venue }) => wordOpening(common, venue, now))}
    </SideBySide>
  );
}
