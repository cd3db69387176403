import { DAY, toIso, type OrderProgress } from '@yuzhny-stol/contract';
import { desc, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../database/context';
import { jsonObject } from '../database/json';
import { isLive, orders } from '../database/tables/orders';
import { venues } from '../database/tables/venues';
import { orderQuery } from './order-query';

const MOST_FOLLOWED = 100;

/** For a query that joins `orders` to `venues`. */
export const progressJson: SQL<OrderProgress> = jsonObject({
  id: orders.id,
  number: orders.number,
  status: orders.status,
  rejectReason: orders.rejectReason,
  pointsSpent: orders.pointsSpent,
  pointsEarned: orders.pointsEarned,
  dueAt: orders.dueAt,
  dueMovedAt: orders.dueMovedAt,
  updatedAt: orders.updatedAt,
  venueName: venues.name,
});

const followedOrders = orderQuery({
  name: 'progress',
  item: progressJson,
  where: sql`${orders.userId} = ${sql.placeholder('userId')} and ${orders.channel} = 'online'
    and (${isLive(orders.status)} or ${orders.updatedAt} > ${sql.placeholder('since')})`,
  orderBy: desc(orders.number),
  limit: MOST_FOLLOWED,
});

/** A customer's live orders, and those that ended within a day. */
export function readProgress({ db, clock }: Context, userId: string): Promise<OrderProgress[]> {
  return followedOrders(db, { userId, since: toIso(clock() - DAY) });
}
