import type { Order } from '@yuzhny-stol/contract';
import { beyondOrder, missesEdits } from '@/core/checkout/placed-order';
import { renewAfterMove, unlessLate } from '@/core/orders/order-cache';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import { toCart } from '@/presentation/cart/hooks/useQuote';
import { setCartItems } from '@/presentation/cart/lib/cart-actions';
import { useCart } from '@/presentation/cart/store/useCart';
import { useCheckoutDraft } from '../store/useCheckoutDraft';
import { noSubmission, useSubmission } from '@/presentation/cart/store/useSubmission';

/** Brings the device up to date with an order that exists. What was added since stays in the cart. */
export function settleOrder(order: Order): { edited: boolean } {
  const cart = toCart(useCart.getState());
  const edited = cart !== null && missesEdits(order, cart, useCheckoutDraft.getState());

  // The cart goes before the key: a restart between the two must not leave a cart to order again.
  if (cart?.venueId === order.venueId) setCartItems(beyondOrder(useCart.getState().items, order));
  if (!edited) useCheckoutDraft.setState({ address: null, changeFrom: null });
  useSubmission.setState(noSubmission);

  queryClient.setQueryData(queryKeys.orders.one(order.id), unlessLate(order));
  renewAfterMove();
  return { edited };
}
