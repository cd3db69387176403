import type { Address, PayMethod } from '@yuzhny-stol/contract';
import { createDeviceStore } from '@/presentation/shared/store/create-device-store';

interface CheckoutDraft {
  /** Null until the customer types or picks one. It is of no use in another city. */
  address: (Address & { cityId: string }) | null;
  payMethod: PayMethod;
  changeFrom: number | null;
}

/** What was typed in Checkout, kept over going back, a refusal and a restart. */
export const useCheckoutDraft = createDeviceStore<CheckoutDraft>(
  { name: 'checkout-draft', version: 1 },
  () => ({ address: null, payMethod: 'cash', changeFrom: null }),
);
