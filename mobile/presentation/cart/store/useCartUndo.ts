import type { CartItem } from '@/core/cart/cart-items';
import { createSessionStore } from '@/presentation/shared/store/create-session-store';
import type { CartState } from './useCart';

export interface RemovedLine {
  item: CartItem;
  /** Where it stood among the lines. */
  place: number;
  cartBefore: CartState;
}

interface CartUndo {
  /** The line that was last removed. */
  removed: RemovedLine | null;
  /** The cart as it was before its dinner went to another venue. */
  moved: { cartBefore: CartState; venueName: string } | null;
}

const nothingToUndo: CartUndo = { removed: null, moved: null };

/** What Cart offers to take back, until it is left. */
export const useCartUndo = createSessionStore(nothingToUndo);

export function forgetCartUndo(): void {
  useCartUndo.setState(nothingToUndo);
}
