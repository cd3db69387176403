import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Review } from '@yuzhny-stol/contract';
import { queryKeys } from '@/core/query/query-keys';
import { fetchVenueReviews } from '@/core/reviews/services/reviews.service';
import { usePagedQuery } from '@/presentation/shared/hooks/usePagedQuery';

export function useVenueReviews(venueId: string): UseInfiniteQueryResult<Review[]> {
  return usePagedQuery({
    queryKey: queryKeys.venues.reviews(venueId),
    fetchPage: (cursor, signal) => fetchVenueReviews(venueId, cursor, signal),
  });
}
