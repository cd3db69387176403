import type { PromotionTerms, ReceiptLine } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import type { Change } from '@/core/receipt/changes';
import { lineTitle } from '@/core/receipt/line-words';
import { useFormat } from '@/presentation/theme/hooks/useFormat';

export interface ChangeText {
  label: string;
  was?: string;
  now: string;
}

export function useChangeText(): (change: Change) => ChangeText {
  const { t } = useTranslation('receipt');
  const { roubles, points } = useFormat();

  function wordPromotion(terms: PromotionTerms | null): string {
    if (!terms) return t('change.none');
    const benefit = t(`change.benefit.${terms.type}`, { value: terms.value ?? 0 });
    const from = terms.minOrder > 0 ? t('change.from', { amount: roubles(terms.minOrder) }) : '';
    return `${terms.title} (${benefit}${from})`;
  }

  function wordGift(gift: ReceiptLine | null): string {
    return gift ? `${lineTitle(gift)} (${roubles(gift.priceSnapshot)})` : t('change.none');
  }

  function both<Value>(
    label: string,
    { was, now }: { was: Value; now: Value },
    word: (value: Value) => string,
  ): ChangeText {
    return { label, was: word(was), now: word(now) };
  }

  return (change) => {
    switch (change.kind) {
      case 'price':
        return both(change.name, change, roubles);
      case 'pointsPrice':
        return both(change.name, change, points);
      case 'availability': {
        const ofPoints = change.was === 'not_for_points' || change.now === 'not_for_points';
        return both(change.name, change, (state) =>
          t(`change.availability.${ofPoints && state === 'available' ? 'for_points' : state}`),
        );
      }
      case 'name':
        return both(t('change.name'), change, String);
      case 'deliveryFee':
        return both(t('delivery'), change, roubles);
      case 'promotion':
        return both(t('change.promotion'), change, wordPromotion);
      case 'promotionEnded':
        return { label: t('promotion', { title: change.terms.title }), now: t('change.ended') };
      case 'promotionInstead':
        return { label: t('change.instead'), now: wordPromotion(change.terms) };
      case 'choice':
        return { label: change.name, now: t('change.choice', { group: change.group }) };
      case 'gift':
        return both(t('change.gift'), change, wordGift);
    }
  };
}
