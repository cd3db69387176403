import { useQuery } from '@tanstack/react-query';
import { MINUTE, type FeedPromotion } from '@yuzhny-stol/contract';
import { fetchPromotionFeed } from '@/core/promotions/services/promotion-feed.service';
import { queryKeys } from '@/core/query/query-keys';
import { persisted } from '@/core/query/saved-queries';
import { useCityId } from '@/presentation/auth/hooks/useMe';

const RENEW_EVERY = 5 * MINUTE;

/** The terms of all the city's offers, kept on the device for when the server cannot be asked. */
export function useSavedFeed(): FeedPromotion[] | undefined {
  const cityId = useCityId();
  return useQuery({
    ...persisted,
    queryKey: queryKeys.venues.promotionFeed(cityId),
    queryFn: ({ signal }) => fetchPromotionFeed({ cityId }, signal),
    staleTime: RENEW_EVERY,
    refetchInterval: RENEW_EVERY,
  }).data?.items;
}
