import { endpoints, type Venue } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export async function fetchOperatedVenues(signal: AbortSignal): Promise<Venue[]> {
  return (await send(endpoints.operatedVenues, { signal })).items;
}
