import type { Venue } from '@yuzhny-stol/contract';
import type { RememberedCart } from '@/core/cart/cart-changes';
import { upgradeCart } from '@/core/cart/first-release-cart';
import { createDeviceStore } from '@/presentation/shared/store/create-device-store';

export type CartVenue = Pick<Venue, 'id' | 'name'>;

export interface CartState extends RememberedCart {
  /** Null exactly when there are no items. */
  venue: CartVenue | null;
  /** Null for as soon as possible. Only the customer ever changes it. */
  scheduledAt: string | null;
}

export const emptyCart: CartState = {
  venue: null,
  items: [],
  declineGift: false,
  scheduledAt: null,
  seen: null,
};

/** Read it here; change it through `lib/cart-actions`. */
export const useCart = createDeviceStore<CartState>(
  { name: 'cart', version: 2, migrate: upgradeCart },
  () => emptyCart,
);
