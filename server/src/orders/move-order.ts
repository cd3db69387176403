import { toIso, type IncomingOrder, type Order, type OrderStatus } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import type { Actor } from '../platform/actor';
import type { Context } from '../database/context';
import { orders } from '../database/tables/orders';
import { invalidInput, Refusal } from '../platform/refusal';
import { applyMove, expiry, type Move, type MoveTarget } from './apply-move';
import { readOrder } from './history';
import { readIncomingOrder } from './incoming';
import { operatedBy } from './operated-order';
import { pauseIfSilent } from './pause-silent-venue';

async function moveOrRefuse({ db, clock }: Context, target: MoveTarget, move: Move): Promise<void> {
  const { made, status } = await applyMove(db, target, move, clock());
  if (!made)
    throw new Refusal('illegal_move', `The order is ${status} and cannot become ${move.to}`, {
      status,
    });
}

export async function cancelOrder(context: Context, userId: string, id: string): Promise<Order> {
  const target: MoveTarget = { id, isMine: (order) => order.userId === userId };
  await moveOrRefuse(context, target, { by: 'customer', to: 'cancelled' });
  return readOrder(context.db, userId, id);
}

export async function moveOrder(
  context: Context,
  operator: Actor,
  id: string,
  { status, reason }: { status: OrderStatus; reason?: string | null },
): Promise<IncomingOrder> {
  const move: Move = { by: 'operator', to: status };
  if (status === 'rejected') {
    if (!reason) throw invalidInput({ field: 'reason', rule: 'required' });
    move.reason = reason;
  }
  await moveOrRefuse(context, { id, isMine: operatedBy(operator) }, move);
  return readIncomingOrder(context.db, id);
}

/** Rejects every order whose deadline has passed. Any number of processes may run it at once. */
export async function rejectOverdueOrders(context: Context): Promise<void> {
  const { db, clock } = context;
  const overdue = await db
    .select({ id: orders.id, venueId: orders.venueId })
    .from(orders)
    .where(sql`${orders.status} = 'submitted' and ${orders.respondBy} <= ${toIso(clock())}`)
    .orderBy(orders.respondBy);
  for (const order of overdue) await applyMove(db, order, expiry, clock());
  for (const venueId of new Set(overdue.map((order) => order.venueId)))
    await pauseIfSilent(context, venueId);
}
