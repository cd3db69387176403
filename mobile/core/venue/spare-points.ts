import type { CartItem } from '@/core/cart/cart-items';

/** The balance less what these lines already ask of it. */
export function sparePoints(balance: number, items: readonly CartItem[]): number {
  return items.reduce(
    (left, item) => left - (item.paidWithPoints ? item.qty * (item.pointsPrice ?? 0) : 0),
    balance,
  );
}
