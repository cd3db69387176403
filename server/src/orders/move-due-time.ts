import { DAY, isLiveStatus, toIso, type IncomingOrder } from '@yuzhny-stol/contract';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../database/context';
import { isLive, orders, unindexedStatus } from '../database/tables/orders';
import type { Actor } from '../platform/actor';
import { found, Refusal } from '../platform/refusal';
import { readIncomingOrder } from './incoming';
import { operatedBy } from './operated-order';

/** A day past the furthest slot. */
const MOST_DAYS_AHEAD = 3;

/** Sets the time that the customer is told to expect. The same time again changes nothing. */
export async function moveDueTime(
  { db, clock }: Context,
  operator: Actor,
  id: string,
  dueAt: string,
): Promise<IncomingOrder> {
  const now = clock();
  const candidates = await db
    .select({ userId: orders.userId, venueId: orders.venueId })
    .from(orders)
    .where(and(eq(orders.id, id), eq(orders.channel, 'online')));
  found(candidates.find(operatedBy(operator)), 'order');

  if (dueAt < toIso(now) || dueAt > toIso(now + MOST_DAYS_AHEAD * DAY)) {
    throw new Refusal('invalid_input', `dueAt must be within the next ${MOST_DAYS_AHEAD} days`, {
      problems: [{ field: 'dueAt', rule: 'invalid' }],
    });
  }
  await db
    .update(orders)
    .set({ dueAt, dueMovedAt: toIso(now), updatedAt: toIso(now) })
    .where(and(eq(orders.id, id), isLive(unindexedStatus), ne(orders.dueAt, dueAt)));

  const order = await readIncomingOrder(db, id);
  const { status } = order;
  if (isLiveStatus(status)) return order;
  throw new Refusal('illegal_move', `The order is ${status}`, { status });
}
