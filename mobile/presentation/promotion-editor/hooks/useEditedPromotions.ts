import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PromotionListing } from '@yuzhny-stol/contract';
import { fetchEditedPromotions } from '@/core/promotion-editor/services/promotion-editor.service';
import { queryKeys } from '@/core/query/query-keys';

/** All of a venue's promotions, whether upcoming, live or ended. */
export function useEditedPromotions(venueId: string): UseQueryResult<PromotionListing[]> {
  return useQuery({
    queryKey: queryKeys.venues.editedPromotions(venueId),
    queryFn: ({ signal }) => fetchEditedPromotions(venueId, signal),
  });
}
