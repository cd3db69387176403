import { matchesSearch, type Page, type StaffVenue } from '@yuzhny-stol/contract';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { offsetOf, pageAt } from '../database/offset-pages';
import { alphabetically } from '../database/queries';
import { cities } from '../database/tables/cities';
import { venues } from '../database/tables/venues';
import type { Actor } from '../platform/actor';
import { oncePer } from '../platform/once-per';
import { found } from '../platform/refusal';
import { toStaffVenue, venueRowJson } from './venue-rows';

const VENUES_PER_PAGE = 100;

const byName = [alphabetically(venues.name), venues.id];

const venuesWithIds = oncePer((db: Database) =>
  db
    .select({ row: venueRowJson })
    .from(venues)
    .where(sql`${venues.id} = any(${sql.placeholder('ids')})`)
    .orderBy(...byName)
    .prepare('staff_venues'),
);

async function readVenues(db: Database, ids: readonly string[]): Promise<StaffVenue[]> {
  const rows = await venuesWithIds(db).execute({ ids });
  return rows.map(({ row }) => toStaffVenue(row));
}

export async function readStaffVenue(db: Database, id: string): Promise<StaffVenue> {
  const [venue] = await readVenues(db, [id]);
  return found(venue, 'venue');
}

export function listOperatedVenues(db: Database, actor: Actor): Promise<StaffVenue[]> {
  return readVenues(db, actor.operatedVenueIds);
}

/** Names are matched here and not in SQL, so that this search forgives what the app's others do. */
async function namedLike(db: Database, search: string): Promise<SQL> {
  const named = await db
    .select({ id: venues.id, name: venues.name, city: cities.name })
    .from(venues)
    .innerJoin(cities, eq(cities.id, venues.cityId));
  const matching = named.filter(({ name, city }) => matchesSearch(`${name} ${city}`, search));
  return inArray(
    venues.id,
    matching.map(({ id }) => id),
  );
}

export async function listAllVenues(
  db: Database,
  { cityId, q, cursor }: { cityId?: string; q?: string; cursor?: string },
): Promise<Page<StaffVenue>> {
  const offset = offsetOf(cursor);
  const rows = await db
    .select({ id: venues.id })
    .from(venues)
    .where(
      and(cityId ? eq(venues.cityId, cityId) : undefined, q ? await namedLike(db, q) : undefined),
    )
    .orderBy(...byName)
    .offset(offset)
    .limit(VENUES_PER_PAGE + 1);
  const ids = rows.map(({ id }) => id);
  return pageAt(offset, VENUES_PER_PAGE, await readVenues(db, ids));
}
