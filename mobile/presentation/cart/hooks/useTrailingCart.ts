import { startTransition, useEffect, useState } from 'react';
import { useCart, type CartState } from '../store/useCart';

/**
 * The cart a moment after each change, so that the tapped control paints before the totals are
 * redrawn and asked for. Unlike a deferred value, it costs the tap no render at all.
 */
export function useTrailingCart(): CartState {
  const [cart, setCart] = useState(() => useCart.getState());
  useEffect(() => {
    const follow = (): void => startTransition(() => setCart(useCart.getState()));
    follow();
    return useCart.subscribe(follow);
  }, []);
  return cart;
}
