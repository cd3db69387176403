import type { FeedPromotion, Offer } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPriced, markBest } from '@/core/promotions/feed-offers';
import { whyOutranked } from '@/core/promotions/rivalry';
import { SideBySideRow, type SideBySideCell } from '@/presentation/shared/components/side-by-side';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useOfferText } from '../hooks/useOfferText';
import { notedCell } from './noted-cell';

export interface ComparedOffers {
  ticked: readonly FeedPromotion[];
  updating: boolean;
}

/** What each offer saves and costs at the amount, or at its threshold where that is higher. */
export function OfferWorthRows({ ticked, updating }: ComparedOffers): ReactElement | null {
  const { t } = useTranslation('promotions');
  const format = useFormat();
  const text = useOfferText();
  if (!ticked.every(isPriced)) return null;

  const savesMost = markBest(ticked, ({ saving }) => saving);
  const costsLeast = markBest(ticked, ({ totalWhenReached }) => -totalWhenReached);

  function savingCell(offer: Offer, column: number): SideBySideCell {
    if (offer.saving > 0) return { text: format.roubles(offer.saving), best: savesMost[column] };
    if (offer.standing !== 'needs_more') return { text: text.standing(offer), tone: 'muted' };
    const later = t('thenSaves', { saving: format.roubles(offer.savingWhenReached) });
    return notedCell(text.standing(offer), later, 'warning');
  }

  function totalCell(offer: FeedPromotion & Offer, column: number): SideBySideCell {
    const total = format.roubles(offer.totalWhenReached);
    if (offer.missing === 0) return { text: total, best: costsLeast[column] };
    const basis = t('compare.totalFor', { amount: format.roubles(offer.threshold) });
    return notedCell(total, basis);
  }

  function winnerCell(offer: FeedPromotion & Offer): SideBySideCell {
    const why = whyOutranked(offer);
    if (why && offer.rival) {
      const tone = why === 'equal' ? 'default' : 'warning';
      return notedCell(t(`compare.rival.${why}`), text.benefit(offer.rival), tone);
    }
    if (offer.winnerWhenReached !== offer.id) return { text: t('compare.none'), tone: 'muted' };
    return { text: t(offer.missing ? 'compare.onceReached' : 'compare.thisOne') };
  }

  return (
    <View role="rowgroup" aria-busy={updating} style={updating && tw`opacity-40`}>
      <SideBySideRow label={t('compare.saving')} cells={ticked.map(savingCell)} />
      <SideBySideRow label={t('compare.total')} cells={ticked.map(totalCell)} />
      <SideBySideRow label={t('compare.winner')} cells={ticked.map(winnerCell)} />
    </View>
  );
}
