import { limits, type Dish, type Hint, type ReceiptLine } from '@yuzhny-stol/contract';
import { bestDeal, type Deal, type Terms } from './best-deal';

type MenuItem = Pick<Dish, 'id' | 'price' | 'available'>;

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

const handier = (a: Closer, b: Closer): number => a.qty - b.qty || a.cost - b.cost;

/** Single dishes that close the gap, cheapest first; then a few portions of one. */
function closers(
  menu: Iterable<MenuItem>,
  lines: readonly ReceiptLine[],
  missing: number,
): Closer[] {
  const cartIsFull = lines.filter((line) => !line.isGift).length >= limits.cartLines;
  const fits = ({ dishId, qty }: Closer): boolean => {
    const paid = lines.find((line) => line.dishId === dishId && line.amount > 0);
    return paid ? paid.qty + qty <= limits.quantity : !cartIsFull;
  };

  // Only the best few are ever sorted: this runs over the whole menu for every quote.
  const best: Closer[] = [];
  for (const { id, price, available } of menu) {
    const qty = Math.ceil(missing / price);
    if (!available || qty > MOST_PORTIONS) continue;
    const closer = { dishId: id, qty, cost: price * qty };
    const last = best[MOST_ADDITIONS - 1];
    if ((last && handier(last, closer) <= 0) || !fits(closer)) continue;
    best.push(closer);
    best.sort(handier).splice(MOST_ADDITIONS);
  }
  return best;
}

export function findHint(
  terms: Terms,
  menu: Iterable<MenuItem>,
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
