import {
  endpoints,
  type LinkedOperator,
  type Page,
  type StaffVenue,
  type VenueDraft,
} from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export function fetchAllVenues(
  query: { q: string; cursor?: string },
  signal: AbortSignal,
): Promise<Page<StaffVenue>> {
  return send(endpoints.allVenues, { query, signal });
}

export function fetchAdministeredVenue(id: string, signal: AbortSignal): Promise<StaffVenue> {
  return send(endpoints.administeredVenue, { params: { id }, signal });
}

export function addVenue(
  draft: VenueDraft,
  headers: { 'idempotency-key': string },
): Promise<StaffVenue> {
  return send(endpoints.addVenue, { body: draft, headers });
}

export function editVenue(id: string, draft: VenueDraft): Promise<StaffVenue> {
  return send(endpoints.editVenue, { params: { id }, body: draft });
}

export async function fetchOperators(id: string, signal: AbortSignal): Promise<LinkedOperator[]> {
  return (await send(endpoints.venueOperators, { params: { id }, signal })).items;
}

/** Needs no key: linking a phone twice links it once. */
export function linkOperator(id: string, phone: string): Promise<LinkedOperator> {
  return send(endpoints.linkOperator, { params: { id }, body: { phone }, headers: {} });
}

export function unlinkOperator({ venueId, userId }: LinkedOperator): Promise<unknown> {
  return send(endpoints.unlinkOperator, { params: { id: venueId, userId } });
}
