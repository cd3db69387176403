import type { Dinner, DinnerMatch } from '@yuzhny-stol/contract';
import type { Course } from '@/core/compare/dinner';
import { dinnerColumn } from '@/core/compare/priced-column';
import type { VenueColumn } from '@/core/compare/venue-columns';
import type { Totals } from '../components/totals-table';
import { orderFromTable } from '../lib/order-dinner';
import { useComparison } from '../store/useComparison';
import { useDinners } from './useDinners';

export interface DinnerRow {
  course: Course;
  /** One for each column: null where it lacks the dish, undefined until the server has said. */
  matches: (DinnerMatch | null | undefined)[];
}

export interface TableDinner {
  rows: DinnerRow[];
  /** In the order of the columns. Undefined until every column has one. */
  dinners: Dinner[] | undefined;
  totals: Totals;
  order: (dinner: Dinner) => void;
}

/** The saved dinner at the ticked venues. Nothing is asked while another tab shows. */
export function useTableDinner(venues: readonly VenueColumn[], shown: boolean): TableDinner {
  const courses = useComparison(({ dinner }) => dinner);
  const venueIds = venues.map(({ id }) => id);
  const { data, isPlaceholderData, error, refetch } = useDinners(
    shown && venues.length > 0 ? courses : [],
    { venueIds },
  );
  const served = venueIds.map((id) => data?.items.find(({ venue }) => venue.id === id));
  const dinners = served.every((dinner) => dinner !== undefined) ? served : undefined;
  return {
    rows: courses.map((course) => {
      const place = data?.courses.findIndex(({ id }) => id === course.id) ?? -1;
      return { course, matches: served.map((dinner) => dinner?.matches[place]) };
    }),
    dinners,
    order: (dinner) => void orderFromTable(dinner, courses),
    totals: {
      columns: dinners?.map(dinnerColumn),
      updating: isPlaceholderData,
      error,
      retry: () => void refetch(),
    },
  };
}
