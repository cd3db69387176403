import type { Gift, PromotionKind } from '@yuzhny-stol/contract';

/** What a promotion does to an order, and what that is worth in roubles. */
export interface Benefit {
  saving: number;
  discount?: number;
  waivesDelivery?: boolean;
  gift?: Gift;
}

/** Rounded down. Multiplying first keeps it exact: 700 × 0.35 is 244.99… in floating point. */
export function percentOf(amount: number, percent: number): number {
  return Math.floor((amount * percent) / 100);
}

export function benefitOf(kind: PromotionKind, subtotal: number, deliveryFee: number): Benefit {
  switch (kind.type) {
    case 'percent': {
      const discount = percentOf(subtotal, kind.value);
      return { saving: discount, discount };
    }
    case 'free_delivery':
      return { saving: deliveryFee, waivesDelivery: true };
    case 'gift_dish':
      return kind.gift.available ? { saving: kind.gift.price, gift: kind.gift } : { saving: 0 };
  }
}
