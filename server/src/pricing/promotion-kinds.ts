import type { Gift, PromotionListing, PromotionType } from '@yuzhny-stol/contract';

/** What a promotion does to an order, and what that is worth in roubles. */
export interface Benefit {
  saving: number;
  discount?: number;
  waivesDelivery?: boolean;
  gift?: Gift;
}

type PromotionKind = (
  promotion: PromotionListing,
  subtotal: number,
  deliveryFee: number,
) => Benefit;

/** Rounded down. Multiplying first keeps it exact: 700 × 0.35 is 244.99… in floating point. */
export function percentOf(amount: number, percent: number): number {
  return Math.floor((amount * percent) / 100);
}

export const promotionKinds: Record<PromotionType, PromotionKind> = {
  percent: ({ value }, subtotal) => {
    const discount = percentOf(subtotal, value ?? 0);
    return { saving: discount, discount };
  },
  free_delivery: (_promotion, _subtotal, deliveryFee) => ({
    saving: deliveryFee,
    waivesDelivery: true,
  }),
  gift_dish: ({ gift }) => (gift?.available ? { saving: gift.price, gift } : { saving: 0 }),
};
