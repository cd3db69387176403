import { endpoints, type EndpointInput, type EndpointResult } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export type DishQuery = EndpointInput<typeof endpoints.searchDishes>['query'];
export type FoundDishes = EndpointResult<typeof endpoints.searchDishes>;

export function searchDishes(query: DishQuery, signal: AbortSignal): Promise<FoundDishes> {
  return send(endpoints.searchDishes, { query, signal });
}
