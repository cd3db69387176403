import type { IncomingOrder, Order, OrderPulse } from '@yuzhny-stol/contract';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { jsonList, jsonObject, jsonOne } from '../database/json';
import { orderEvents, orderLines, orders } from '../database/tables/orders';
import { reviews } from '../database/tables/reviews';
import { users } from '../database/tables/users';
import { venues } from '../database/tables/venues';

// Each of these is for a query that joins `orders` to `venues`.

const { idempotencyKey, requestHash, ...shownOrderColumns } = getTableColumns(orders);
const { position, ...shownLineColumns } = getTableColumns(orderLines);

export const orderVenueFields = {
  id: venues.id,
  name: venues.name,
  logoUrl: venues.logoUrl,
  phone: venues.phone,
};

const orderFields = {
  ...shownOrderColumns,
  venue: jsonObject(orderVenueFields),
  reviewId: sql<
    string | null
  >`(select ${reviews.id} from ${reviews} where ${reviews.orderId} = ${orders.id})`,
  lines: jsonList(
    shownLineColumns,
    sql`from ${orderLines} where ${orderLines.orderId} = ${orders.id} order by ${position}`,
  ),
  // The statuses are declared in the order in which an order can pass through them.
  events: jsonList(
    { status: orderEvents.status, at: orderEvents.at },
    sql`from ${orderEvents} where ${orderEvents.orderId} = ${orders.id} order by ${orderEvents.status}`,
  ),
};

export const orderJson: SQL<Order> = jsonObject(orderFields);

export const incomingOrderJson: SQL<IncomingOrder> = jsonObject({
  ...orderFields,
  customer: jsonOne(
    { name: sql<string>`${users.name}`, phone: sql<string>`${users.phone}` },
    sql`from ${users} where ${users.id} = ${orders.userId} and ${users.deletedAt} is null`,
  ),
});

export const pulseJson: SQL<OrderPulse> = jsonObject({
  id: orders.id,
  number: orders.number,
  status: orders.status,
  rejectReason: orders.rejectReason,
  pointsSpent: orders.pointsSpent,
  pointsEarned: orders.pointsEarned,
  updatedAt: orders.updatedAt,
  venueName: venues.name,
});
