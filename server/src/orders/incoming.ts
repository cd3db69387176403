import {
  MINUTE,
  NO_RESPONSE_REASON,
  toIso,
  type EndpointResult,
  type endpoints,
  type IncomingOrder,
} from '@yuzhny-stol/contract';
import { desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { offsetOf, pageAt } from '../database/offset-pages';
import { onlyRow } from '../database/queries';
import { hasEnded, isLive, orders, unindexedStatus } from '../database/tables/orders';
import { users } from '../database/tables/users';
import { venues } from '../database/tables/venues';
import type { Actor } from '../platform/actor';
import { VersionedAnswer } from '../platform/answers';
import { oncePer } from '../platform/once-per';
import { orderQuery } from './order-query';
import { incomingOrderJson } from './order-rows';
import { progressJson } from './progress';

type Incoming = EndpointResult<typeof endpoints.incomingOrders>;

const ORDERS_PER_PAGE = 200;
const MOST_WITHDRAWALS = 50;
const WITHDRAWAL_NEWS_LIFE = 15 * MINUTE;

const { placeholder } = sql;
const ofVenues = sql`${orders.venueId} = any(${placeholder('venueIds')})`;
const endedLately = sql`${ofVenues} and ${hasEnded(orders.status)}
  and ${orders.updatedAt} > ${placeholder('since')}`;

/** Orders to answer come first, and last those that a venue delivered long ago and never marked. */
const pageOfLiveIds = sql`array(select ${orders.id} from ${orders}
  where ${ofVenues} and ${isLive(orders.status)}
  order by case when ${orders.status} = 'submitted' then ${orders.respondBy} end,
    ${orders.dueAt} desc, ${orders.number}
  offset ${placeholder('offset')} limit ${sql.raw(String(ORDERS_PER_PAGE + 1))})`;

/** PostgreSQL gives a row a new `xmin` at each write. */
const writesToPage = sql`array(select concat_ws(' ', ${orders}.xmin,
    (select xmin from ${users} where ${users.id} = ${orders.userId}),
    (select xmin from ${venues} where ${venues.id} = ${orders.venueId}))
  from ${orders} where ${orders.id} = any(page.ids) order by ${orders.number})`;

const numbersEndedLately = sql`array(select ${orders.number} from ${orders} where ${endedLately} order by 1)`;

/**
 * Changes whenever the answer would, and reads no line and no event. A cache would have to hear of
 * every order by NOTIFY, which makes commits queue.
 */
const versionQuery = oncePer((db: Database) =>
  db
    .select({
      ids: sql<string[]>`to_json(page.ids)`,
      version: sql<string>`md5(concat(page.ids, ${writesToPage}, ${numbersEndedLately}))`,
    })
    .from(sql`(select ${pageOfLiveIds} as ids) as page`)
    .prepare('incoming_version'),
);

const liveOrders = orderQuery({
  name: 'incoming',
  item: incomingOrderJson,
  where: sql`${orders.id} = any(${placeholder('ids')}) and ${isLive(unindexedStatus)}`,
});

const withdrawnOrders = orderQuery({
  name: 'withdrawn',
  item: progressJson,
  where: sql`${endedLately}
    and (${orders.status} = 'cancelled' or ${orders.rejectReason} = ${NO_RESPONSE_REASON})`,
  orderBy: desc(orders.updatedAt),
  limit: MOST_WITHDRAWALS,
});

export async function readIncomingOrders(
  { db, clock }: Context,
  actor: Actor,
  cursor?: string,
): Promise<VersionedAnswer<Incoming>> {
  const offset = offsetOf(cursor);
  const scope = { venueIds: actor.operatedVenueIds, since: toIso(clock() - WITHDRAWAL_NEWS_LIFE) };
  const stamp = onlyRow(await versionQuery(db).execute({ offset, ...scope }));
  const version = `W/"${stamp.version}"`;

  return new VersionedAnswer(version, async () => {
    const { items: ids, nextCursor } = pageAt(offset, ORDERS_PER_PAGE, stamp.ids);
    const [items, withdrawn] = await Promise.all([
      liveOrders(db, { ids }),
      withdrawnOrders(db, scope),
    ]);
    return { items, nextCursor, withdrawn, version };
  });
}

const oneIncomingOrder = orderQuery({
  name: 'incoming_order',
  item: incomingOrderJson,
  where: eq(orders.id, placeholder('id')),
});

export async function readIncomingOrder(db: Database, id: string): Promise<IncomingOrder> {
  return onlyRow(await oneIncomingOrder(db, { id }));
}
