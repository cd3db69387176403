import {
  isPromotionLive,
  limits,
  type PromotionListing,
  type PromotionWarning,
} from '@yuzhny-stol/contract';
import { bestDeal, dealWith, type Terms } from './best-deal';

/** A rival's start never helps, so the best moments are the first one and each rival's end. */
function bestMoments(
  promotion: PromotionListing,
  rivals: readonly PromotionListing[],
  now: number,
): number[] {
  const first = Math.max(now, Date.parse(promotion.startsAt));
  const ends = rivals.map(({ endsAt }) => Date.parse(endsAt)).filter((end) => end > first);
  return [...new Set([first, ...ends])].filter((moment) => isPromotionLive(promotion, moment));
}

/**
 * A fixed saving does best at its threshold. A percent grows with the order, so it does best just
 * before a rival joins in, or on the largest order there can be.
 */
function bestSubtotals(promotion: PromotionListing, rivals: readonly PromotionListing[]): number[] {
  if (promotion.type !== 'percent') return [promotion.threshold];
  return [...new Set([limits.amount, ...rivals.map(({ threshold }) => threshold - 1)])].filter(
    (subtotal) => subtotal >= promotion.threshold,
  );
}

/** Null when some order, at some moment left in its life, would get this promotion. */
export function whyNeverWins(
  venue: Omit<Terms, 'promotions'>,
  promotion: PromotionListing,
  rivals: readonly PromotionListing[],
  now: number,
): PromotionWarning | null {
  const moments = bestMoments(promotion, rivals, now);
  if (moments.length === 0) return { code: 'already_over' };
  const isGift = promotion.type === 'gift_dish';
  if (dealWith({ ...venue, promotions: [] }, limits.amount, promotion).saving === 0) {
    return { code: isGift ? 'gift_sold_out' : 'delivery_is_free' };
  }

  const winners = new Set<PromotionListing>();
  for (const moment of moments) {
    const live = rivals.filter((rival) => isPromotionLive(rival, moment));
    const terms = { ...venue, promotions: [promotion, ...live] };
    for (const subtotal of bestSubtotals(promotion, live)) {
      // An offer that loses only to a gift still wins for a customer who declines it.
      const winner = bestDeal(terms, subtotal, !isGift).promotion;
      if (winner === promotion) return null;
      if (winner) winners.add(winner);
    }
  }
  return { code: 'always_beaten', rivalTitles: [...winners].map(({ title }) => title) };
}
