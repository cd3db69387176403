import { toIso, type PromotionListing } from '@yuzhny-stol/contract';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { jsonObject } from '../database/json';
import { dishes } from '../database/tables/menus';
import { venues } from '../database/tables/venues';
import { oncePer } from '../platform/once-per';
import { found } from '../platform/refusal';
import { promotionsAhead } from '../promotions/promotion-rows';
import { venueRowJson, type VenueRow } from '../venues/venue-rows';

/** A venue as the database holds it, before the clock has been applied. */
export interface StoredVenue {
  row: VenueRow;
  /** Live and upcoming. */
  promotions: PromotionListing[];
}

/** For a query over `venues` with a `now` placeholder. */
export const storedVenueFields = {
  row: venueRowJson,
  promotions: promotionsAhead(sql.placeholder('now')),
};

export const dishesOnMenu = sql`${dishes.venueId} = ${venues.id} and ${dishes.archivedAt} is null`;

/** Roughly what it weighs in memory, for a cache's budget. */
export function weighVenue({ promotions }: StoredVenue): number {
  return 1800 + 700 * promotions.length;
}

/** A prepared read of one venue, with as much of its menu as the reader needs. */
export function venueReader<Menu>(
  name: string,
  menu: SQL<Menu>,
): (db: Database, venueId: string, now: number) => Promise<{ venue: StoredVenue; menu: Menu }> {
  const query = oncePer((db: Database) =>
    db
      .select({ venue: jsonObject(storedVenueFields), menu })
      .from(venues)
      .where(eq(venues.id, sql.placeholder('venueId')))
      .prepare(name),
  );
  return async (db, venueId, now) => {
    const [result] = await query(db).execute({ venueId, now: toIso(now) });
    return found(result as { venue: StoredVenue; menu: Menu } | undefined, 'venue');
  };
}
