import { endpoints, type City, type CityDraft } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export async function fetchAllCities(signal: AbortSignal): Promise<City[]> {
  return (await send(endpoints.allCities, { signal })).items;
}

export function addCity(draft: CityDraft): Promise<City> {
  return send(endpoints.addCity, { body: draft });
}

export function setCityActive(id: string, active: boolean): Promise<City> {
  return send(endpoints.editCity, { params: { id }, body: { active } });
}
