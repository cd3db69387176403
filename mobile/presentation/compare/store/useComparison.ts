import type { Venue } from '@yuzhny-stol/contract';
import type { Course } from '@/core/compare/dinner';
import { upgradeDinner, type FirstReleaseCourse } from '@/core/compare/first-release-dinner';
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
}

interface FirstReleaseState extends Omit<ComparisonState, 'dinner'> {
  dinner: FirstReleaseCourse[];
  /** Every dinner now declines a gift that would raise its total, and the cart offers it again. */
  giftDeclined: unknown;
}

function migrate({ dinner, giftDeclined, ...unchanged }: FirstReleaseState): ComparisonState {
  return { ...unchanged, dinner: upgradeDinner(dinner) };
}

/** Ticks and the dinner are changed through `lib/`. */
export const useComparison = createDeviceStore<ComparisonState>(
  { name: 'comparison', version: 2, migrate },
  () => ({
    cityId: null,
    ticked: [],
    departed: [],
    differencesOnly: false,
    amount: 1500,
    dinner: [],
  }),
);
