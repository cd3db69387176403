import { endpoints, type EndpointResult } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';
import type { FeedRequest } from '../feed-offers';

export function fetchPromotionFeed(
  query: FeedRequest & { cityId: string },
  signal: AbortSignal,
): Promise<EndpointResult<typeof endpoints.promotions>> {
  return send(endpoints.promotions, { query, signal });
}
