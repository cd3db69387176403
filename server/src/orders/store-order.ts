import type { Order } from '@yuzhny-stol/contract';
import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../database/engine';
import { orderLines, orders } from '../database/tables/orders';
import { oncePer } from '../platform/once-per';
import { spendPointsOf } from '../points/ledger';
import { madeByKey } from './order-rows';
import { alongside, statusRecords } from './status-records';

export type NewOrder = Omit<Order, 'number'>;

/** Inserts the rows of a JSON array whose keys are the table's field names. */
function insertFromJson(table: PgTable, placeholder: string): SQL {
  const columns = Object.entries<Column>(getTableColumns(table)).filter(
    ([, column]) => !column.generatedIdentity,
  );
  const names = columns.map(([field]) => `"${toSnakeCase(field)}"`).join();
  const shape = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join();
  return sql`insert into ${table} (${sql.raw(names)})
    select given.* from json_to_recordset(${sql.placeholder(placeholder)}::text::json) as given(${sql.raw(shape)})`;
}

// One statement, so one round trip and one commit, whatever the number of lines.
const storeStatement = oncePer((db: Database) => {
  const placed = db.$with('placed', { number: orders.number }).as(
    sql`${insertFromJson(orders, 'order')}
      where admit_order(given."userId", ${sql.placeholder('mostWaiting')}, given."createdAt")
        and not exists(select from ${orders} where ${madeByKey})
      returning *`,
  );
  return db
    .with(
      placed,
      alongside(db, 'lines', sql`${insertFromJson(orderLines, 'lines')}, ${placed}`),
      alongside(db, 'spend', spendPointsOf(placed)),
      ...statusRecords(db, placed),
    )
    .select({ number: sql`number`.mapWith(Number) })
    .from(placed)
    .prepare('store_order');
});

interface Submit {
  idempotencyKey: string;
  requestHash: string;
  /** How many unanswered orders the customer may have. Null is any number. */
  mostWaiting: number | null;
}

/** The order's number. Null if the key is known, or the customer is at that limit, deleted or blocked. */
export async function storeOrder(
  db: Database,
  { lines, ...order }: NewOrder,
  { idempotencyKey, requestHash, mostWaiting }: Submit,
): Promise<number | null> {
  const [stored] = await storeStatement(db).execute({
    mostWaiting,
    userId: order.userId,
    key: idempotencyKey,
    order: JSON.stringify([{ idempotencyKey, requestHash, ...order }]),
    lines: JSON.stringify(lines.map((line, position) => ({ position, ...line }))),
  });
  return stored?.number ?? null;
}
