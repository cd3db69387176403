import type { FeedPromotion, Offer } from '@yuzhny-stol/contract';

/** True for an item of a feed that was asked for an amount. */
export function isPriced(promotion: FeedPromotion): promotion is FeedPromotion & Offer {
  return promotion.standing !== undefined;
}

/** Finds the venue's other offer that the cart would apply once this one is reached. */
export function rivalFinder(
  feed: readonly FeedPromotion[],
): (promotion: FeedPromotion) => FeedPromotion | undefined {
  const byId = new Map(feed.map((promotion) => [promotion.id, promotion]));
  return ({ id, winnerWhenReached: winnerId }) =>
    winnerId && winnerId !== id ? byId.get(winnerId) : undefined;
}

/** Marks the best among the offers that apply at the amount, unless that tells none apart. */
export function markBest(
  offers: readonly FeedPromotion[],
  score: (offer: Offer) => number,
): boolean[] {
  const scores = offers.map((offer) =>
    isPriced(offer) && offer.standing === 'applied' ? score(offer) : -Infinity,
  );
  const best = Math.max(...scores);
  return scores.map((own) => own === best && scores.some((other) => other < best));
}
