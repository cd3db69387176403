import { SIGNUP_BONUS } from '@yuzhny-stol/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { onlyRow } from '../database/queries';
import { bonusKey, pointsEntries, signupBonuses } from '../database/tables/points';
import { keyedDigest } from '../platform/digest';

/** The constraint that refuses a spend beyond the balance. */
export const BALANCE_RULE = 'users_balance_not_negative';

/** What is kept of a phone once its account is deleted. */
export async function lastingPhoneHash(db: Database, phone: string): Promise<string> {
  return keyedDigest(onlyRow(await db.select().from(bonusKey)).key, phone);
}

export async function grantSignupBonus(
  tx: Database,
  user: { id: string; phone: string },
  createdAt: string,
): Promise<void> {
  const firstTime = await tx
    .insert(signupBonuses)
    .values({ phoneHash: await lastingPhoneHash(tx, user.phone) })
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

/** A part of the statement that moves an order: its earnings, a refund, or nothing. */
export function creditPointsOf(moved: SQLWrapper): SQL {
  return sql`
    insert into ${pointsEntries} (user_id, amount, reason, order_id, created_at)
    select user_id, amount, reason::points_reason, id, updated_at
    from ${moved}, lateral (values
      (status = 'delivered', 'earn', points_earned),
      (status in ('rejected', 'cancelled'), 'refund', points_spent)
    ) as credit (is_due, reason, amount)
    where is_due and amount > 0`;
}
