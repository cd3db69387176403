import type { Offer } from '../records/offer';
import type { PromotionListing, PromotionType } from '../records/promotion';

/** What a promotion gives at some subtotal. */
export interface Outcome {
  saving: number;
  total: number;
}

/** Checkout's ranking, the best first. Two offers that it leaves at 0 are equal to the customer. */
export function byOutcome(a: Outcome, b: Outcome): number {
  return b.saving - a.saving || a.total - b.total;
}

/** The server writes every time in UTC, so times sort as text. Parsing them takes far longer. */
const byText = (a: string, b: string): number => Number(a > b) - Number(a < b);

type Started = Pick<PromotionListing, 'id' | 'startsAt'>;

/** How checkout picks one of two equal offers. */
export function bySeniority(a: Started, b: Started): number {
  return byText(a.startsAt, b.startsAt) || byText(a.id, b.id);
}

export function isGiftSoldOut({ gift }: Pick<PromotionListing, 'gift'>): boolean {
  return gift?.available === false;
}

export const offerSorts = ['saving', 'threshold', 'ending'] as const;
export type OfferSort = (typeof offerSorts)[number];

/** A promotion, and what it alone gives at an amount or, if that is too low, at its threshold. */
export interface RankedOffer {
  promotion: Started & Pick<PromotionListing, 'threshold' | 'endsAt'>;
  worth?: Pick<Offer, 'saving' | 'savingWhenReached' | 'totalWhenReached'>;
}
type OfferOrder = (a: RankedOffer, b: RankedOffer) => number;

const byThreshold: OfferOrder = (a, b) => a.promotion.threshold - b.promotion.threshold;

const byWorthWhenReached: OfferOrder = ({ worth: a }, { worth: b }) =>
  a && b
    ? byOutcome(
        { saving: a.savingWhenReached, total: a.totalWhenReached },
        { saving: b.savingWhenReached, total: b.totalWhenReached },
      )
    : 0;

const savingOf = ({ worth }: RankedOffer): number => worth?.saving ?? 0;
const isWorthless = ({ worth }: RankedOffer): number => Number(worth?.savingWhenReached === 0);

/** Those that the amount reaches, as checkout ranks them; then the rest, nearest first. */
const bySaving: OfferOrder = (a, b) =>
  savingOf(b) - savingOf(a) ||
  isWorthless(a) - isWorthless(b) ||
  (savingOf(a) === 0 ? byThreshold(a, b) : 0) ||
  byWorthWhenReached(a, b) ||
  bySeniority(a.promotion, b.promotion);

/** Serves the feed, and the app where it sorts a venue's offers or its saved copy of the feed. */
export const offerOrders: Record<OfferSort, OfferOrder> = {
  saving: bySaving,
  threshold: (a, b) => byThreshold(a, b) || bySaving(a, b),
  ending: (a, b) => byText(a.promotion.endsAt, b.promotion.endsAt) || bySaving(a, b),
};

export function countByType(
  promotions: readonly Pick<PromotionListing, 'type'>[],
): Record<PromotionType, number> {
  const counts = { percent: 0, free_delivery: 0, gift_dish: 0 };
  for (const { type } of promotions) counts[type] += 1;
  return counts;
}
