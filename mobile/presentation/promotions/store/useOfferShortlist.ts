import type { OfferSort, PromotionType } from '@yuzhny-stol/contract';
import { createDeviceStore } from '@/presentation/shared/store/create-device-store';

interface OfferShortlist {
  /** The order that the customer has in mind, for the feed and the comparison alike. */
  amount: number | null;
  type: PromotionType | null;
  sort: OfferSort;
  /** In the order of their columns. */
  tickedIds: string[];
}

/** Read it here; change it through `lib/offer-actions`. */
export const useOfferShortlist = createDeviceStore<OfferShortlist>(
  { name: 'offer-shortlist', version: 1 },
  () => ({ amount: 1000, type: null, sort: 'saving', tickedIds: [] }),
);
