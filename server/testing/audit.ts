import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import type { TestServer } from './test-server';

// Written out from the specification, so that it does not share a mistake with the server's table.
const legalHistories = sql`(values
  ('logged'), ('submitted'), ('submitted rejected'), ('submitted cancelled'),
  ('submitted accepted'), ('submitted accepted cooking'), ('submitted accepted cooking on_way'),
  ('submitted accepted cooking on_way delivered'))`;

const faults = sql`
  with history as (
    select order_id as id, string_agg(status::text, ' ' order by at, status) as statuses
    from order_events group by 1
  ), pushes as (
    select order_id as id, string_agg(status::text, ' ' order by created_at, status) as statuses
    from outbox group by 1
  ), receipts as (
    select order_id as id, sum(points) as points,
      coalesce(sum(price_snapshot * qty) filter (where not paid_with_points and not is_gift), 0) as food
    from order_lines group by 1
  ), settled as (
    select order_id as id,
      sum(amount) filter (where reason = 'spend') as spend,
      sum(amount) filter (where reason = 'refund') as refund,
      sum(amount) filter (where reason = 'earn') as earn
    from points_entries group by 1
  )
  select 'the balance is not the sum of the ledger' as fault, id from users
  where points_balance <> (select coalesce(sum(amount), 0) from points_entries where user_id = users.id)
  union all
  select 'the history is not a legal way to the status', id from orders left join history using (id)
  where statuses is null or statuses not in ${legalHistories} or statuses not like '%' || status
  union all
  select 'the outbox differs from the history', id
  from orders left join history using (id) left join pushes using (id)
  where pushes.statuses is distinct from nullif(history.statuses, 'logged')
  union all
  select 'the totals do not add up', id from orders left join receipts using (id)
  where subtotal <> coalesce(food, 0) or points_spent <> coalesce(points, 0)
    or total <> subtotal - discount + delivery_fee or points_earned <> total / 20
  union all
  select 'the options do not fit their line', order_id from order_lines, lateral (
    select count(*) as picked, coalesce(sum((option->>'price')::int), 0) as extra
    from jsonb_array_elements(options) as option) as chosen
  where picked <> cardinality(option_ids) or extra >= price_snapshot
    or (paid_with_points and extra > 0) or (is_gift and picked > 0)
  union all
  select 'the ledger differs from the order', id from orders left join settled using (id)
  where coalesce(spend, 0) <> -points_spent
    or coalesce(refund, 0) <> case when status in ('rejected', 'cancelled') then points_spent else 0 end
    or coalesce(earn, 0) <> case when status = 'delivered' then points_earned else 0 end
  union all
  select 'the rating is not a recount', id from venues
  where star_counts <> array(
    select (select count(*)::int from reviews where venue_id = venues.id and stars = given)
    from generate_series(1, 5) as given order by given)`;

/** Checks, over the whole database, what has to hold after anything at all. */
export async function expectSoundBooks(server: TestServer): Promise<void> {
  expect(await server.rows(faults)).toEqual([]);
}
