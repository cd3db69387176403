import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import type { City, LinkedOperator, ModeratedReview, Venue } from '@yuzhny-stol/contract';
import { fetchAllCities } from '@/core/admin/services/cities.service';
import { fetchAllReviews } from '@/core/admin/services/moderation.service';
import { fetchAllVenues, fetchOperators } from '@/core/admin/services/venues.service';
import { queryKeys } from '@/core/query/query-keys';
import { usePagedQuery } from '@/presentation/shared/hooks/usePagedQuery';

/** Inactive ones too. */
export function useAllVenues(): UseQueryResult<Venue[]> {
  return useQuery({
    queryKey: queryKeys.venues.administered(),
    queryFn: ({ signal }) => fetchAllVenues(signal),
  });
}

/** Retired ones too. */
export function useAllCities(): UseQueryResult<City[]> {
  return useQuery({
    queryKey: queryKeys.cities.administered,
    queryFn: ({ signal }) => fetchAllCities(signal),
  });
}

export function useOperators(venueId: string): UseQueryResult<LinkedOperator[]> {
  return useQuery({
    queryKey: queryKeys.venues.operators(venueId),
    queryFn: ({ signal }) => fetchOperators(venueId, signal),
  });
}

export function useAllReviews(): UseInfiniteQueryResult<ModeratedReview[]> {
  return usePagedQuery({
    queryKey: queryKeys.venues.moderatedReviews(),
    fetchPage: fetchAllReviews,
  });
}
