import type { Order, OrderRequest } from '@yuzhny-stol/contract';
import { eq, sql } from 'drizzle-orm';
import { requireNotBlocked } from '../auth/caller';
import { notSignedIn } from '../auth/users';
import type { Database } from '../database/engine';
import { jsonOne } from '../database/json';
import { onlyRow } from '../database/queries';
import { orders } from '../database/tables/orders';
import { users } from '../database/tables/users';
import { oncePer } from '../platform/once-per';
import { Refusal } from '../platform/refusal';
import { readOrder } from './history';
import { madeByKey } from './order-rows';
import { madeOrder } from './request-hash';

interface Submit {
  userId: string;
  key: string;
  request: OrderRequest;
}

const accountAndKey = oncePer((db: Database) =>
  db
    .select({
      blocked: users.blocked,
      deletedAt: users.deletedAt,
      earlier: jsonOne(
        { id: orders.id, requestHash: orders.requestHash, address: orders.address },
        sql`from ${orders} where ${madeByKey}`,
      ),
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('account_and_key'),
);

/**
 * Looks for what comes before any refusal: a deleted account, the order that this key has already
 * made, a block. Only a refused submit pays for this read, since the write admits none of them.
 */
export async function replayOrRefuse(
  db: Database,
  { userId, key, request }: Submit,
  refusal: Refusal,
): Promise<Order> {
  const { earlier, ...account } = onlyRow(await accountAndKey(db).execute({ userId, key }));
  if (account.deletedAt) throw notSignedIn();
  if (earlier) {
    if (madeOrder(request, earlier)) return readOrder(db, userId, earlier.id);
    throw new Refusal('idempotency_conflict', 'This Idempotency-Key was used for another order');
  }
  requireNotBlocked(account);
  throw refusal;
}
