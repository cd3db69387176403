import { eq } from 'drizzle-orm';
import type { Database } from '../database/engine';
import { blockedPhones, users } from '../database/tables/users';
import { lastingPhoneHash } from '../points/ledger';

// Deleting an account and registering again must not lift its block.

export async function leaveBlockWithPhone(
  tx: Database,
  phone: string,
  reason: string | null,
): Promise<void> {
  await tx.insert(blockedPhones).values({ phoneHash: await lastingPhoneHash(tx, phone), reason });
}

export async function takeOverBlock(tx: Database, userId: string, phone: string): Promise<void> {
  const [block] = await tx
    .delete(blockedPhones)
    .where(eq(blockedPhones.phoneHash, await lastingPhoneHash(tx, phone)))
    .returning();
  if (!block) return;
  await tx
    .update(users)
    .set({ blocked: true, blockReason: block.reason })
    .where(eq(users.id, userId));
}
