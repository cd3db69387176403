import {
  limits,
  type Blocker,
  type CartLine,
  type Gift,
  type Receipt,
  type ReceiptLine,
} from '@yuzhny-stol/contract';
import { invalidInput } from '../platform/refusal';
import { bestDeal, totalsOf, type Terms } from './best-deal';
import type { PricedDish, PricedMenu } from './priced-menu';

type DishBlocker = Extract<Blocker, { code: 'dish_unavailable' }>;

export interface PricedCart {
  receipt: Receipt;
  dishBlockers: DishBlocker[];
}

/** One line for each dish and way of paying, so that splitting a line changes nothing. */
function mergeLines(lines: readonly CartLine[]): CartLine[] {
  const merged = new Map<string, CartLine>();
  lines.forEach((line, index) => {
    const { dishId, paidWithPoints } = line;
    const key = `${dishId}${paidWithPoints}`;
    const qty = line.qty + (merged.get(key)?.qty ?? 0);
    if (qty > limits.quantity) {
      throw invalidInput({ field: `lines.${index}.qty`, rule: 'too_big', limit: limits.quantity });
    }
    merged.set(key, { dishId, qty, paidWithPoints });
  });
  return [...merged.values()];
}

function dishLine(dish: PricedDish, { qty, paidWithPoints }: CartLine): ReceiptLine {
  const pointsPrice = paidWithPoints ? dish.pointsPrice : null;
  return {
    dishId: dish.id,
    nameSnapshot: dish.name,
    priceSnapshot: dish.price,
    pointsPriceSnapshot: pointsPrice,
    qty,
    paidWithPoints,
    isGift: false,
    amount: paidWithPoints ? 0 : dish.price * qty,
    points: (pointsPrice ?? 0) * qty,
  };
}

function giftLine({ id, name, price }: Gift): ReceiptLine {
  return {
    dishId: id,
    nameSnapshot: name,
    priceSnapshot: price,
    pointsPriceSnapshot: null,
    qty: 1,
    paidWithPoints: false,
    isGift: true,
    amount: 0,
    points: 0,
  };
}

function obstacleTo(line: CartLine, dish: PricedDish | undefined): DishBlocker['reason'] | null {
  if (!dish) return 'removed';
  if (line.paidWithPoints && dish.pointsPrice === null) return 'not_for_points';
  return dish.available ? null : 'sold_out';
}

/** `menu` holds this venue's dishes only, so another venue's dish counts as removed. */
export function priceCart(
  terms: Terms,
  menu: PricedMenu,
  cartLines: readonly CartLine[],
  declineGift = false,
): PricedCart {
  const lines: ReceiptLine[] = [];
  const dishBlockers: DishBlocker[] = [];
  for (const line of mergeLines(cartLines)) {
    const dish = menu.find(line.dishId);
    const reason = obstacleTo(line, dish);
    if (reason) {
      dishBlockers.push({
        code: 'dish_unavailable',
        dishId: line.dishId,
        name: dish?.name ?? null,
        reason,
      });
    }
    if (dish && reason !== 'not_for_points') lines.push(dishLine(dish, line));
  }

  const subtotal = lines.reduce((sum, line) => sum + line.amount, 0);
  const pointsSpent = lines.reduce((sum, line) => sum + line.points, 0);
  const deal = bestDeal(terms, subtotal, declineGift);
  if (deal.gift) lines.push(giftLine(deal.gift));
  return { receipt: { lines, ...totalsOf(terms, deal, pointsSpent) }, dishBlockers };
}
