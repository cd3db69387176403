import {
  flatNumber,
  foldForSearch,
  type Address,
  type Order,
  type OrderVenue,
  type Page,
} from '@yuzhny-stol/contract';
import { desc, eq, max, sql } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { PAGE_SIZE, positionOf, toPage } from '../database/queries';
import { orders } from '../database/tables/orders';
import { venues } from '../database/tables/venues';
import { found } from '../platform/refusal';
import { orderQuery } from './order-query';
import { madeByKey, orderJson, orderVenueFields } from './order-rows';

const { placeholder } = sql;
const ofUser = eq(orders.userId, placeholder('userId'));
const newestFirst = desc(orders.number);

const oneOrder = orderQuery({
  name: 'order',
  item: orderJson,
  where: sql`${ofUser} and ${orders.id} = ${placeholder('id')}`,
});

export async function readOrder(db: Database, userId: string, id: string): Promise<Order> {
  const [order] = await oneOrder(db, { userId, id });
  return found(order, 'order');
}

const keyedOrder = orderQuery({
  name: 'order_by_key',
  item: orderJson,
  where: madeByKey,
});

export async function findOrderByKey(
  db: Database,
  userId: string,
  key: string,
): Promise<Order | null> {
  const [order] = await keyedOrder(db, { userId, key });
  return order ?? null;
}

const historyPage = orderQuery({
  name: 'history',
  item: orderJson,
  where: sql`${ofUser} and ${orders.number} < ${placeholder('before')}
    and ${orders.venueId} = coalesce(${placeholder('venueId')}, ${orders.venueId})`,
  orderBy: newestFirst,
  limit: PAGE_SIZE + 1,
});

export async function readHistory(
  db: Database,
  userId: string,
  { venueId, cursor }: { venueId?: string; cursor?: string },
): Promise<Page<Order>> {
  const items = await historyPage(db, {
    userId,
    venueId: venueId ?? null,
    before: positionOf(cursor),
  });
  return toPage(items.map((item) => ({ cursor: item.number, item })));
}

export function readOrderedVenues(db: Database, userId: string): Promise<OrderVenue[]> {
  return db
    .select(orderVenueFields)
    .from(orders)
    .innerJoin(venues, eq(venues.id, orders.venueId))
    .where(eq(orders.userId, userId))
    .groupBy(venues.id)
    .orderBy(desc(max(orders.number)));
}

const MOST_ADDRESSES = 5;

const latestAddresses = orderQuery({
  name: 'addresses',
  item: sql<Address>`${orders.address}`,
  where: sql`${ofUser} and ${orders.address} is not null and ${venues.cityId} = ${placeholder('cityId')}`,
  orderBy: newestFirst,
  limit: 100,
});

export async function readRecentAddresses(
  db: Database,
  userId: string,
  cityId: string,
): Promise<Address[]> {
  const distinct = new Map<string, Address>();
  for (const stored of await latestAddresses(db, { userId, cityId })) {
    // An older order may hold the customer's own «кв.».
    const address = stored.flat ? { ...stored, flat: flatNumber(stored.flat) } : stored;
    const place = foldForSearch([address.street, address.house, address.flat].join('|'));
    if (!distinct.has(place)) distinct.set(place, address);
  }
  return [...distinct.values()].slice(0, MOST_ADDRESSES);
}
