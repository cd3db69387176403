import { createDeviceStore } from '@/presentation/shared/store/create-device-store';

/** Withdrawn orders whose notice the operator has dismissed. */
export const useReadWithdrawals = createDeviceStore<{ ids: string[] }>(
  { name: 'read-withdrawals', version: 1 },
  () => ({ ids: [] }),
);
