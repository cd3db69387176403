import { devicePlatforms } from '@yuzhny-stol/contract';
import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { sessions } from './auth';
import { orders, orderStatus } from './orders';
import { users } from './users';

export const devicePlatform = pgEnum('device_platform', devicePlatforms);

export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** A device that has signed out must get no more of that user's pushes. */
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: devicePlatform().notNull(),
  },
  (device) => [index().on(device.sessionId)],
);

/** A push owed to an order's customer. A vendor's sender would read from here. */
export const outbox = pgTable(
  'outbox',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    status: orderStatus().notNull(),
    userId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (record) => [primaryKey({ columns: [record.orderId, record.status] })],
);
