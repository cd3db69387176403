import {
  skipToken,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { EditedPromotion } from '@yuzhny-stol/contract';
import {
  fetchEditedPromotion,
  fetchEditedPromotions,
} from '@/core/promotion-editor/services/promotion-editor.service';
import { queryKeys } from '@/core/query/query-keys';
import { usePagedQuery } from '@/presentation/shared/hooks/usePagedQuery';

/** All of a venue's live and planned promotions, and the ended ones read so far. */
export function useEditedPromotions(venueId: string): UseInfiniteQueryResult<EditedPromotion[]> {
  return usePagedQuery({
    queryKey: queryKeys.venues.editedPromotions(venueId),
    fetchPage: (cursor, signal) => fetchEditedPromotions(venueId, cursor, signal),
  });
}

/** Read anew each time, so that a form never starts from what a colleague has since changed. */
export function useEditedPromotion(id: string | undefined): UseQueryResult<EditedPromotion> {
  return useQuery({
    queryKey: queryKeys.venues.editedPromotion(id),
    queryFn: id ? ({ signal }) => fetchEditedPromotion(id, signal) : skipToken,
    gcTime: 0,
  });
}
