import type { Venue, VenueDraft } from '@yuzhny-stol/contract';
import { eq, inArray, type SQL } from 'drizzle-orm';
import type { Actor } from '../platform/actor';
import type { Database } from '../database/engine';
import { alphabetically, brokenRule, changesTo, onlyRow } from '../database/queries';
import { venues } from '../database/tables/venues';
import { found, Refusal } from '../platform/refusal';
import { toVenue, venueRowJson } from './venue-rows';

function refuseUnknownCity(error: unknown): never {
  if (brokenRule(error) !== 'venues_city_id_cities_id_fk') throw error;
  throw new Refusal('city_unavailable', 'cityId is not a known city');
}

async function listVenues(db: Database, which: SQL | undefined): Promise<Venue[]> {
  const rows = await db
    .select({ venue: venueRowJson })
    .from(venues)
    .where(which)
    .orderBy(alphabetically(venues.name));
  return rows.map(({ venue }) => toVenue(venue));
}

export function listAllVenues(db: Database, cityId?: string): Promise<Venue[]> {
  return listVenues(db, cityId ? eq(venues.cityId, cityId) : undefined);
}

export function listOperatedVenues(db: Database, actor: Actor): Promise<Venue[]> {
  return listVenues(db, inArray(venues.id, actor.operatedVenueIds));
}

export async function requireVenue(db: Database, id: string): Promise<void> {
  const [venue] = await db.select({ id: venues.id }).from(venues).where(eq(venues.id, id));
  found(venue, 'venue');
}

export async function addVenue(db: Database, draft: VenueDraft): Promise<Venue> {
  const rows = await db
    .insert(venues)
    .values(draft)
    .returning({ venue: venueRowJson })
    .catch(refuseUnknownCity);
  return toVenue(onlyRow(rows).venue);
}

export async function editVenue(
  db: Database,
  id: string,
  changes: Partial<VenueDraft>,
): Promise<Venue> {
  const [row] = await db
    .update(venues)
    .set(changesTo(id, changes))
    .where(eq(venues.id, id))
    .returning({ venue: venueRowJson })
    .catch(refuseUnknownCity);
  return toVenue(found(row, 'venue').venue);
}
