import { quantityOf } from '@/core/cart/cart-items';
import { useCart } from '../store/useCart';

/** Only the row whose quantity changed is drawn again. */
export function useCartQuantity(dishId: string, paidWithPoints = false): number {
  return useCart(({ items }) => quantityOf(items, { dishId, paidWithPoints }));
}
