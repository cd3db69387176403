import { limits, type Hint, type ReceiptLine } from '@yuzhny-stol/contract';
import { bestDeal, type Deal, type Terms } from './best-deal';
import type { PricedMenu } from './priced-menu';

const MOST_ADDITIONS = 3;
/** Nobody wants eleven sauces to reach a discount. */
const MOST_PORTIONS = 3;

/** The deal at the lowest threshold ahead where a promotion not yet reached takes over. */
function nextBetterDeal(terms: Terms, subtotal: number, declineGift: boolean): Deal | undefined {
  const { saving } = bestDeal(terms, subtotal, declineGift);
  return terms.promotions
    .map(({ threshold }) => threshold)
    .filter((threshold) => threshold > subtotal)
    .sort((a, b) => a - b)
    .map((threshold) => bestDeal(terms, threshold, declineGift))
    .find((deal) => deal.promotion?.threshold === deal.subtotal && deal.saving > saving);
}

interface Closer {
  dishId: string;
  qty: number;
  cost: number;
}

/** Single dishes that close the gap, cheapest first; then a few portions of one. */
function closers(menu: PricedMenu, lines: readonly ReceiptLine[], missing: number): Closer[] {
  const cartIsFull = lines.filter((line) => !line.isGift).length >= limits.cartLines;
  const fits = ({ dishId, qty }: Closer): boolean => {
    const paid = lines.find((line) => line.dishId === dishId && line.amount > 0);
    return paid ? paid.qty + qty <= limits.quantity : !cartIsFull;
  };

  const found: Closer[] = [];
  for (let qty = 1; qty <= MOST_PORTIONS; qty += 1) {
    for (const { id, price } of menu.availableFrom(missing / qty)) {
      const fewerWouldDo = price * (qty - 1) >= missing;
      if (fewerWouldDo) break;
      const closer = { dishId: id, qty, cost: price * qty };
      if (fits(closer)) found.push(closer);
      if (found.length === MOST_ADDITIONS) return found;
    }
  }
  return found;
}

export function findHint(
  terms: Terms,
  menu: PricedMenu,
  { lines, subtotal }: { lines: readonly ReceiptLine[]; subtotal: number },
  declineGift = false,
): Hint | null {
  const deal = nextBetterDeal(terms, subtotal, declineGift);
  if (!deal?.promotion) return null;
  const missing = deal.subtotal - subtotal;
  return {
    promotionId: deal.promotion.id,
    missing,
    saving: deal.saving,
    total: deal.total,
    additions: closers(menu, lines, missing).map(({ dishId, qty, cost }) => {
      const { saving, total } = bestDeal(terms, subtotal + cost, declineGift);
      return { dishId, qty, saving, total };
    }),
  };
}
