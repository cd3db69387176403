import type { Page, PointsEntry } from '@yuzhny-stol/contract';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { jsonObject } from '../database/json';
import { onlyRow, PAGE_SIZE, positionOf, toPage } from '../database/queries';
import { orders } from '../database/tables/orders';
import { pointsEntries } from '../database/tables/points';
import { users } from '../database/tables/users';
import { venues } from '../database/tables/venues';
import { oncePer } from '../platform/once-per';

const balanceQuery = oncePer((db: Database) =>
  db
    .select({ balance: users.pointsBalance })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('balance'),
);

export async function readBalance(db: Database, userId: string): Promise<number> {
  return onlyRow(await balanceQuery(db).execute({ userId })).balance;
}

const ledgerQuery = oncePer((db: Database) =>
  db
    .select({
      cursor: pointsEntries.seq,
      item: jsonObject({
        id: pointsEntries.id,
        userId: pointsEntries.userId,
        amount: pointsEntries.amount,
        reason: pointsEntries.reason,
        orderId: pointsEntries.orderId,
        orderNumber: orders.number,
        venueName: venues.name,
        createdAt: pointsEntries.createdAt,
      }),
    })
    .from(pointsEntries)
    .leftJoin(orders, eq(orders.id, pointsEntries.orderId))
    .leftJoin(venues, eq(venues.id, orders.venueId))
    .where(
      and(
        eq(pointsEntries.userId, sql.placeholder('userId')),
        lt(pointsEntries.seq, sql.placeholder('before')),
      ),
    )
    .orderBy(desc(pointsEntries.seq))
    .limit(PAGE_SIZE + 1)
    .prepare('ledger'),
);

export async function readLedger(
  db: Database,
  userId: string,
  cursor?: string,
): Promise<Page<PointsEntry>> {
  return toPage(await ledgerQuery(db).execute({ userId, before: positionOf(cursor) }));
}
