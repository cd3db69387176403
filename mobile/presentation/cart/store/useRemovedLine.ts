import type { CartItem } from '@/core/cart/cart-items';
import { createSessionStore } from '@/presentation/shared/store/create-session-store';
import type { CartState } from './useCart';

export interface RemovedLine {
  item: CartItem;
  /** Where it stood among the lines. */
  place: number;
  cartBefore: CartState;
}

/** The line that was last removed, for as long as Cart offers to put it back. */
export const useRemovedLine = createSessionStore<{ removed: RemovedLine | null }>({
  removed: null,
});

export function forgetRemovedLine(): void {
  useRemovedLine.setState({ removed: null });
}
