import {
  isLiveStatus,
  movesOpenTo,
  NO_RESPONSE_REASON,
  toIso,
  type Mover,
  type OrderStatus,
} from '@yuzhny-stol/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { onlyRow } from '../database/queries';
import { orders } from '../database/tables/orders';
import { users } from '../database/tables/users';
import { found } from '../platform/refusal';
import { settlePoints } from '../points/ledger';
import { statusRecords } from './status-records';

export interface Move {
  by: Mover;
  to: OrderStatus;
  reason?: string;
}

export interface MoveOutcome {
  made: boolean;
  status: OrderStatus;
}

export const expiry: Move = { by: 'deadline', to: 'rejected', reason: NO_RESPONSE_REASON };

/** What an order forgets of a customer who has deleted their account. */
export const withoutAddress = { address: null, requestHash: null };

/**
 * The only way an order changes status. Call it in a transaction; `mine` narrows it to the orders
 * that the mover may see. Past its deadline an order is rejected, whatever move was asked for.
 */
export async function applyMove(
  tx: Database,
  { id, mine }: { id: string; mine?: SQL },
  asked: Move,
  now: number,
): Promise<MoveOutcome> {
  // Moves take turns on the customer's row, as submits and deletion do, so none can deadlock.
  const [customer] = await tx
    .select({ deletedAt: users.deletedAt })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.userId))
    .where(and(eq(orders.id, id), mine))
    .for('no key update', { of: users });
  const { deletedAt } = found(customer, 'order');
  const order = onlyRow(await tx.select().from(orders).where(eq(orders.id, id)));

  const at = toIso(now);
  const overdue = order.status === 'submitted' && order.respondBy !== null && order.respondBy <= at;
  const move = overdue ? expiry : asked;
  if (!movesOpenTo(move.by, order.status).includes(move.to))
    return { made: false, status: order.status };

  const moved = tx.$with('moved').as(
    tx
      .update(orders)
      .set({
        status: move.to,
        rejectReason: move.reason,
        updatedAt: at,
        ...(deletedAt !== null && !isLiveStatus(move.to) && withoutAddress),
      })
      .where(eq(orders.id, id))
      .returning({
        id: orders.id,
        userId: orders.userId,
        status: orders.status,
        updatedAt: orders.updatedAt,
      }),
  );
  await tx
    .with(moved, ...statusRecords(tx, moved))
    .select({ id: moved.id })
    .from(moved);
  await settlePoints(tx, order, move.to, at);
  return { made: move === asked, status: move.to };
}
