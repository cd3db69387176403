import type { IncomingOrder, Order } from '@yuzhny-stol/contract';
import { sql, type SQL } from 'drizzle-orm';
import { jsonList, jsonObject, jsonOne } from '../database/json';
import { orderEvents, orderLines, orders } from '../database/tables/orders';
import { reviews } from '../database/tables/reviews';
import { users } from '../database/tables/users';
import { venues } from '../database/tables/venues';

// Each of these is for a query that joins `orders` to `venues`.

const lineFields = {
  id: orderLines.id,
  orderId: orderLines.orderId,
  dishId: orderLines.dishId,
  nameSnapshot: orderLines.nameSnapshot,
  portion: orderLines.portion,
  priceSnapshot: orderLines.priceSnapshot,
  options: orderLines.options,
  optionIds: orderLines.optionIds,
  pointsPriceSnapshot: orderLines.pointsPriceSnapshot,
  qty: orderLines.qty,
  paidWithPoints: orderLines.paidWithPoints,
  isGift: orderLines.isGift,
  amount: orderLines.amount,
  points: orderLines.points,
};

export const orderVenueFields = {
  id: venues.id,
  name: venues.name,
  logoUrl: venues.logoUrl,
  phone: venues.phone,
};

const orderFields = {
  id: orders.id,
  number: orders.number,
  userId: orders.userId,
  venueId: orders.venueId,
  channel: orders.channel,
  status: orders.status,
  address: orders.address,
  scheduledAt: orders.scheduledAt,
  payMethod: orders.payMethod,
  changeFrom: orders.changeFrom,
  declineGift: orders.declineGift,
  subtotal: orders.subtotal,
  discount: orders.discount,
  deliveryFee: orders.deliveryFee,
  total: orders.total,
  pointsSpent: orders.pointsSpent,
  pointsEarned: orders.pointsEarned,
  venueDeliveryFee: orders.venueDeliveryFee,
  saving: orders.saving,
  promotionId: orders.promotionId,
  promotion: orders.promotion,
  rejectReason: orders.rejectReason,
  respondBy: orders.respondBy,
  dueAt: orders.dueAt,
  dueMovedAt: orders.dueMovedAt,
  createdAt: orders.createdAt,
  updatedAt: orders.updatedAt,
  venue: jsonObject(orderVenueFields),
  reviewId: sql<
    string | null
  >`(select ${reviews.id} from ${reviews} where ${reviews.orderId} = ${orders.id})`,
  lines: jsonList(
    lineFields,
    sql`from ${orderLines} where ${orderLines.orderId} = ${orders.id} order by ${orderLines.position}`,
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

/** For a statement with `userId` and `key` placeholders. */
export const madeByKey: SQL = sql`${orders.userId} = ${sql.placeholder('userId')}
  and ${orders.idempotencyKey} = ${sql.placeholder('key')}`;
