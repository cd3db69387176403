import { endpoints, type LinkedOperator, type Venue, type VenueDraft } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export async function fetchAllVenues(signal: AbortSignal): Promise<Venue[]> {
  return (await send(endpoints.allVenues, { query: {}, signal })).items;
}

export function addVenue(draft: VenueDraft): Promise<Venue> {
  return send(endpoints.addVenue, { body: draft });
}

export function editVenue(id: string, changes: Partial<VenueDraft>): Promise<Venue> {
  return send(endpoints.editVenue, { params: { id }, body: changes });
}

export async function fetchOperators(id: string, signal: AbortSignal): Promise<LinkedOperator[]> {
  return (await send(endpoints.venueOperators, { params: { id }, signal })).items;
}

export function linkOperator(id: string, phone: string): Promise<LinkedOperator> {
  return send(endpoints.linkOperator, { params: { id }, body: { phone } });
}

export function unlinkOperator({ venueId, userId }: LinkedOperator): Promise<unknown> {
  return send(endpoints.unlinkOperator, { params: { id: venueId, userId } });
}
