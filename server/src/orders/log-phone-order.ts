import { toIso, type Order } from '@yuzhny-stol/contract';
import { and, eq } from 'drizzle-orm';
import { v7 as timeOrderedUuid } from 'uuid';
import type { Context } from '../database/context';
import { orderEvents, orders } from '../database/tables/orders';
import { venues } from '../database/tables/venues';
import { Refusal } from '../platform/refusal';
import { isListed } from '../venues/venue-rows';
import { requireVenue } from '../venues/venues';
import { readOrder } from './history';

/** A stub for the history. We cannot tell what was ordered, so it has no money and no points. */
export async function logPhoneOrder(
  { db, clock }: Context,
  userId: string,
  venueId: string,
): Promise<Order> {
  if (!(await db.$count(venues, and(eq(venues.id, venueId), isListed)))) {
    await requireVenue(db, venueId);
    throw new Refusal('venue_unavailable', 'The venue takes no orders');
  }
  const id = timeOrderedUuid();
  const at = toIso(clock());
  await db.transaction(async (tx) => {
    await tx.insert(orders).values({
      id,
      userId,
      venueId,
      channel: 'phone',
      status: 'logged',
      createdAt: at,
      updatedAt: at,
    });
    await tx.insert(orderEvents).values({ orderId: id, status: 'logged', at });
  });
  return readOrder(db, userId, id);
}
