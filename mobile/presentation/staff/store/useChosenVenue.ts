import { createDeviceStore } from '@/presentation/shared/store/create-device-store';

/** The venue that an operator last edited. */
export const useChosenVenue = createDeviceStore<{ venueId: string | null }>(
  { name: 'chosen-venue', version: 1 },
  () => ({ venueId: null }),
);
