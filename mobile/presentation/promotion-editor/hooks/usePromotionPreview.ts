import { keepPreviousData, skipToken, type UseQueryResult } from '@tanstack/react-query';
import type { PromotionPreview } from '@yuzhny-stol/contract';
import { useEffect, useState } from 'react';
import {
  fetchPromotionPreview,
  type PreviewRequest,
} from '@/core/promotion-editor/services/promotion-editor.service';
import { queryKeys } from '@/core/query/query-keys';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';

const TYPING_PAUSE_MS = 300;

/** Asks once typing pauses, and keeps the last answer meanwhile. */
export function usePromotionPreview(
  request: PreviewRequest | null,
): UseQueryResult<PromotionPreview> {
  const [settled, setSettled] = useState(request);
  useEffect(() => {
    const pause = setTimeout(() => setSettled(request), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [request]);

  return useLiveQuery({
    queryKey: queryKeys.venues.promotionPreview(settled),
    queryFn: settled ? ({ signal }) => fetchPromotionPreview(settled, signal) : skipToken,
    placeholderData: settled ? keepPreviousData : undefined,
    gcTime: 0,
  });
}
