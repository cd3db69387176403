import { skipToken, useQuery } from '@tanstack/react-query';
import { MINUTE, promotionPhase, type FeedPromotion } from '@yuzhny-stol/contract';
import { fetchPromotionFeed } from '@/core/promotions/services/promotion-feed.service';
import { queryKeys } from '@/core/query/query-keys';
import { untilRefreshAt } from '@/core/query/refresh-at';
import { persisted } from '@/core/query/saved-queries';
import { useCityId } from '@/presentation/auth/hooks/useMe';
import type { Loadable } from '@/presentation/shared/components/query-state';
import { useLastEnd } from '@/presentation/shared/hooks/useLastEnd';
import { useOnline } from '@/presentation/connection/hooks/useOnline';

export interface PromotionFeed extends Loadable<FeedPromotion[]> {
  /** `updating` while `data` has no savings yet, or those of the previous amount. */
  worth: 'current' | 'updating' | 'offline' | 'failed';
}

/** Drops what has ended since the answer was cached. The clock redraws nothing until one has. */
function useNotEnded(promotions: FeedPromotion[] | undefined): FeedPromotion[] | undefined {
  const lastEnd = useLastEnd(promotions);
  return promotions?.filter((promotion) => promotionPhase(promotion, lastEnd) !== 'ended');
}

/** The city's live promotions. Only their terms are kept on the device, not what an amount saves. */
export function usePromotionFeed(amount: number | null): PromotionFeed {
  const cityId = useCityId();
  const online = useOnline();
  const terms = useQuery({
    ...persisted,
    queryKey: queryKeys.venues.promotionFeed(cityId),
    queryFn: ({ signal }) => fetchPromotionFeed({ cityId }, signal),
    refetchInterval: untilRefreshAt,
  });
  const priced = useQuery({
    queryKey: queryKeys.venues.pricedFeed(cityId, amount),
    queryFn:
      amount === null ? skipToken : ({ signal }) => fetchPromotionFeed({ cityId, amount }, signal),
    refetchInterval: untilRefreshAt,
    placeholderData: (last, query) => (query?.queryKey.includes(cityId) ? last : undefined),
    gcTime: MINUTE,
  });

  const isCurrent = amount === null || (priced.data !== undefined && !priced.isPlaceholderData);
  const showsPriced = amount !== null && (isCurrent || online);
  const data = useNotEnded(((showsPriced && priced.data) || terms.data)?.items);
  return {
    data,
    error: terms.error,
    isFetching: terms.isFetching,
    refetch: () => Promise.all([terms.refetch(), amount !== null && priced.refetch()]),
    worth: isCurrent ? 'current' : !online ? 'offline' : priced.isError ? 'failed' : 'updating',
  };
}
