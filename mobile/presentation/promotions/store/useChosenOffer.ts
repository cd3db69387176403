import type { PromotionListing } from '@yuzhny-stol/contract';
import { createDeviceStore } from '@/presentation/shared/store/create-device-store';

/** The offer that the customer is aiming for. The server never hears of it, and applies the best. */
export const useChosenOffer = createDeviceStore<{ id: PromotionListing['id'] | null }>(
  { name: 'chosen-offer', version: 1 },
  () => ({ id: null }),
);

export function chooseOffer(id: PromotionListing['id'] | null): void {
  useChosenOffer.setState({ id });
}
