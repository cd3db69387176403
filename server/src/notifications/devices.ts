import type { Device } from '@yuzhny-stol/contract';
import { eq } from 'drizzle-orm';
import type { SessionRef } from '../auth/access-tokens';
import { lockUser, notSignedIn } from '../auth/users';
import type { Database } from '../database/engine';
import { sessions } from '../database/tables/auth';
import { deviceTokens } from '../database/tables/notifications';

/** A token belongs to whoever signed in on the device last, and replaces that session's older one. */
export function registerDevice(
  db: Database,
  { userId, sessionId }: SessionRef,
  { token, platform }: Device,
): Promise<void> {
  return db.transaction(async (tx) => {
    // A sign-out or a deletion may be under way. The locks are taken in a deletion's order.
    await lockUser(tx, userId);
    const [session] = await tx
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('key share');
    if (!session) throw notSignedIn();
    await tx.delete(deviceTokens).where(eq(deviceTokens.sessionId, sessionId));
    const owner = { userId, sessionId, platform };
    await tx
      .insert(deviceTokens)
      .values({ token, ...owner })
      .onConflictDoUpdate({ target: deviceTokens.token, set: owner });
  });
}
