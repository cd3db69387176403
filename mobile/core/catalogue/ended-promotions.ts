import type { PromotionListing, VenueListing } from '@yuzhny-stol/contract';

/** The same venue where none has ended, so that its card is not drawn again. */
export function withoutEndedPromotions<Listed extends Pick<VenueListing, 'promotions'>>(
  venue: Listed,
  hasEnded: (promotion: PromotionListing) => boolean,
): Listed {
  const promotions = venue.promotions.filter((promotion) => !hasEnded(promotion));
  return promotions.length === venue.promotions.length ? venue : { ...venue, promotions };
}
