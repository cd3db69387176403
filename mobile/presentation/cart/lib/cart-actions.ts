import { limits } from '@yuzhny-stol/contract';
import {
  isSameLine,
  quantityOf,
  withItem,
  withPaymentSwitched,
  withQuantity,
  type CartItem,
  type LineKey,
} from '@/core/cart/cart-items';
import { i18n } from '@/core/i18n/i18n';
import { haptics } from '@/helpers/haptics';
import { confirm } from '@/presentation/theme/components/confirm-dialog';
import { showToast } from '@/presentation/theme/components/toast';
import { emptyCart, useCart, type CartVenue } from '../store/useCart';

export function clearCart(): void {
  useCart.setState(emptyCart);
}

/** Puts these in place of all that the cart holds, asking first if it holds anything. */
export async function replaceCart({ id, name }: CartVenue, items: CartItem[]): Promise<boolean> {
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
  useCart.setState({ ...emptyCart, venue: { id, name }, items });
  return true;
}

function storeWithinLimits(items: ReturnType<typeof withItem>): boolean {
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
  if (cart.venue?.id !== venue.id) return replaceCart(venue, [item]);
  return storeWithinLimits(withItem(cart.items, item));
}

export function setCartQuantity(line: LineKey, qty: number): void {
  const items = withQuantity(useCart.getState().items, line, qty);
  useCart.setState(items.length > 0 ? { items } : emptyCart);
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

/** Removes a line, and offers to put it back where it was. */
export function removeFromCart(item: CartItem): void {
  const before = useCart.getState();
  const { venue } = before;
  const place = before.items.findIndex((other) => isSameLine(other, item));
  if (!venue || place < 0) return;

  const putBack = (): void => {
    const { venue: held, items } = useCart.getState();
    if (!held) useCart.setState({ ...before, items: [item] });
    else if (held.id !== venue.id || quantityOf(items, item) > 0) void addToCart(venue, item);
    else useCart.setState({ items: [...items.slice(0, place), item, ...items.slice(place)] });
  };

  setCartQuantity(item, 0);
  showToast(i18n.t('cart:removed', { name: item.name }), {
    action: { label: i18n.t('cart:undo'), onPress: putBack },
    low: true,
  });
}

export async function askToClearCart(): Promise<void> {
  const agreed = await confirm({
    title: i18n.t('cart:replace.title'),
    confirmLabel: i18n.t('clear'),
    destructive: true,
  });
  if (agreed) clearCart();
}
