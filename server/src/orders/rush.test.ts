import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { line, TestVenue } from '../../testing/test-venue';
import { storeMove } from './store-move';

const server = useTestServer();

const copies = (status: string, count: number) => sql`
  insert into orders (id, user_id, venue_id, channel, status, respond_by, created_at, updated_at)
  select gen_random_uuid(), user_id, venue_id, channel, ${status}, respond_by, created_at, updated_at
  from (select * from orders limit 1) as first, generate_series(1, ${count}::int)`;

test("in a rush after a quiet hour, admitting and accepting an order read nobody else's orders", async () => {
  const venue = await TestVenue.open(server);
  const cart = [line(await venue.dish(450))];
  await venue.deliver(await venue.order(await server.person(), cart));
  await server.rows(copies('delivered', 2000));
  await server.rows(sql`vacuum analyze orders`);
  await server.rows(copies('submitted', 500));
  const order = await venue.order(await server.person(), cart);

  const rowsRead = await server.context.db.transaction(async (db) => {
    const readSoFar = async () => {
      const { rows } = await db.execute(sql`select seq_tup_read + idx_tup_fetch as read
        from pg_stat_xact_user_tables where relname = 'orders'`);
      return Number(rows[0].read);
    };
    const before = await readSoFar();
    await db.execute(sql`select admit_order(${order.userId}, 5, ${order.createdAt})`);
    expect(await storeMove(db, order, { to: 'accepted' }, order.createdAt)).toBe(true);
    return (await readSoFar()) - before;
  });
  expect(rowsRead).toBeLessThan(20);
});
