import type { ScheduleChange, StaffVenue, VenueDraft } from '@yuzhny-stol/contract';
import { eq } from 'drizzle-orm';
import { requireOperatorOf } from '../auth/caller';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { brokenRule, changesTo, onlyRow } from '../database/queries';
import { venues } from '../database/tables/venues';
import type { Actor } from '../platform/actor';
import { found, Refusal } from '../platform/refusal';
import { resetWaitingDeadlines } from './waiting-deadlines';
import { toStaffVenue, venueRowJson } from './venue-rows';

function refuseUnknownCity(error: unknown): never {
  if (brokenRule(error) !== 'venues_city_id_cities_id_fk') throw error;
  throw new Refusal('city_unavailable', 'cityId is not a known city');
}

export async function requireVenue(db: Database, id: string): Promise<void> {
  const [venue] = await db.select({ id: venues.id }).from(venues).where(eq(venues.id, id));
  found(venue, 'venue');
}

export async function addVenue(db: Database, draft: VenueDraft): Promise<StaffVenue> {
  const rows = await db
    .insert(venues)
    .values(draft)
    .returning({ venue: venueRowJson })
    .catch(refuseUnknownCity);
  return toStaffVenue(onlyRow(rows).venue);
}

/** The only way a venue's schedule changes, so that the deadlines of its pre-orders follow. */
export function editVenue(
  { db, clock }: Context,
  id: string,
  changes: Partial<typeof venues.$inferInsert>,
): Promise<StaffVenue> {
  return db.transaction(async (tx) => {
    const [row] = await tx
      .update(venues)
      .set(changesTo(id, changes))
      .where(eq(venues.id, id))
      .returning({ venue: venueRowJson })
      .catch(refuseUnknownCity);
    const venue = toStaffVenue(found(row, 'venue').venue);
    await resetWaitingDeadlines(tx, venue, clock());
    return venue;
  });
}

export function changeSchedule(
  context: Context,
  operator: Actor,
  id: string,
  change: ScheduleChange,
): Promise<StaffVenue> {
  requireOperatorOf(operator, id);
  const takesOver = change.pausedUntil !== undefined && { pausedAutomatically: false };
  return editVenue(context, id, { ...change, ...takesOver });
}
