import { DAY, EARNING_DAYS, toIso, type Earner } from '@yuzhny-stol/contract';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { userFields, withRole } from '../auth/users';
import type { Context } from '../database/context';
import { jsonList } from '../database/json';
import { orders } from '../database/tables/orders';
import { pointsEntries } from '../database/tables/points';
import { users } from '../database/tables/users';
import { venues } from '../database/tables/venues';

const EARNERS_SHOWN = 20;
const VENUES_SHOWN = 3;

/** Points minted through a friend's venue stand out as a large sum from one place. */
export async function listTopEarners({ db, settings, clock }: Context): Promise<Earner[]> {
  const earnedLately = and(
    sql`${pointsEntries.reason} = 'earn'`,
    gt(pointsEntries.createdAt, toIso(clock() - EARNING_DAYS * DAY)),
  );
  const points = sql<number>`sum(${pointsEntries.amount})`;
  const top = db
    .select({ userId: pointsEntries.userId, points: points.mapWith(Number).as('points') })
    .from(pointsEntries)
    .where(earnedLately)
    .groupBy(pointsEntries.userId)
    .orderBy(desc(points), pointsEntries.userId)
    .limit(EARNERS_SHOWN)
    .as('top');
  const topVenues = jsonList(
    { id: venues.id, name: venues.name, points, orders: sql<number>`count(*)` },
    sql`from ${pointsEntries}
      join ${orders} on ${orders.id} = ${pointsEntries.orderId}
      join ${venues} on ${venues.id} = ${orders.venueId}
      where ${pointsEntries.userId} = ${users.id} and ${earnedLately}
      group by ${venues.id} order by ${points} desc, ${venues.id} limit ${VENUES_SHOWN}`,
  );
  const rows = await db
    .select({ user: userFields, points: top.points, venues: topVenues })
    .from(top)
    .innerJoin(users, eq(users.id, top.userId))
    .orderBy(desc(top.points), users.id);
  return rows.map((row) => ({ ...row, user: withRole(settings, row.user) }));
}
