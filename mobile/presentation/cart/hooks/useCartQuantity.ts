import type { Dish, LineIdentity } from '@yuzhny-stol/contract';
import { quantityOf } from '@/core/cart/cart-items';
import { useCart } from '../store/useCart';

/** Only the row whose quantity changed is drawn again. */
export function useCartQuantity(line: LineIdentity): number {
  return useCart(({ items }) => quantityOf(items, line));
}

/** How many of these dishes the cart holds for money, or for points, whatever their options. */
export function useDishesInCart(dishes: readonly Pick<Dish, 'id'>[], forPoints: boolean): number {
  return useCart(({ items }) =>
    items
      .filter(({ paidWithPoints }) => paidWithPoints === forPoints)
      .filter(({ dishId }) => dishes.some(({ id }) => id === dishId))
      .reduce((sum, { qty }) => sum + qty, 0),
  );
}
