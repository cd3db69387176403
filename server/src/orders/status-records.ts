import { sql, type SQL, type SQLWrapper, type WithSubquery } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { orderEvents } from '../database/tables/orders';
import { queuePushFor } from '../notifications/outbox';

/** Makes a write one part of a larger statement, so that all of it commits or none. */
export function alongside(db: Database, name: string, write: SQL): WithSubquery {
  return db.$with(name, {}).as(write);
}

function recordEventFor(order: SQLWrapper): SQL {
  return sql`insert into ${orderEvents} (order_id, status, at) select id, status, updated_at from ${order}`;
}

/** What every new status of an online order leaves behind: one event and one outbox record. */
export function statusRecords(db: Database, order: SQLWrapper): WithSubquery[] {
  return [
    alongside(db, 'event', recordEventFor(order)),
    alongside(db, 'push', queuePushFor(order)),
  ];
}
