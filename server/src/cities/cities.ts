import { foldForSearch, visibleLine, type City, type CityDraft } from '@yuzhny-stol/contract';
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

const namesakeRefusal = (): Refusal =>
  new Refusal('already_exists', 'The region already has a city of this name');

function refuseNamesake(error: unknown): never {
  throw brokenRule(error) === 'cities_one_name_per_region' ? namesakeRefusal() : error;
}

const nameKey = (name: string): string => foldForSearch(visibleLine(name));

/** The unique index settles a race, but misses a stored name that has odd spaces or marks in it. */
function requireNoNamesake(others: readonly City[], { name, region }: CityDraft): void {
  const key = nameKey(name);
  if (others.some((city) => city.region === region && nameKey(city.name) === key)) {
    throw namesakeRefusal();
  }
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
  requireNoNamesake(await listCities(db, 'all'), draft);
  return onlyRow(await db.insert(cities).values(draft).returning(cityFields).catch(refuseNamesake));
}

export async function editCity(
  db: Database,
  id: string,
  changes: Partial<CityDraft>,
): Promise<City> {
  const all = await listCities(db, 'all');
  const stored = found(
    all.find((city) => city.id === id),
    'city',
  );
  const changed = { ...stored, ...changes };
  if (changed.name !== stored.name || changed.region !== stored.region) {
    requireNoNamesake(
      all.filter((city) => city !== stored),
      changed,
    );
  }
  const [city] = await db
    .update(cities)
    .set(changesTo(id, changes))
    .where(eq(cities.id, id))
    .returning(cityFields)
    .catch(refuseNamesake);
  return found(city, 'city');
}
