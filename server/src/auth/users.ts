import type { AdministeredUser, Role, User } from '@yuzhny-stol/contract';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import type { RowOf } from '../database/json';
import { onlyRow } from '../database/queries';
import { users } from '../database/tables/users';
import { venueOperators } from '../database/tables/venues';
import { oncePer } from '../platform/once-per';
import { Refusal } from '../platform/refusal';
import type { Settings } from '../platform/settings';
import { grantSignupBonus } from '../points/ledger';
import { takeOverBlock } from './blocked-phones';

const linkedToUser = eq(venueOperators.userId, users.id);
export const operatedVenueIds: SQL<string[]> = sql`array_to_json(array(
  select ${venueOperators.venueId} from ${venueOperators} where ${linkedToUser}))`;

export function notSignedIn(details?: { accountDeleted: true }): Refusal {
  return new Refusal('unauthorized', 'Sign in first', details);
}

export function roleOf(settings: Settings, phone: string | null, operatedVenues: number): Role {
  if (phone !== null && settings.adminPhones.includes(phone)) return 'admin';
  return operatedVenues > 0 ? 'operator' : 'customer';
}

export const userFields = {
  id: users.id,
  phone: users.phone,
  name: users.name,
  cityId: users.cityId,
  pointsBalance: users.pointsBalance,
  operatedVenueIds: sql<string[]>`${operatedVenueIds}`,
  blocked: users.blocked,
  blockReason: users.blockReason,
  createdAt: users.createdAt,
};

export function withRole(settings: Settings, row: RowOf<typeof userFields>): AdministeredUser {
  return { ...row, role: roleOf(settings, row.phone, row.operatedVenueIds.length) };
}

const userQuery = oncePer((db: Database) =>
  db
    .select(userFields)
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('user'),
);

export async function readUser({ db, settings }: Context, userId: string): Promise<User> {
  const [row] = await userQuery(db).execute({ userId });
  if (!row?.phone || !row.name) throw notSignedIn();
  return { ...withRole(settings, row), phone: row.phone, name: row.name };
}

/** The phone's user, made nameless and without a bonus if there is none. Locks the row. */
export async function reserveUser(
  tx: Database,
  phone: string,
  createdAt: string,
): Promise<{ id: string; name: string | null }> {
  const user = onlyRow(
    await tx
      .insert(users)
      .values({ phone, createdAt })
      .onConflictDoUpdate({ target: users.phone, set: { deletedAt: null } })
      .returning({ id: users.id, name: users.name }),
  );
  if (user.name === null) await takeOverBlock(tx, user.id, phone);
  return user;
}

/** Registers the phone unless it has an account, whose name then stays. Returns the user's id. */
export async function registerUser(
  tx: Database,
  { phone, name, consent }: { phone: string; name: string; consent?: boolean },
  at: string,
): Promise<string> {
  const user = await reserveUser(tx, phone, at);
  if (user.name === null) {
    const consentedAt = consent ? at : null;
    await tx.update(users).set({ name, consentedAt }).where(eq(users.id, user.id));
    await grantSignupBonus(tx, { id: user.id, phone }, at);
  }
  return user.id;
}

/** Holds off a deletion until the transaction ends. Always taken before any order's lock. */
export async function lockUser(tx: Database, userId: string): Promise<{ phone: string }> {
  const [user] = await tx
    .select({ phone: users.phone })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update');
  if (!user?.phone) throw notSignedIn();
  return { phone: user.phone };
}
