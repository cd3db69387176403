import { eq, type SQL } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { orders } from '../database/tables/orders';
import { venues } from '../database/tables/venues';
import { oncePer } from '../platform/once-per';

interface OrderQuery<Item> {
  /** Names the prepared statement. */
  name: string;
  item: SQL<Item>;
  where: SQL;
  orderBy?: SQL;
  limit?: number;
}

/** A prepared read of orders, each with its venue at hand. Takes the placeholders' values. */
export function orderQuery<Item>({
  name,
  item,
  where,
  orderBy,
  limit,
}: OrderQuery<Item>): (db: Database, values: Record<string, unknown>) => Promise<Item[]> {
  const prepared = oncePer((db: Database) => {
    const query = db
      .select({ item })
      .from(orders)
      .innerJoin(venues, eq(venues.id, orders.venueId))
      .where(where)
      .orderBy(orderBy ?? orders.number);
    return (limit ? query.limit(limit) : query).prepare(name);
  });
  return async (db, values) => {
    const rows = (await prepared(db).execute(values)) as { item: Item }[];
    return rows.map((row) => row.item);
  };
}
