import { keepPreviousData, skipToken, type UseQueryResult } from '@tanstack/react-query';
import type { DinnerRequest, Dinners } from '@yuzhny-stol/contract';
import type { Course } from '@/core/compare/dinner';
import { fetchDinners } from '@/core/compare/services/compare.service';
import { queryKeys } from '@/core/query/query-keys';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';

export interface ServedDinners extends Dinners {
  /** The courses that were asked for, one for each of a dinner's `matches`. */
  courses: readonly Course[];
}

/** While a changed dinner is being priced, `data` is the last answer and `isPlaceholderData` is set. */
export function useDinners(
  courses: readonly Course[],
  where: Omit<DinnerRequest, 'lines'>,
): UseQueryResult<ServedDinners> {
  const lines = courses.map(({ id, title, ...line }) => line);
  const asks = courses.length > 0;
  return useLiveQuery<ServedDinners>({
    queryKey: queryKeys.venues.dinner({ courses, ...where }),
    queryFn: asks
      ? async ({ signal }) => ({ ...(await fetchDinners({ lines, ...where }, signal)), courses })
      : skipToken,
    staleTime: 0,
    // Undoing a swap would otherwise bring back that dinner's old totals.
    gcTime: 0,
    placeholderData: asks ? keepPreviousData : undefined,
  });
}
