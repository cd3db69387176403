import type { Address, Cart, Order, PayMethod } from '@yuzhny-stol/contract';
import { linesSignature } from '@/core/cart/cart-items';
import { isSameAddress } from './delivery-details';

export function holdsCart(order: Order, cart: Cart): boolean {
  const ordered = order.lines.filter((line) => !line.isGift);
  return order.venueId === cart.venueId && linesSignature(ordered) === linesSignature(cart.lines);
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
