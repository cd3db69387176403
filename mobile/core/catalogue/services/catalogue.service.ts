import { endpoints, type EndpointResult, type VenuePage } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export type Catalogue = EndpointResult<typeof endpoints.venues>;

export function fetchCatalogue(cityId: string, signal: AbortSignal): Promise<Catalogue> {
  return send(endpoints.venues, { query: { cityId }, signal });
}

export function fetchVenuePage(id: string, signal?: AbortSignal): Promise<VenuePage> {
  return send(endpoints.venue, { params: { id }, signal });
}
