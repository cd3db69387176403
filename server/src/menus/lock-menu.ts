import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../database/engine';
import type { dishes, menuCategories, optionGroups } from '../database/tables/menus';
import { venues } from '../database/tables/venues';
import type { Actor } from '../platform/actor';
import { found } from '../platform/refusal';

/**
 * Makes the writers of one menu take turns, until the transaction ends. A write that checks one
 * part of the menu against another takes it first. Orders and reads do not wait for it.
 */
export async function lockMenu(tx: Database, venueId: string): Promise<void> {
  await tx
    .select({ id: venues.id })
    .from(venues)
    .where(eq(venues.id, venueId))
    .for('no key update');
}

/** Locks the menu that holds one of the actor's records, and returns its venue's id. */
export async function lockMenuOf(
  tx: Database,
  actor: Actor,
  table: typeof dishes | typeof menuCategories | typeof optionGroups,
  { id, what }: { id: string; what: string },
): Promise<string> {
  const [record] = await tx
    .select({ venueId: table.venueId })
    .from(table)
    .where(and(eq(table.id, id), inArray(table.venueId, actor.operatedVenueIds)));
  const { venueId } = found(record, what);
  await lockMenu(tx, venueId);
  return venueId;
}
