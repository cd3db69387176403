import type { Venue } from '@yuzhny-stol/contract';
import type { CartItem } from '@/core/cart/cart-items';
import { createDeviceStore } from '@/presentation/shared/store/create-device-store';

export type CartVenue = Pick<Venue, 'id' | 'name'>;

export interface CartState {
  /** Null exactly when there are no items. */
  venue: CartVenue | null;
  items: CartItem[];
  declineGift: boolean;
}

export const emptyCart: CartState = { venue: null, items: [], declineGift: false };

/** Read it here; change it through `lib/cart-actions`. */
export const useCart = createDeviceStore<CartState>({ name: 'cart', version: 1 }, () => emptyCart);
