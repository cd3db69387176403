import {
  DAY,
  fromMoscowClock,
  MOSCOW_OFFSET,
  toIso,
  type DateRange,
  type OrderStatus,
  type Statement,
  type StatementFigures,
} from '@yuzhny-stol/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { requireOperatorOf } from '../auth/caller';
import type { Database } from '../database/engine';
import { jsonObject } from '../database/json';
import { hasEnded, orderLines, orders } from '../database/tables/orders';
import type { Actor } from '../platform/actor';
import { oncePer } from '../platform/once-per';

const { placeholder } = sql;

const counted = (status: OrderStatus): SQL<number> =>
  sql`count(*) filter (where ${orders.status} = ${status})`;

const summed = (amount: SQLWrapper, only: SQL = sql`true`): SQL<number> =>
  sql`coalesce(sum(${amount}) filter (where ${orders.status} = 'delivered' and ${only}), 0)`;

const menuPriceOfPointsLines = sql`(select sum(${orderLines.priceSnapshot} * ${orderLines.qty})
  from ${orderLines} where ${orderLines.orderId} = ${orders.id} and ${orderLines.paidWithPoints})`;

const figures: Record<keyof StatementFigures, SQL<number>> = {
  delivered: counted('delivered'),
  rejected: counted('rejected'),
  cancelled: counted('cancelled'),
  subtotal: summed(orders.subtotal),
  discount: summed(orders.discount),
  deliveryFee: summed(orders.deliveryFee),
  total: summed(orders.total),
  cash: summed(orders.total, sql`${orders.payMethod} = 'cash'`),
  card: summed(orders.total, sql`${orders.payMethod} = 'card_on_delivery'`),
  // What a gift saves is its menu price.
  gifts: summed(orders.saving, sql`${orders.promotion}->>'type' = 'gift_dish'`),
  dishesForPoints: summed(menuPriceOfPointsLines, sql`${orders.pointsSpent} > 0`),
  pointsSpent: summed(orders.pointsSpent),
  pointsEarned: summed(orders.pointsEarned),
};

const moscow = sql.raw(`interval '${MOSCOW_OFFSET} milliseconds'`);
const endedOn = sql<string>`(${orders.updatedAt} at time zone ${moscow})::date`;

const daysQuery = oncePer((db: Database) =>
  db
    .select({ day: jsonObject({ date: endedOn, ...figures }) })
    .from(orders)
    .where(
      sql`${orders.venueId} = ${placeholder('venueId')} and ${hasEnded(orders.status)}
        and ${orders.updatedAt} >= ${placeholder('from')} and ${orders.updatedAt} < ${placeholder('to')}`,
    )
    .groupBy(endedOn)
    .orderBy(endedOn)
    .prepare('statement_days'),
);

export async function readStatement(
  db: Database,
  operator: Actor,
  venueId: string,
  { from, to }: DateRange,
): Promise<Statement> {
  requireOperatorOf(operator, venueId);
  const rows = await daysQuery(db).execute({
    venueId,
    from: toIso(fromMoscowClock(from)),
    to: toIso(fromMoscowClock(to) + DAY),
  });
  const days = rows.map(({ day }) => day);
  const names = Object.keys(figures) as (keyof StatementFigures)[];
  const sums = names.map((name) => [name, days.reduce((sum, day) => sum + day[name], 0)]);
  return { ...(Object.fromEntries(sums) as StatementFigures), days };
}
