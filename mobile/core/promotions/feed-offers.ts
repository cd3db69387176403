import {
  offerOrders,
  type FeedPromotion,
  type Offer,
  type OfferSort,
  type PromotionType,
} from '@yuzhny-stol/contract';

/** The part of a city's feed that a screen shows. */
export interface FeedRequest {
  amount?: number;
  type?: PromotionType;
  sort?: OfferSort;
  limit?: number;
  ids?: string[];
}

/** True for an item of a feed that was asked for an amount. */
export function isPriced(promotion: FeedPromotion): promotion is FeedPromotion & Offer {
  return promotion.standing !== undefined;
}

/** Picks and orders as the server would, from offers that were read for another request. */
export function arrangeOffers(
  offers: readonly FeedPromotion[],
  { type, sort = 'saving', ids }: FeedRequest,
): FeedPromotion[] {
  if (ids) return ids.flatMap((id) => offers.find((offer) => offer.id === id) ?? []);
  return offers
    .filter((offer) => !type || offer.type === type)
    .map((promotion) => ({ promotion, worth: isPriced(promotion) ? promotion : undefined }))
    .sort(offerOrders[sort])
    .map(({ promotion }) => promotion);
}

/** Marks the best figure of a row, unless all are equal or it is for an amount not yet reached. */
export function markBest(offers: readonly Offer[], score: (offer: Offer) => number): boolean[] {
  const scores = offers.map(score);
  const best = Math.max(...scores);
  const tellsApart = scores.some((other) => other < best);
  return offers.map((offer) => tellsApart && offer.missing === 0 && score(offer) === best);
}
