import {
  SIGNUP_BONUS,
  type Order,
  type OrderStatus,
  type PointsReason,
} from '@yuzhny-stol/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { onlyRow } from '../database/queries';
import { bonusKey, pointsEntries, signupBonuses } from '../database/tables/points';
import { keyedDigest } from '../platform/digest';

type SettledOrder = Pick<Order, 'id' | 'userId' | 'pointsSpent' | 'pointsEarned'>;

const credits: Partial<
  Record<OrderStatus, { reason: PointsReason; amount: 'pointsEarned' | 'pointsSpent' }>
> = {
  delivered: { reason: 'earn', amount: 'pointsEarned' },
  rejected: { reason: 'refund', amount: 'pointsSpent' },
  cancelled: { reason: 'refund', amount: 'pointsSpent' },
};

/** The constraint that refuses a spend beyond the balance. */
export const BALANCE_RULE = 'users_balance_not_negative';

export async function grantSignupBonus(
  tx: Database,
  user: { id: string; phone: string },
  createdAt: string,
): Promise<void> {
  const { key } = onlyRow(await tx.select().from(bonusKey));
  const firstTime = await tx
    .insert(signupBonuses)
    .values({ phoneHash: keyedDigest(key, user.phone) })
    .onConflictDoNothing()
    .returning();
  if (firstTime.length === 0) return;
  await tx
    .insert(pointsEntries)
    .values({ userId: user.id, amount: SIGNUP_BONUS, reason: 'signup', createdAt });
}

/** A part of the statement that stores an order. `placed` gives that order's row. */
export function spendPointsOf(placed: SQLWrapper): SQL {
  return sql`
    insert into ${pointsEntries} (user_id, amount, reason, order_id, created_at)
    select user_id, -points_spent, 'spend', id, created_at from ${placed} where points_spent > 0`;
}

/** Credits what an order's new status is due: its earnings, a refund, or nothing. */
export async function settlePoints(
  tx: Database,
  order: SettledOrder,
  status: OrderStatus,
  createdAt: string,
): Promise<void> {
  const credit = credits[status];
  if (!credit || order[credit.amount] === 0) return;
  await tx.insert(pointsEntries).values({
    userId: order.userId,
    orderId: order.id,
    amount: order[credit.amount],
    reason: credit.reason,
    createdAt,
  });
}
