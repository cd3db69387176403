import {
  movesOpenTo,
  NO_RESPONSE_REASON,
  toIso,
  type Mover,
  type Order,
  type OrderStatus,
} from '@yuzhny-stol/contract';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { jsonObject } from '../database/json';
import { orders } from '../database/tables/orders';
import { found } from '../platform/refusal';
import { orderQuery } from './order-query';
import { storeMove } from './store-move';

export interface Move {
  by: Mover;
  to: OrderStatus;
  reason?: string;
}

export interface MoveTarget {
  id: string;
  /** Narrows it to the orders that the mover may see. */
  isMine?(order: Pick<Order, 'userId' | 'venueId'>): boolean;
}

export interface MoveOutcome {
  made: boolean;
  status: OrderStatus;
}

export const expiry: Move = { by: 'deadline', to: 'rejected', reason: NO_RESPONSE_REASON };

const { id, userId, venueId, status, respondBy } = orders;
const orderToMove = orderQuery({
  name: 'order_to_move',
  item: jsonObject({ id, userId, venueId, status, respondBy }),
  where: eq(id, sql.placeholder('id')),
});

/** The only way an order changes status. Past its deadline it is rejected, whatever was asked for. */
export async function applyMove(
  db: Database,
  target: MoveTarget,
  asked: Move,
  now: number,
): Promise<MoveOutcome> {
  const candidates = await orderToMove(db, { id: target.id });
  const order = found(candidates.find(target.isMine ?? Boolean), 'order');

  const at = toIso(now);
  const overdue = order.status === 'submitted' && order.respondBy !== null && order.respondBy <= at;
  const move = overdue ? expiry : asked;
  if (!movesOpenTo(move.by, order.status).includes(move.to))
    return { made: false, status: order.status };

  if (await storeMove(db, order, move, at)) return { made: move === asked, status: move.to };
  // Another move came first. Statuses only go forward, so this ends.
  return applyMove(db, target, asked, now);
}
