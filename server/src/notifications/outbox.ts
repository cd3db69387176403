import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { outbox } from '../database/tables/notifications';

/** A part of the statement that gives an order its status. `order` gives the order's new row. */
export function queuePushFor(order: SQLWrapper): SQL {
  return sql`
    insert into ${outbox} (order_id, status, user_id, created_at)
    select id, status, user_id, updated_at from ${order}`;
}
