import { toIso } from '@yuzhny-stol/contract';
import { and, eq } from 'drizzle-orm';
import type { Actor } from '../platform/actor';
import { digest } from '../platform/digest';
import { Refusal } from '../platform/refusal';
import type { Context } from './context';
import { onlyRow } from './queries';
import { idempotencyKeys } from './tables/idempotency';

interface CreateRequest {
  caller: Actor;
  headers: { 'idempotency-key'?: string };
  params?: object;
  body?: unknown;
}

/** Creates a record or, for a key that the caller has used before, answers as the first time. */
export async function createOnce<Created extends object>(
  context: Context,
  { caller: { userId }, headers, params, body }: CreateRequest,
  create: (context: Context) => Promise<Created>,
): Promise<Created> {
  const key = headers['idempotency-key'];
  if (key === undefined) return create(context);

  const requestHash = digest(JSON.stringify([params, body]));
  const thisKey = and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key));
  return context.db.transaction(async (db) => {
    // A retry that overtakes the first call waits here until that has committed.
    const claimed = await db
      .insert(idempotencyKeys)
      .values({ userId, key, requestHash, createdAt: toIso(context.clock()) })
      .onConflictDoNothing()
      .returning({ key: idempotencyKeys.key });
    if (claimed.length > 0) {
      const answer = await create({ ...context, db });
      await db.update(idempotencyKeys).set({ answer }).where(thisKey);
      return answer;
    }

    const first = onlyRow(await db.select().from(idempotencyKeys).where(thisKey));
    const answer = first.answer as Created & { id?: string };
    if (first.requestHash === requestHash) return answer;
    throw new Refusal('idempotency_conflict', 'This key was used for another request', {
      id: answer.id,
    });
  });
}
