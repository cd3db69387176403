import { isSameLine, limits, type LineIdentity, type Quote } from '@yuzhny-stol/contract';
import { afterSeeing } from '@/core/cart/cart-changes';
import {
  itemsOfReceipt,
  quantityOf,
  withItem,
  withLineReplaced,
  withPaymentSwitched,
  withQuantity,
  type CartItem,
  type EditedItems,
} from '@/core/cart/cart-items';
import { i18n } from '@/core/i18n/i18n';
import { haptics } from '@/helpers/haptics';
import { confirm } from '@/presentation/theme/components/confirm-dialog';
import { showToast } from '@/presentation/theme/components/toast';
import { emptyCart, useCart, type CartState, type CartVenue } from '../store/useCart';
import { forgetCartUndo, useCartUndo, type RemovedLine } from '../store/useCartUndo';

export function clearCart(): void {
  useCart.setState(emptyCart);
  forgetCartUndo();
}

export function setCartItems(items: CartItem[]): void {
  useCart.setState(items.length > 0 ? { items } : emptyCart);
}

/** Puts this in place of all that the cart holds, asking first if it holds anything. */
async function replaceCart({ id, name }: CartVenue, next: CartState): Promise<boolean> {
  const held = useCart.getState().venue;
  if (held) {
    const agreed = await confirm({
      title: i18n.t('cart:replace.title'),
      message: i18n.t(held.id === id ? 'cart:replace.sameVenue' : 'cart:replace.otherVenue', {
        venue: held.name,
      }),
      confirmLabel: i18n.t('cart:replace.confirm'),
      destructive: true,
    });
    if (!agreed) return false;
  }
  useCart.setState({ ...next, venue: { id, name } });
  forgetCartUndo();
  return true;
}

/**
 * Fills the cart with a quote's lines, given the choices that it was asked with. The cart then
 * shows the quote's total, or says what has changed. False when the customer kept the old cart.
 */
export function replaceCartWithQuote(
  venue: CartVenue,
  quote: Quote,
  { declineGift, scheduledAt = null }: { declineGift: boolean; scheduledAt?: string | null },
): Promise<boolean> {
  const asQuoted = afterSeeing({ items: itemsOfReceipt(quote), declineGift, seen: null }, quote);
  return replaceCart(venue, { ...asQuoted, venue, scheduledAt });
}

export function restoreCart(cart: CartState): void {
  useCart.setState(cart);
  forgetCartUndo();
}

/** Cuts the cart down to these items, whose quote the customer has seen. */
export function keepOnly(items: CartItem[], quote: Quote): void {
  useCart.setState((cart) => afterSeeing({ ...cart, items }, quote));
}

function storeWithinLimits(items: EditedItems): boolean {
  if (typeof items === 'string') {
    haptics.refusal();
    showToast(i18n.t(`cart:limit.${items}`, { limit: limits[items] }));
    return false;
  }
  useCart.setState({ items });
  return true;
}

/** False when the customer kept another venue's cart, or a limit was reached. */
export async function addToCart(venue: CartVenue, item: CartItem): Promise<boolean> {
  const cart = useCart.getState();
  if (cart.venue?.id !== venue.id) return replaceCart(venue, { ...emptyCart, items: [item] });
  return storeWithinLimits(withItem(cart.items, item));
}

/** False when the new line would join a twin and pass the limit. */
export function replaceLine(old: LineIdentity, next: CartItem): boolean {
  return storeWithinLimits(withLineReplaced(useCart.getState().items, old, next));
}

export function setCartQuantity(line: LineIdentity, qty: number): void {
  setCartItems(withQuantity(useCart.getState().items, line, qty));
}

export function setGiftDeclined(declineGift: boolean): void {
  useCart.setState({ declineGift });
}

export function setDeliveryTime(scheduledAt: string | null): void {
  useCart.setState({ scheduledAt });
}

/** From money to points, or back. */
export function switchPayment(item: CartItem, qty = item.qty): void {
  if (storeWithinLimits(withPaymentSwitched(useCart.getState().items, item, qty))) haptics.tick();
}

/** Removes a line, which Cart then offers to put back. */
export function removeFromCart(line: LineIdentity): void {
  const cartBefore = useCart.getState();
  const place = cartBefore.items.findIndex((other) => isSameLine(other, line));
  const item = cartBefore.items[place];
  if (!item) return;
  setCartQuantity(item, 0);
  useCartUndo.setState({ removed: { item, place, cartBefore } });
}

export function putBack({ item, place, cartBefore }: RemovedLine): void {
  const { items } = useCart.getState();
  useCartUndo.setState({ removed: null });
  if (items.length === 0) useCart.setState({ ...cartBefore, items: [item] });
  else if (quantityOf(items, item) === 0) {
    setCartItems([...items.slice(0, place), item, ...items.slice(place)]);
  }
}

export async function askToClearCart(): Promise<void> {
  const agreed = await confirm({
    title: i18n.t('cart:replace.title'),
    confirmLabel: i18n.t('clear'),
    destructive: true,
  });
  if (agreed) clearCart();
}
