import { promotionPhase, type VenueListing } from '@yuzhny-stol/contract';

/** A cached answer may be older than the end of a promotion that it lists. */
export function withoutEndedPromotions<Listed extends Pick<VenueListing, 'promotions'>>(
  venue: Listed,
  now: number,
): Listed {
  const promotions = venue.promotions.filter((offer) => promotionPhase(offer, now) !== 'ended');
  return promotions.length === venue.promotions.length ? venue : { ...venue, promotions };
}
