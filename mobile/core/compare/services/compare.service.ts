import {
  endpoints,
  type DinnerRequest,
  type Dinners,
  type EndpointResult,
} from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export type Comparison = EndpointResult<typeof endpoints.compare>;

export function fetchComparison(
  query: { venueIds: string[]; amount?: number },
  signal: AbortSignal,
): Promise<Comparison> {
  return send(endpoints.compare, { query, signal });
}

export function fetchDinners(body: DinnerRequest, signal: AbortSignal): Promise<Dinners> {
  return send(endpoints.compareDinner, { body, signal });
}
