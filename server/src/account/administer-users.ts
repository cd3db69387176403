import { normalisePhone, type AdministeredUser, type Blocking } from '@yuzhny-stol/contract';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { userFields, withRole } from '../auth/users';
import type { Context } from '../database/context';
import { orders } from '../database/tables/orders';
import { users } from '../database/tables/users';
import { found } from '../platform/refusal';

async function usersWhere({ db, settings }: Context, condition: SQL): Promise<AdministeredUser[]> {
  const rows = await db.select(userFields).from(users).where(condition);
  return rows.map((row) => withRole(settings, row));
}

export async function readAdministeredUser(
  context: Context,
  id: string,
): Promise<AdministeredUser> {
  const [user] = await usersWhere(context, eq(users.id, id));
  return found(user, 'user');
}

/** `typed` is a whole phone, or an order's number as a screen shows it, such as `№ 1042`. */
export async function findUsers(context: Context, typed: string): Promise<AdministeredUser[]> {
  const phone = normalisePhone(typed);
  if (phone) return usersWhere(context, eq(users.phone, phone));

  const orderNumber = /^[^\d+]*(\d{1,9})$/.exec(typed.replace(/\s/g, ''))?.[1];
  if (!orderNumber) return [];
  const customer = context.db
    .select({ id: orders.userId })
    .from(orders)
    .where(eq(orders.number, Number(orderNumber)));
  return usersWhere(context, inArray(users.id, customer));
}

export async function blockUser(
  context: Context,
  id: string,
  { blocked, reason = null }: Blocking,
): Promise<AdministeredUser> {
  const [changed] = await context.db
    .update(users)
    .set({ blocked, blockReason: blocked ? reason : null })
    .where(and(eq(users.id, id), isNull(users.deletedAt)))
    .returning({ id: users.id });
  return readAdministeredUser(context, found(changed, 'user').id);
}
