import type { Gift, Offer, PromotionListing } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/presentation/theme/hooks/useFormat';

type Benefit = Pick<PromotionListing, 'type' | 'value'> & { gift?: Pick<Gift, 'name'> | null };
type Threshold = Pick<PromotionListing, 'threshold'>;

export interface OfferText {
  /** Скидка 10%, Бесплатная доставка, Морс в подарок */
  benefit: (promotion: Benefit) => string;
  /** от 1 000 ₽, на любой заказ */
  threshold: (promotion: Threshold) => string;
  /** Скидка 10% от 1 000 ₽ */
  summary: (promotion: Benefit & Threshold) => string;
  /** от 1 000 ₽ · до 8 марта */
  terms: (promotion: Threshold & Pick<PromotionListing, 'endsAt'>) => string;
  /** What the gift or the delivery costs otherwise. A percent has no price of its own. */
  price: (promotion: Pick<PromotionListing, 'type' | 'gift'>, deliveryFee: number) => string | null;
  /** Выгода 120 ₽, Нужно ещё 300 ₽. `appliedSaving` tells a tie from a loss. */
  standing: (offer: Offer, appliedSaving?: number) => string;
}

export function useOfferText(): OfferText {
  const { t } = useTranslation('promotions');
  const format = useFormat();

  const benefit: OfferText['benefit'] = ({ type, value, gift }) =>
    gift ? t('benefit.namedGift', { name: gift.name }) : t(`benefit.${type}`, { value });

  const threshold: OfferText['threshold'] = (promotion) =>
    promotion.threshold > 0
      ? t('from', { amount: format.roubles(promotion.threshold) })
      : t('anyOrder');

  return {
    benefit,
    threshold,
    summary: (promotion) => `${benefit(promotion)} ${threshold(promotion)}`,
    terms: (promotion) => `${threshold(promotion)} · ${format.until(promotion.endsAt)}`,
    price: ({ type, gift }, deliveryFee) => {
      if (gift) return t('worth.gift', { price: format.roubles(gift.price) });
      if (type !== 'free_delivery') return null;
      if (deliveryFee === 0) return t('worth.noFee');
      return t('worth.fee', { price: format.roubles(deliveryFee) });
    },
    standing: ({ standing, saving, missing }, appliedSaving) => {
      const isTie = standing === 'saves_less' && saving === appliedSaving;
      return t(`standing.${isTie ? 'savesSame' : standing}`, {
        saving: format.roubles(saving),
        missing: format.roubles(missing),
      });
    },
  };
}
