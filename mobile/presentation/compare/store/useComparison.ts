import type { Venue } from '@yuzhny-stol/contract';
import { createDeviceStore } from '@/presentation/shared/store/create-device-store';

export type TickedVenue = Pick<Venue, 'id' | 'name' | 'logoUrl'>;

export interface ComparisonState {
  /** The city in which the ticks were set. */
  cityId: string | null;
  /** In the order of their columns. */
  ticked: TickedVenue[];
}

/** Read it here; change it through `lib/tick-actions`. */
export const useComparison = createDeviceStore<ComparisonState>(
  { name: 'comparison', version: 1 },
  () => ({ cityId: null, ticked: [] }),
);
