import { RESPONSE_WINDOW, responseDeadline, toIso, type Venue } from '@yuzhny-stol/contract';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { orders, unindexedStatus } from '../database/tables/orders';

/** Gives each order whose time to answer has not begun the deadline that the schedule now sets. */
export async function resetWaitingDeadlines(
  db: Database,
  venue: Venue,
  now: number,
): Promise<void> {
  const waiting = await db
    .select({ id: orders.id, scheduledAt: orders.scheduledAt, respondBy: orders.respondBy })
    .from(orders)
    .where(
      and(
        eq(orders.venueId, venue.id),
        eq(orders.status, 'submitted'),
        gt(orders.respondBy, toIso(now + RESPONSE_WINDOW)),
      ),
    );

  const idsByDeadline = new Map<string, string[]>();
  for (const { id, scheduledAt, respondBy } of waiting) {
    const deadline = toIso(responseDeadline(venue, now, scheduledAt));
    if (deadline === respondBy) continue;
    const ids = idsByDeadline.get(deadline) ?? [];
    ids.push(id);
    idsByDeadline.set(deadline, ids);
  }
  for (const [respondBy, ids] of idsByDeadline) {
    await db
      .update(orders)
      .set({ respondBy, updatedAt: toIso(now) })
      .where(and(inArray(orders.id, ids), eq(unindexedStatus, 'submitted')));
  }
}
