import { skipToken } from '@tanstack/react-query';
import { countByType, type FeedPromotion, type PromotionType } from '@yuzhny-stol/contract';
import { arrangeOffers, type FeedRequest } from '@/core/promotions/feed-offers';
import { fetchPromotionFeed } from '@/core/promotions/services/promotion-feed.service';
import { queryKeys } from '@/core/query/query-keys';
import { useCityId } from '@/presentation/auth/hooks/useMe';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import type { Loadable } from '@/presentation/shared/components/query-state';
import { useHasEnded } from '@/presentation/shared/hooks/useHasEnded';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';
import { useSavedFeed } from './useSavedFeed';

export interface PromotionFeed extends Loadable<FeedPromotion[]> {
  /** Of the whole city. */
  counts: Record<PromotionType, number>;
  /** False while `data` is made from an earlier answer, or from the saved copy. */
  isAnswer: boolean;
  /** The request's limit left some out. */
  hasMore: boolean;
  /** `updating` while `data` has no savings yet, or those of the previous amount. */
  worth: 'current' | 'updating' | 'offline' | 'failed';
}

/** One answer of the server. Until it comes, the last answer or the saved copy stands in. */
export function usePromotionFeed(request: FeedRequest): PromotionFeed {
  const cityId = useCityId();
  const online = useOnline();
  const saved = useSavedFeed();
  const { data, isPlaceholderData, error, isFetching, refetch } = useLiveQuery({
    queryKey: queryKeys.venues.promotionFeedPart(cityId, request),
    queryFn:
      request.ids?.length === 0
        ? skipToken
        : async ({ signal }) => ({
            request,
            ...(await fetchPromotionFeed({ cityId, ...request }, signal)),
          }),
    placeholderData: (last, query) => (query?.queryKey.includes(cityId) ? last : undefined),
    // Going back to a filter would otherwise bring back offers that have since been ended.
    gcTime: 0,
  });

  const isAnswer = data !== undefined && !isPlaceholderData;
  const canStandIn = (items: FeedPromotion[]): boolean =>
    online && arrangeOffers(items, request).length >= (request.ids?.length ?? 1);
  const answer = data && (isAnswer || canStandIn(data.items)) ? data : undefined;
  const source = answer?.items ?? saved;
  const hasEnded = useHasEnded(source);
  const running = source?.filter((offer) => !hasEnded(offer));
  const isPriced = request.amount === undefined || answer?.request.amount === request.amount;

  return {
    data: running && arrangeOffers(running, request),
    counts: answer?.counts ?? countByType(running ?? []),
    isAnswer,
    hasMore: answer !== undefined && answer.items.length === answer.request.limit,
    worth: isPriced ? 'current' : !online ? 'offline' : error ? 'failed' : 'updating',
    error,
    isFetching,
    refetch,
  };
}
