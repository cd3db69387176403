import {
  MINUTE,
  NO_RESPONSE_REASON,
  toIso,
  type EndpointResult,
  type endpoints,
  type IncomingOrder,
} from '@yuzhny-stol/contract';
import { eq, sql } from 'drizzle-orm';
import type { Actor } from '../platform/actor';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { onlyRow } from '../database/queries';
import { isLive, orders } from '../database/tables/orders';
import { orderQuery } from './order-query';
import { incomingOrderJson } from './order-rows';
import { progressJson } from './progress';

const WITHDRAWAL_NEWS_LIFE = 15 * MINUTE;

const ofVenues = sql`${orders.venueId} = any(${sql.placeholder('venueIds')})`;

const liveOrders = orderQuery({
  name: 'incoming',
  item: incomingOrderJson,
  where: sql`${ofVenues} and ${isLive(orders.status)}`,
});

const withdrawnOrders = orderQuery({
  name: 'withdrawn',
  item: progressJson,
  where: sql`${ofVenues} and ${orders.status} in ('cancelled', 'rejected')
    and ${orders.updatedAt} > ${sql.placeholder('since')}
    and (${orders.status} = 'cancelled' or ${orders.rejectReason} = ${NO_RESPONSE_REASON})`,
});

export async function readIncomingOrders(
  { db, clock }: Context,
  actor: Actor,
): Promise<EndpointResult<typeof endpoints.incomingOrders>> {
  const venueIds = actor.operatedVenueIds;
  const [items, withdrawn] = await Promise.all([
    liveOrders(db, { venueIds }),
    withdrawnOrders(db, { venueIds, since: toIso(clock() - WITHDRAWAL_NEWS_LIFE) }),
  ]);
  return { items, withdrawn };
}

const oneIncomingOrder = orderQuery({
  name: 'incoming_order',
  item: incomingOrderJson,
  where: eq(orders.id, sql.placeholder('id')),
});

export async function readIncomingOrder(db: Database, id: string): Promise<IncomingOrder> {
  return onlyRow(await oneIncomingOrder(db, { id }));
}
