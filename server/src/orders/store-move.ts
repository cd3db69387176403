import { isLiveStatus, type OrderStatus } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Database } from '../database/engine';
import { orders, unindexedStatus } from '../database/tables/orders';
import { users } from '../database/tables/users';
import { oncePer } from '../platform/once-per';
import { creditPointsOf } from '../points/ledger';
import { alongside, statusRecords } from './status-records';

const { placeholder } = sql;

/** What an order forgets of a customer who has deleted their account. */
export const withoutAddress = { address: null, requestHash: null };

const erasures = Object.keys(withoutAddress)
  .map(toSnakeCase)
  .map((column) => `${column} = case when not customer.forgotten then ${column} end`);

// Moves take turns on the customer's row, as submits and deletion do, so none can deadlock.
const moveStatement = oncePer((db: Database) => {
  const moved = db.$with('moved', { id: orders.id }).as(
    sql`update ${orders} set
        status = ${placeholder('to')},
        reject_reason = ${placeholder('reason')},
        updated_at = ${placeholder('at')},
        ${sql.raw(erasures.join())}
      from (select ${users.deletedAt} is not null and ${placeholder('ends')} as forgotten
        from ${users} where ${users.id} = ${placeholder('userId')} for no key update) as customer
      where ${orders.id} = ${placeholder('id')} and ${unindexedStatus} = ${placeholder('from')}
      returning ${orders}.*`,
  );
  return db
    .with(moved, alongside(db, 'credit', creditPointsOf(moved)), ...statusRecords(db, moved))
    .select({ id: sql`id` })
    .from(moved)
    .prepare('store_move');
});

/**
 * Writes a status with its event, its push and its points, in one statement. An order that ends
 * forgets a deleted customer's address. False when the order has moved on since it was read.
 */
export async function storeMove(
  db: Database,
  { id, userId, status }: { id: string; userId: string; status: OrderStatus },
  { to, reason }: { to: OrderStatus; reason?: string },
  at: string,
): Promise<boolean> {
  const ends = !isLiveStatus(to);
  const values = { id, userId, from: status, to, reason: reason ?? null, at, ends };
  return (await moveStatement(db).execute(values)).length > 0;
}
