import { limits } from '@yuzhny-stol/contract';
import { withItem, withQuantity, type CartItem, type LineKey } from '@/core/cart/cart-items';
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

/** False when the customer kept another venue's cart, or a limit was reached. */
export async function addToCart(venue: CartVenue, item: CartItem): Promise<boolean> {
  const cart = useCart.getState();
  if (cart.venue?.id !== venue.id) return replaceCart(venue, [item]);
  const items = withItem(cart.items, item);
  if (typeof items === 'string') {
    haptics.refusal();
    showToast(i18n.t(`cart:limit.${items}`, { limit: limits[items] }));
    return false;
  }
  useCart.setState({ items });
  return true;
}

export function setCartQuantity(line: LineKey, qty: number): void {
  const items = withQuantity(useCart.getState().items, line, qty);
  useCart.setState(items.length > 0 ? { items } : emptyCart);
}

export function setGiftDeclined(declineGift: boolean): void {
  useCart.setState({ declineGift });
}
