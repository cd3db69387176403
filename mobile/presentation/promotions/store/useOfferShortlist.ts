import { createDeviceStore } from '@/presentation/shared/store/create-device-store';

interface OfferShortlist {
  /** The order that the customer has in mind, for the feed and the comparison alike. */
  amount: number | null;
  /** In the order of their columns. */
  tickedIds: string[];
}

/** Read it here; change it through `lib/offer-actions`. */
export const useOfferShortlist = createDeviceStore<OfferShortlist>(
  { name: 'offer-shortlist', version: 1 },
  () => ({ amount: 1000, tickedIds: [] }),
);
