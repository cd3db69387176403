import { endpoints, type EndpointResult } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export function fetchPromotionFeed(
  query: { cityId: string; amount?: number },
  signal: AbortSignal,
): Promise<EndpointResult<typeof endpoints.promotions>> {
  return send(endpoints.promotions, { query, signal });
}
