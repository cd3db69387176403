import type { Offer, OfferStanding, PromotionListing } from '@yuzhny-stol/contract';
import { bestDeal, dealWith, type Deal, type Terms } from './best-deal';

function standingOf(
  alone: Deal,
  missing: number,
  applied: Deal,
  declineGift: boolean,
): OfferStanding {
  if (alone.promotion === applied.promotion) return 'applied';
  if (alone.promotion?.type === 'gift_dish' && !alone.gift) return 'gift_sold_out';
  if (alone.saving === 0) return 'saves_nothing';
  if (missing > 0) return 'needs_more';
  return declineGift && alone.gift ? 'gift_declined' : 'saves_less';
}

/** How one of the venue's live promotions stands at this subtotal. */
export function offerOf(
  terms: Terms,
  promotion: PromotionListing,
  subtotal: number,
  declineGift = false,
): Offer {
  const missing = Math.max(0, promotion.threshold - subtotal);
  const alone = dealWith(terms, subtotal + missing, promotion);
  const applied = bestDeal(terms, subtotal, declineGift);
  const winner = missing > 0 ? bestDeal(terms, subtotal + missing, declineGift) : applied;
  return {
    promotionId: promotion.id,
    missing,
    saving: missing > 0 ? 0 : alone.saving,
    savingWhenReached: alone.saving,
    totalWhenReached: alone.total,
    winnerWhenReached: winner.promotion?.id ?? null,
    standing: standingOf(alone, missing, applied, declineGift),
  };
}
