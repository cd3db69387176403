import type { Venue } from '@yuzhny-stol/contract';
import type { Course } from '@/core/compare/dinner';
import { createDeviceStore } from '@/presentation/shared/store/create-device-store';

export type TickedVenue = Pick<Venue, 'id' | 'name' | 'logoUrl'>;

export interface ComparisonState {
  /** The city in which the ticks were set. */
  cityId: string | null;
  /** In the order of their columns. */
  ticked: TickedVenue[];
  /** Names of the venues that were unticked because they stopped taking orders. */
  departed: string[];
  differencesOnly: boolean;
  /** The food's worth for "what I would pay". */
  amount: number | null;
  dinner: Course[];
  /** The venues whose dinner is priced, and ordered, without a gift. */
  giftDeclined: Record<string, boolean>;
}

/** Ticks and the dinner are changed through `lib/`. */
export const useComparison = createDeviceStore<ComparisonState>(
  { name: 'comparison', version: 1 },
  () => ({
    cityId: null,
    ticked: [],
    departed: [],
    differencesOnly: false,
    amount: 1500,
    dinner: [],
    giftDeclined: {},
  }),
);
