import type { CartItem } from './cart-items';

/** What the cart's points lines would leave of the balance; below 0 when they overdraw it. */
export function pointsLeft(items: readonly CartItem[], balance: number): number {
  return items.reduce(
    (left, { paidWithPoints, pointsPrice, qty }) =>
      left - (paidWithPoints ? (pointsPrice ?? 0) * qty : 0),
    balance,
  );
}

/** The portions of the last points line to pay for with money, so as to free `missing` points. */
export function portionsToCover(
  items: readonly CartItem[],
  missing: number,
): { item: CartItem; qty: number } | undefined {
  const item = items.filter(({ paidWithPoints }) => paidWithPoints).at(-1);
  return item && { item, qty: Math.min(item.qty, Math.ceil(missing / (item.pointsPrice ?? 1))) };
}
