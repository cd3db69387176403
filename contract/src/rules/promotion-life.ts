import type { PromotionListing } from '../records/promotion';

type Timed = Pick<PromotionListing, 'active' | 'startsAt' | 'endsAt'>;

export type PromotionPhase = 'upcoming' | 'live' | 'ended';

export function promotionPhase(promotion: Timed, now: number): PromotionPhase {
  if (!promotion.active || now >= Date.parse(promotion.endsAt)) return 'ended';
  return now < Date.parse(promotion.startsAt) ? 'upcoming' : 'live';
}

export function isPromotionLive(promotion: Timed, now: number): boolean {
  return promotionPhase(promotion, now) === 'live';
}

/** The next moment at which one of the promotions starts or ends. */
export function nextPromotionChange(promotions: readonly Timed[], now: number): number | null {
  let next = Infinity;
  for (const promotion of promotions) {
    const phase = promotionPhase(promotion, now);
    if (phase === 'ended') continue;
    next = Math.min(next, Date.parse(phase === 'live' ? promotion.endsAt : promotion.startsAt));
  }
  return next === Infinity ? null : next;
}
