import { DAY, toIso, type User } from '@yuzhny-stol/contract';
import { and, eq, exists, isNotNull, lte, not, sql } from 'drizzle-orm';
import { leaveBlockWithPhone } from '../auth/blocked-phones';
import { forgetCodes } from '../auth/stored-codes';
import { lockUser, readUser } from '../auth/users';
import type { Context } from '../database/context';
import { passkeyChallenges, passkeys, sessions } from '../database/tables/auth';
import { idempotencyKeys } from '../database/tables/idempotency';
import { isLive, orders } from '../database/tables/orders';
import { users } from '../database/tables/users';
import { venueOperators } from '../database/tables/venues';
import { applyMove } from '../orders/apply-move';
import { withoutAddress } from '../orders/store-move';

/** An accepted order still has to be delivered, so it keeps its address until it ends. */
export function deleteAccount(context: Context, userId: string): Promise<User> {
  const now = context.clock();
  return context.db.transaction(async (tx) => {
    const { phone } = await lockUser(tx, userId);
    const ofUser = eq(orders.userId, userId);
    const unanswered = await tx
      .select({ id: orders.id })
      .from(orders)
      .where(and(ofUser, eq(orders.status, 'submitted')));
    for (const order of unanswered)
      await applyMove(tx, order, { by: 'customer', to: 'cancelled' }, now);
    await tx
      .update(orders)
      .set(withoutAddress)
      .where(and(ofUser, not(isLive(orders.status))));

    const lastSeen = await readUser({ ...context, db: tx }, userId);
    // Refresh tokens and device tokens go with their sessions.
    for (const table of [sessions, passkeys, passkeyChallenges, venueOperators]) {
      await tx.delete(table).where(eq(table.userId, userId));
    }
    // The answer kept for a retry of the call that linked an operator has their phone and name.
    await tx.delete(idempotencyKeys).where(sql`${idempotencyKeys.answer}->>'userId' = ${userId}`);
    await forgetCodes(tx, context.settings, phone);
    if (lastSeen.blocked) await leaveBlockWithPhone(tx, phone, lastSeen.blockReason);
    await tx
      .update(users)
      .set({ name: null, phone: null, cityId: null, blockReason: null, deletedAt: toIso(now) })
      .where(eq(users.id, userId));
    return lastSeen;
  });
}

/** A venue may never mark an order delivered. That must not keep a deleted customer's address. */
export async function eraseLingeringAddresses({ db, clock }: Context): Promise<void> {
  const deletedCustomer = db
    .select()
    .from(users)
    .where(and(eq(users.id, orders.userId), isNotNull(users.deletedAt)));
  await db
    .update(orders)
    .set(withoutAddress)
    .where(
      and(
        isLive(orders.status),
        isNotNull(orders.address),
        lte(orders.dueAt, toIso(clock() - DAY)),
        exists(deletedCustomer),
      ),
    );
}
