import {
  endedStatuses,
  liveStatuses,
  orderChannels,
  orderStatuses,
  payMethods,
  type Address,
  type LineOption,
  type PromotionTerms,
} from '@yuzhny-stol/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { dishes } from './menus';
import { promotions } from './promotions';
import { users } from './users';
import { venues } from './venues';

export const orderStatus = pgEnum('order_status', orderStatuses);
export const orderChannel = pgEnum('order_channel', orderChannels);
export const payMethod = pgEnum('pay_method', payMethods);

/** Spelled out, not bound as parameters, so that the planner can match the partial index. */
function isAmong(statuses: readonly string[]): (status: SQLWrapper) => SQL {
  return (status) => sql`${status} in (${sql.raw(statuses.map((one) => `'${one}'`).join(', '))})`;
}

export const isLive = isAmong(liveStatuses);
/** An ended order's `updatedAt` is when it ended, and never changes again. */
export const hasEnded = isAmong(endedStatuses);

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    number: bigint({ mode: 'number' }).generatedByDefaultAsIdentity({ startWith: 1001 }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    channel: orderChannel().notNull(),
    status: orderStatus().notNull(),
    address: jsonb().$type<Address>(),
    scheduledAt: instant(),
    payMethod: payMethod(),
    changeFrom: integer(),
    declineGift: boolean().notNull().default(false),
    subtotal: integer().notNull().default(0),
    discount: integer().notNull().default(0),
    deliveryFee: integer().notNull().default(0),
    total: integer().notNull().default(0),
    pointsSpent: integer().notNull().default(0),
    pointsEarned: integer().notNull().default(0),
    venueDeliveryFee: integer().notNull().default(0),
    saving: integer().notNull().default(0),
    promotionId: uuid().references(() => promotions.id),
    promotion: jsonb().$type<PromotionTerms>(),
    rejectReason: text(),
    respondBy: instant(),
    dueAt: instant(),
    dueMovedAt: instant(),
    idempotencyKey: text(),
    /** Covers the address, so it is erased with it. */
    requestHash: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (order) => [
    index().on(order.userId, order.number),
    index().on(order.number),
    uniqueIndex('orders_one_per_key').on(order.userId, order.idempotencyKey),
    index('orders_live').on(order.venueId).where(isLive(order.status)),
    index('orders_awaiting_answer')
      .on(order.respondBy)
      .where(sql`${order.status} = 'submitted'`),
    index('orders_deadlines_of_customer').on(order.userId, order.respondBy),
    index('orders_ended_by_time').on(order.venueId, order.updatedAt).where(hasEnded(order.status)),
    index('orders_ended_by_number').on(order.venueId, order.number).where(hasEnded(order.status)),
    check(
      'orders_no_markup',
      sql`${order.total} = ${order.subtotal}::bigint - ${order.discount} + ${order.deliveryFee}
        and ${order.deliveryFee} <= ${order.venueDeliveryFee}
        and ${order.discount} <= ${order.subtotal}`,
    ),
    check(
      'orders_no_negative_amount',
      sql`least(${order.subtotal}, ${order.discount}, ${order.deliveryFee}, ${order.total},
        ${order.pointsSpent}, ${order.pointsEarned}, ${order.saving}) >= 0`,
    ),
  ],
);

/**
 * The status, for a condition on orders that are found by id. Given the column itself, the planner
 * may walk a whole partial index instead, which looks empty until a rush has been analysed.
 */
export const unindexedStatus: SQL<string> = sql`${orders.status}::text`;

export const orderLines = pgTable(
  'order_lines',
  {
    id: uuid().notNull(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    position: integer().notNull(),
    dishId: uuid()
      .notNull()
      .references(() => dishes.id),
    nameSnapshot: text().notNull(),
    portion: text(),
    priceSnapshot: integer().notNull(),
    options: jsonb().$type<LineOption[]>().notNull().default([]),
    optionIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    pointsPriceSnapshot: integer(),
    qty: integer().notNull(),
    paidWithPoints: boolean().notNull(),
    isGift: boolean().notNull(),
    amount: integer().notNull(),
    points: integer().notNull(),
  },
  (line) => [
    primaryKey({ columns: [line.orderId, line.position] }),
    check(
      'order_lines_at_menu_price',
      sql`${line.qty} > 0 and ${line.priceSnapshot} > 0 and ${line.points} >= 0 and ${line.amount} =
        case when ${line.paidWithPoints} or ${line.isGift} then 0 else ${line.priceSnapshot} * ${line.qty} end`,
    ),
  ],
);

export const orderEvents = pgTable(
  'order_events',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    status: orderStatus().notNull(),
    at: instant().notNull(),
  },
  (event) => [primaryKey({ columns: [event.orderId, event.status] })],
);
