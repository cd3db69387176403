import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { City } from '@yuzhny-stol/contract';
import { fetchCities } from '@/core/cities/services/cities.service';
import { queryKeys } from '@/core/query/query-keys';
import { persisted } from '@/core/query/saved-queries';

export const citiesQuery = queryOptions({
  ...persisted,
  queryKey: queryKeys.cities.active,
  queryFn: ({ signal }) => fetchCities(signal),
});

/** The active cities. `useIsCityRetired` keeps them up to date. */
export function useCities(): UseQueryResult<City[]> {
  return useQuery(citiesQuery);
}
