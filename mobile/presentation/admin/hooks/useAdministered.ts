import {
  skipToken,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { limits, type City, type LinkedOperator, type StaffVenue } from '@yuzhny-stol/contract';
import { fetchAllCities } from '@/core/admin/services/cities.service';
import {
  fetchAdministeredVenue,
  fetchAllVenues,
  fetchOperators,
} from '@/core/admin/services/venues.service';
import { queryKeys } from '@/core/query/query-keys';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';
import { usePagedQuery } from '@/presentation/shared/hooks/usePagedQuery';

/** Inactive ones too. */
export function useAllVenues(search: string): UseInfiniteQueryResult<StaffVenue[]> {
  const q = search.trim().slice(0, limits.name);
  return usePagedQuery({
    queryKey: queryKeys.venues.administered(q),
    fetchPage: (cursor, signal) => fetchAllVenues({ q, cursor }, signal),
  });
}

/** Never from an earlier visit, since a form starts from it and stores all that it shows. */
export function useAdministeredVenue(id: string | undefined): UseQueryResult<StaffVenue> {
  return useQuery({
    queryKey: queryKeys.venues.administeredOne(id),
    queryFn: id ? ({ signal }) => fetchAdministeredVenue(id, signal) : skipToken,
    gcTime: 0,
  });
}

/** Retired ones too. */
export function useAllCities(): UseQueryResult<City[]> {
  return useLiveQuery({
    queryKey: queryKeys.cities.administered,
    queryFn: ({ signal }) => fetchAllCities(signal),
  });
}

export function useOperators(venueId: string): UseQueryResult<LinkedOperator[]> {
  return useLiveQuery({
    queryKey: queryKeys.venues.operators(venueId),
    queryFn: ({ signal }) => fetchOperators(venueId, signal),
  });
}
