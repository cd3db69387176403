import { endpoints, type City } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export async function fetchCities(signal: AbortSignal): Promise<City[]> {
  return (await send(endpoints.cities, { signal })).items;
}
