import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ModeratedReview } from '@yuzhny-stol/contract';
import { fetchAllReviews } from '@/core/admin/services/moderation.service';
import { queryKeys } from '@/core/query/query-keys';
import { usePagedQuery } from '@/presentation/shared/hooks/usePagedQuery';

/** Of one venue or of all, the reported ones first. */
export function useModeratedReviews(venueId?: string): UseInfiniteQueryResult<ModeratedReview[]> {
  return usePagedQuery({
    queryKey: queryKeys.venues.moderatedReviews(venueId),
    fetchPage: (cursor, signal) => fetchAllReviews({ venueId, cursor }, signal),
  });
}
