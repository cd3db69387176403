import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { City } from '@yuzhny-stol/contract';
import { fetchCities } from '@/core/cities/services/cities.service';
import { queryKeys } from '@/core/query/query-keys';
import { persisted } from '@/core/query/saved-queries';

/** The active cities. */
export function useCities(): UseQueryResult<City[]> {
  return useQuery({
    ...persisted,
    queryKey: queryKeys.cities.active,
    queryFn: ({ signal }) => fetchCities(signal),
  });
}
