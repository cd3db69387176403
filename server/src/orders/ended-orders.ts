import { DAY, fromMoscowClock, toIso, type IncomingOrder, type Page } from '@yuzhny-stol/contract';
import { desc, sql, type SQL } from 'drizzle-orm';
import { requireOperatorOf } from '../auth/caller';
import type { Database } from '../database/engine';
import { PAGE_SIZE, positionOf, toPage } from '../database/queries';
import { hasEnded, orders } from '../database/tables/orders';
import type { Actor } from '../platform/actor';
import { orderQuery } from './order-query';
import { incomingOrderJson } from './order-rows';

const { placeholder } = sql;

function endedPage(name: string, narrowed: SQL): ReturnType<typeof orderQuery<IncomingOrder>> {
  return orderQuery({
    name,
    item: incomingOrderJson,
    where: sql`${orders.venueId} = ${placeholder('venueId')} and ${hasEnded(orders.status)}
      and ${orders.number} between ${placeholder('lowest')} and ${placeholder('highest')} and ${narrowed}`,
    orderBy: desc(orders.number),
    limit: PAGE_SIZE + 1,
  });
}

// Two statements, since each has an index of its own.
const ofAnyDay = endedPage('ended_orders', sql`true`);
const ofOneDay = endedPage(
  'ended_orders_of_day',
  sql`${orders.updatedAt} >= ${placeholder('from')} and ${orders.updatedAt} < ${placeholder('to')}`,
);

export async function readEndedOrders(
  db: Database,
  operator: Actor,
  venueId: string,
  { number, day, cursor }: { number?: number; day?: string; cursor?: string },
): Promise<Page<IncomingOrder>> {
  requireOperatorOf(operator, venueId);
  const highest = Math.min(number ?? Infinity, positionOf(cursor) - 1);
  const values = { venueId, lowest: number ?? 0, highest };
  const start = day === undefined ? undefined : fromMoscowClock(day);
  const items = await (start === undefined
    ? ofAnyDay(db, values)
    : ofOneDay(db, { from: toIso(start), to: toIso(start + DAY), ...values }));
  return toPage(items.map((item) => ({ cursor: item.number, item })));
}
