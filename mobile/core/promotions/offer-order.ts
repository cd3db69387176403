import type { FeedPromotion, PromotionListing } from '@yuzhny-stol/contract';

export const offerSorts = ['saving', 'threshold', 'ending'] as const;
export type OfferSort = (typeof offerSorts)[number];

type Ranked = Pick<FeedPromotion, 'gift' | 'threshold' | 'endsAt' | 'saving' | 'standing'>;

export function isGiftSoldOut({ gift }: Pick<PromotionListing, 'gift'>): boolean {
  return gift?.available === false;
}

const orders: Record<OfferSort, (a: Ranked, b: Ranked) => number> = {
  saving: (a, b) =>
    (b.saving ?? 0) - (a.saving ?? 0) ||
    Number(a.standing === 'saves_nothing') - Number(b.standing === 'saves_nothing'),
  threshold: (a, b) => a.threshold - b.threshold,
  // The server writes every time in UTC, so they sort as text. Parsing them takes far longer.
  ending: (a, b) => Number(a.endsAt > b.endsAt) - Number(a.endsAt < b.endsAt),
};

/** A sold-out gift is last in every order. A tie goes to the lower threshold, then the saving. */
export function sortOffers<Item extends Ranked>(offers: readonly Item[], sort: OfferSort): Item[] {
  return [...offers].sort(
    (a, b) =>
      Number(isGiftSoldOut(a)) - Number(isGiftSoldOut(b)) ||
      orders[sort](a, b) ||
      orders.threshold(a, b) ||
      orders.saving(a, b),
  );
}
