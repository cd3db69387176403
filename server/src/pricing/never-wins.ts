import {
  isGiftSoldOut,
  limits,
  promotionPhase,
  type PromotionListing,
  type PromotionWarning,
} from '@yuzhny-stol/contract';
import { beats, dealWith, type Terms } from './best-deal';

interface Run {
  promotion: PromotionListing;
  from: number;
  to: number;
}

function runOf(promotion: PromotionListing): Run {
  return { promotion, from: Date.parse(promotion.startsAt), to: Date.parse(promotion.endsAt) };
}

/** Runs that follow one another with no gap from `from` to `to`, or null. Takes them by start. */
function unbrokenChain(runs: readonly Run[], from: number, to: number): Run[] | null {
  const chain: Run[] = [];
  let reached = from;
  for (const run of runs) {
    if (reached >= to || run.from > reached) break;
    if (run.to <= reached) continue;
    chain.push(run);
    reached = run.to;
  }
  return reached >= to ? chain : null;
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
  const terms = { ...venue, promotions: [] };
  if (promotionPhase(promotion, now) === 'ended') return { code: 'already_over' };
  if (isGiftSoldOut(promotion)) return { code: 'gift_sold_out' };
  if (dealWith(terms, limits.amount, promotion).saving === 0) return { code: 'delivery_is_free' };

  const life = runOf(promotion);
  const runs = rivals
    // An offer that loses only to a gift still wins for a customer who declines it.
    .filter((rival) => rival.active && (promotion.gift !== null || rival.gift === null))
    .map(runOf)
    .sort((a, b) => a.from - b.from);
  const winners = new Set<PromotionListing>();
  for (const subtotal of bestSubtotals(promotion, rivals)) {
    const own = dealWith(terms, subtotal, promotion);
    if (own.saving === 0) continue;
    const better = runs.filter(
      ({ promotion: rival }) =>
        rival.threshold <= subtotal && beats(dealWith(terms, subtotal, rival), own),
    );
    const chain = unbrokenChain(better, Math.max(now, life.from), life.to);
    if (!chain) return null;
    for (const run of chain) winners.add(run.promotion);
  }
  return { code: 'always_beaten', rivalTitles: [...winners].map(({ title }) => title) };
}
