import { endpoints } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export async function fetchSlots(venueId: string, signal: AbortSignal): Promise<string[]> {
  return (await send(endpoints.slots, { params: { id: venueId }, signal })).items;
}
