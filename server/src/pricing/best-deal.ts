import {
  byOutcome,
  bySeniority,
  EARN_PERCENT,
  type Gift,
  type PromotionListing,
  type Totals,
} from '@yuzhny-stol/contract';
import { benefitOf, percentOf, type Benefit } from './promotion-kinds';

/** What a venue charges at one moment. */
export interface Terms {
  minOrder: number;
  deliveryFee: number;
  /** The live ones only. */
  promotions: readonly PromotionListing[];
}

/** A subtotal under one promotion, or under none. */
export interface Deal {
  promotion: PromotionListing | null;
  subtotal: number;
  saving: number;
  discount: number;
  deliveryFee: number;
  total: number;
  gift: Gift | null;
}

/** The one place where a total is made. It ignores the promotion's threshold. */
export function dealWith(terms: Terms, subtotal: number, promotion: PromotionListing | null): Deal {
  const benefit: Benefit = promotion
    ? benefitOf(promotion, subtotal, terms.deliveryFee)
    : { saving: 0 };
  const discount = benefit.discount ?? 0;
  const deliveryFee = benefit.waivesDelivery ? 0 : terms.deliveryFee;
  return {
    promotion,
    subtotal,
    saving: benefit.saving,
    discount,
    deliveryFee,
    total: subtotal - discount + deliveryFee,
    gift: benefit.gift ?? null,
  };
}

/** Whether checkout prefers `deal`. A promotion that saves 0 does not replace having none. */
export function beats(deal: Deal, other: Deal): boolean {
  const order = byOutcome(deal, other);
  if (order !== 0 || !deal.promotion || !other.promotion) return order < 0;
  return bySeniority(deal.promotion, other.promotion) < 0;
}

export function bestDeal(terms: Terms, subtotal: number, declineGift = false): Deal {
  let best = dealWith(terms, subtotal, null);
  for (const promotion of terms.promotions) {
    if (subtotal < promotion.threshold) continue;
    const deal = dealWith(terms, subtotal, promotion);
    if (!(declineGift && deal.gift) && beats(deal, best)) best = deal;
  }
  return best;
}

export function totalsOf(terms: Terms, deal: Deal, pointsSpent: number): Totals {
  const { promotion } = deal;
  return {
    subtotal: deal.subtotal,
    discount: deal.discount,
    deliveryFee: deal.deliveryFee,
    total: deal.total,
    pointsSpent,
    pointsEarned: percentOf(deal.total, EARN_PERCENT),
    promotionId: promotion?.id ?? null,
    promotion: promotion && {
      title: promotion.title,
      type: promotion.type,
      value: promotion.value,
      minOrder: promotion.minOrder,
    },
    venueDeliveryFee: terms.deliveryFee,
    saving: deal.saving,
  };
}
