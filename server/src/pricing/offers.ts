import {
  isGiftSoldOut,
  type Offer,
  type OfferStanding,
  type PromotionListing,
  type QuotedOffer,
  type Rival,
} from '@yuzhny-stol/contract';
import { beats, bestDeal, dealWith, type Deal, type Terms } from './best-deal';

type Worth = Pick<Offer, 'saving' | 'savingWhenReached' | 'totalWhenReached'>;

/** What the promotion alone gives at this subtotal or, if that is too low, at its threshold. */
export function worthOf(terms: Terms, promotion: PromotionListing, subtotal: number): Worth {
  const { saving, total } = dealWith(terms, Math.max(subtotal, promotion.threshold), promotion);
  return {
    saving: subtotal < promotion.threshold ? 0 : saving,
    savingWhenReached: saving,
    totalWhenReached: total,
  };
}

/** `alone` and `winner` are both at the subtotal that reaches the promotion. */
function standingOf(alone: Deal, winner: Deal, missing: number): OfferStanding {
  if (alone.promotion && isGiftSoldOut(alone.promotion)) return 'gift_sold_out';
  if (alone.saving === 0) return 'saves_nothing';
  // Nothing but the customer's refusal keeps an offer from winning where it ranks first.
  if (beats(alone, winner)) return 'gift_declined';
  if (missing > 0) return 'needs_more';
  return alone.promotion === winner.promotion ? 'applied' : 'saves_less';
}

function asRival({ promotion, saving, total }: Deal): Rival | null {
  if (!promotion) return null;
  const { type, value, giftDishId, gift } = promotion;
  return { type, value, giftDishId, gift, saving, total } as Rival;
}

function offerAgainst(
  winner: Deal,
  terms: Terms,
  promotion: PromotionListing,
  subtotal: number,
): Offer {
  const missing = winner.subtotal - subtotal;
  const alone = dealWith(terms, winner.subtotal, promotion);
  const { saving, savingWhenReached, totalWhenReached } = worthOf(terms, promotion, subtotal);
  return {
    promotionId: promotion.id,
    missing,
    saving,
    savingWhenReached,
    totalWhenReached,
    winnerWhenReached: winner.promotion?.id ?? null,
    rival: alone.saving > 0 && beats(winner, alone) ? asRival(winner) : null,
    standing: standingOf(alone, winner, missing),
  };
}

/** How one of the venue's live promotions stands at this subtotal. */
export function offerOf(
  terms: Terms,
  promotion: PromotionListing,
  subtotal: number,
  declineGift = false,
): Offer {
  const winner = bestDeal(terms, Math.max(subtotal, promotion.threshold), declineGift);
  return offerAgainst(winner, terms, promotion, subtotal);
}

/** Every live promotion of the venue, with its terms and how it stands. */
export function quotedOffers(terms: Terms, subtotal: number, declineGift = false): QuotedOffer[] {
  const applied = bestDeal(terms, subtotal, declineGift);
  return terms.promotions.map((promotion) => {
    const winner =
      subtotal < promotion.threshold ? bestDeal(terms, promotion.threshold, declineGift) : applied;
    return { promotion, ...offerAgainst(winner, terms, promotion, subtotal) };
  });
}
