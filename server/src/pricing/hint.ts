import {
  isSameLine,
  limits,
  type Addition,
  type Hint,
  type ReceiptLine,
} from '@yuzhny-stol/contract';
import { bestDeal, type Deal, type Terms } from './best-deal';
import type { PricedDish, PricedMenu } from './priced-menu';

const MOST_ADDITIONS = 3;
/** Nobody wants eleven sauces to reach a discount. */
const MOST_PORTIONS = 3;

/** The deal at the lowest threshold ahead where a promotion not yet reached takes over. */
function nextBetterDeal(terms: Terms, now: Deal, declineGift: boolean): Deal | undefined {
  const thresholds = terms.promotions
    .map(({ threshold }) => threshold)
    .filter((threshold) => threshold > now.subtotal)
    .sort((a, b) => a - b);
  for (const threshold of thresholds) {
    const deal = bestDeal(terms, threshold, declineGift);
    if (deal.promotion?.threshold === threshold && deal.saving > now.saving) return deal;
  }
  return undefined;
}

interface Portions {
  dish: PricedDish;
  qty: number;
}

/** Single dishes that make up what is missing, cheapest first; then a few portions of one. */
function dishesToAdd(menu: PricedMenu, lines: readonly ReceiptLine[], missing: number): Portions[] {
  const ordered = lines.filter((line) => !line.isGift);
  const fitsInCart = ({ dish, qty }: Portions): boolean => {
    const same = ordered.find((line) =>
      isSameLine(line, { dishId: dish.id, paidWithPoints: false }),
    );
    return same ? same.qty + qty <= limits.quantity : ordered.length < limits.cartLines;
  };

  const found: Portions[] = [];
  for (let qty = 1; qty <= MOST_PORTIONS; qty += 1) {
    for (const dish of menu.orderablePlain) {
      if (dish.price * qty < missing) continue;
      const fewerWouldDo = dish.price * (qty - 1) >= missing;
      if (fewerWouldDo) break;
      if (fitsInCart({ dish, qty })) found.push({ dish, qty });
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
  const now = bestDeal(terms, subtotal, declineGift);
  const better = nextBetterDeal(terms, now, declineGift);
  if (!better?.promotion) return null;

  const missing = better.subtotal - subtotal;
  const priceAddition = ({ dish: { id, name, portion, price }, qty }: Portions): Addition => {
    const { promotion, saving, total } = bestDeal(terms, subtotal + price * qty, declineGift);
    const promotionId = promotion?.id ?? null;
    return { dishId: id, name, portion, price, qty, promotionId, saving, total };
  };
  return {
    promotionId: better.promotion.id,
    missing,
    saving: better.saving,
    gain: better.saving - now.saving,
    total: better.total,
    additions: dishesToAdd(menu, lines, missing).map(priceAddition),
  };
}
