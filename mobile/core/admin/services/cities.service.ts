import { endpoints, type City, type CityDraft } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export async function fetchAllCities(signal: AbortSignal): Promise<City[]> {
  return (await send(endpoints.allCities, { signal })).items;
}

export function addCity(body: CityDraft, headers: { 'idempotency-key': string }): Promise<City> {
  return send(endpoints.addCity, { body, headers });
}

export function editCity(id: string, body: Partial<CityDraft>): Promise<City> {
  return send(endpoints.editCity, { params: { id }, body });
}
