import type { ProfileChanges, User } from '@yuzhny-stol/contract';
import { and, eq, isNull } from 'drizzle-orm';
import { readUser } from '../auth/users';
import { requireActiveCity } from '../cities/cities';
import type { Context } from '../database/context';
import { changesTo } from '../database/queries';
import { users } from '../database/tables/users';

export async function editProfile(
  context: Context,
  userId: string,
  changes: ProfileChanges,
): Promise<User> {
  if (changes.cityId) await requireActiveCity(context.db, changes.cityId);
  await context.db
    .update(users)
    .set(changesTo(userId, changes))
    .where(and(eq(users.id, userId), isNull(users.deletedAt)));
  return readUser(context, userId);
}
