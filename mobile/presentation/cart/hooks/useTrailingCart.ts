import { useEffect, useState } from 'react';
import { afterPaint } from '@/presentation/theme/lib/after-paint';
import { useCart, type CartState } from '../store/useCart';

/** The cart a frame after each change, so that the tapped control paints before the totals do. */
export function useTrailingCart(): CartState {
  const [cart, setCart] = useState(() => useCart.getState());
  useEffect(() => {
    const follow = (): void => setCart(useCart.getState());
    follow();
    return useCart.subscribe(() => afterPaint(follow));
  }, []);
  return cart;
}
