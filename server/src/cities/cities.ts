import type { City, CityDraft } from '@yuzhny-stol/contract';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { brokenRule, changesTo, onlyRow } from '../database/queries';
import { cities } from '../database/tables/cities';
import { found, Refusal } from '../platform/refusal';

const cityFields = {
  id: cities.id,
  name: cities.name,
  region: cities.region,
  active: cities.active,
};

function refuseNamesake(error: unknown): never {
  if (brokenRule(error) !== 'cities_one_name_per_region') throw error;
  throw new Refusal('already_exists', 'The region already has a city of this name');
}

/** In the order of adding, which for the initial ones is largest first within a region. */
export function listCities(db: Database, which: 'active' | 'all'): Promise<City[]> {
  return db
    .select(cityFields)
    .from(cities)
    .where(which === 'active' ? eq(cities.active, true) : undefined)
    .orderBy(cities.seq);
}

export async function requireActiveCity(db: Database, cityId: string): Promise<void> {
  if (!(await db.$count(cities, and(eq(cities.id, cityId), eq(cities.active, true))))) {
    throw new Refusal('city_unavailable', 'cityId is not a city where the service works');
  }
}

export async function addCity(db: Database, draft: CityDraft): Promise<City> {
  return onlyRow(await db.insert(cities).values(draft).returning(cityFields).catch(refuseNamesake));
}

export async function editCity(
  db: Database,
  id: string,
  changes: Partial<CityDraft>,
): Promise<City> {
  const [city] = await db
    .update(cities)
    .set(changesTo(id, changes))
    .where(eq(cities.id, id))
    .returning(cityFields)
    .catch(refuseNamesake);
  return found(city, 'city');
}
