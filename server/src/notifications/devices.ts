import type { Device } from '@yuzhny-stol/contract';
import type { SessionRef } from '../auth/access-tokens';
import type { Database } from '../database/engine';
import { deviceTokens } from '../database/tables/notifications';

/** A token belongs to whoever signed in on the device last. */
export async function registerDevice(
  db: Database,
  { userId, sessionId }: SessionRef,
  { token, platform }: Device,
): Promise<void> {
  const owner = { userId, sessionId, platform };
  await db
    .insert(deviceTokens)
    .values({ token, ...owner })
    .onConflictDoUpdate({ target: deviceTokens.token, set: owner });
}
