import { EARN_PERCENT, type Gift, type PromotionListing, type Totals } from '@yuzhny-stol/contract';
import { percentOf, promotionKinds, type Benefit } from './promotion-kinds';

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
    ? promotionKinds[promotion.type](promotion, subtotal, terms.deliveryFee)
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

function beats(deal: Deal, best: Deal): boolean {
  if (deal.saving !== best.saving) return deal.saving > best.saving;
  // Only the deal without a promotion is left here, and a saving of 0 never replaces it.
  if (!deal.promotion || !best.promotion) return false;
  if (deal.total !== best.total) return deal.total < best.total;
  if (deal.promotion.startsAt !== best.promotion.startsAt) {
    return deal.promotion.startsAt < best.promotion.startsAt;
  }
  return deal.promotion.id < best.promotion.id;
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
