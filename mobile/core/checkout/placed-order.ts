import {
  isSameLine,
  type Address,
  type Cart,
  type Order,
  type PayMethod,
} from '@yuzhny-stol/contract';
import { itemsOfReceipt, linesSignature, type CartItem } from '@/core/cart/cart-items';
import { isSameAddress } from './delivery-details';

function holdsCart(order: Order, cart: Cart): boolean {
  const ordered = itemsOfReceipt(order);
  return order.venueId === cart.venueId && linesSignature(ordered) === linesSignature(cart.lines);
}

/** What a cart holds beyond the order. A line that was edited since still counts as ordered. */
export function beyondOrder(items: readonly CartItem[], order: Order): CartItem[] {
  const left = items.map((item) => ({ ...item }));
  const ordered = itemsOfReceipt(order);
  const isSameDish = (a: CartItem, b: CartItem): boolean => a.dishId === b.dishId;
  for (const matches of [isSameLine, isSameDish]) {
    for (const line of ordered) {
      for (const item of left.filter((other) => matches(other, line))) {
        const taken = Math.min(item.qty, line.qty);
        item.qty -= taken;
        line.qty -= taken;
      }
    }
  }
  return left.filter(({ qty }) => qty > 0);
}

/** True when the customer has changed something since sending what became this order. */
export function missesEdits(
  order: Order,
  cart: Cart,
  typed: { address: Address | null; payMethod: PayMethod },
): boolean {
  return (
    !holdsCart(order, cart) ||
    order.scheduledAt !== (cart.scheduledAt ?? null) ||
    order.payMethod !== typed.payMethod ||
    (!!cart.declineGift && order.lines.some((line) => line.isGift)) ||
    (!!typed.address && !!order.address && !isSameAddress(order.address, typed.address))
  );
}
