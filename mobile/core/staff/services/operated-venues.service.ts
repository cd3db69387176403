import { endpoints, type ScheduleChange, type StaffVenue } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export async function fetchOperatedVenues(signal: AbortSignal): Promise<StaffVenue[]> {
  return (await send(endpoints.operatedVenues, { signal })).items;
}

export function changeSchedule(id: string, change: ScheduleChange): Promise<StaffVenue> {
  return send(endpoints.changeSchedule, { params: { id }, body: change });
}
