import type {
  Gift,
  Offer,
  PromotionKind,
  PromotionListing,
  PromotionTerms,
} from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { whyOutranked } from '@/core/promotions/rivalry';
import { dishTitle } from '@/core/receipt/line-words';
import { useFormat } from '@/presentation/theme/hooks/useFormat';

/** A receipt's terms do not name the gift, which has a line of its own there. */
type Benefit = Pick<PromotionTerms, 'type' | 'value'> & { gift?: Gift | null };
type Threshold = Pick<PromotionListing, 'threshold'>;

export interface OfferText {
  /** Скидка 10%, Бесплатная доставка, Морс, 0,5 л в подарок */
  benefit: (promotion: Benefit) => string;
  /** от 1 000 ₽, на любой заказ */
  threshold: (promotion: Threshold) => string;
  /** Скидка 10% от 1 000 ₽ */
  summary: (promotion: Benefit & Threshold) => string;
  /** от 1 000 ₽ · до 8 марта */
  terms: (promotion: Threshold & Pick<PromotionListing, 'endsAt'>) => string;
  /** What the gift or the delivery costs otherwise. A percent has no price of its own. */
  price: (promotion: PromotionKind, deliveryFee: number) => string | null;
  /** Выгода 120 ₽, Нужно ещё 300 ₽ */
  standing: (offer: Offer) => string;
  /** Итог вырастет: 1 750 ₽ вместо 1 425 ₽ */
  totalChange: (total: number, now: number) => string;
  /** Which offer checkout applies in this one's place, and why. */
  rival: (offer: Offer) => string | null;
}

export function useOfferText(): OfferText {
  const { t } = useTranslation('promotions');
  const format = useFormat();

  const benefit: OfferText['benefit'] = ({ type, value, gift }) =>
    gift
      ? t('benefit.namedGift', { name: dishTitle(gift.name, gift.portion) })
      : t(`benefit.${type}`, { value });

  const threshold: OfferText['threshold'] = (promotion) =>
    promotion.threshold > 0
      ? t('from', { amount: format.roubles(promotion.threshold) })
      : t('anyOrder');

  const price: OfferText['price'] = (promotion, deliveryFee) => {
    switch (promotion.type) {
      case 'percent':
        return null;
      case 'free_delivery':
        return deliveryFee > 0
          ? t('worth.fee', { price: format.roubles(deliveryFee) })
          : t('worth.noFee');
      case 'gift_dish':
        return t('worth.gift', { price: format.roubles(promotion.gift.price) });
    }
  };

  return {
    benefit,
    threshold,
    price,
    summary: (promotion) => `${benefit(promotion)} ${threshold(promotion)}`,
    terms: (promotion) => `${threshold(promotion)} · ${format.until(promotion.endsAt)}`,
    standing: (offer) => {
      const isTie = offer.standing === 'saves_less' && whyOutranked(offer) === 'equal';
      return t(`standing.${isTie ? 'savesSame' : offer.standing}`, {
        saving: format.roubles(offer.saving),
        missing: format.roubles(offer.missing),
      });
    },
    totalChange: (total, now) =>
      t(`total.${total < now ? 'lower' : total > now ? 'higher' : 'same'}`, {
        total: format.roubles(total),
        now: format.roubles(now),
      }),
    rival: (offer) => {
      const why = whyOutranked(offer);
      return why && offer.rival && t(`rival.${why}`, { benefit: benefit(offer.rival) });
    },
  };
}
