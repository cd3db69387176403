import { DAY, toIso, type SignedIn, type TokenPair } from '@yuzhny-stol/contract';
import { and, eq, gt, ne } from 'drizzle-orm';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { onlyRow } from '../database/queries';
import { refreshTokens, sessions } from '../database/tables/auth';
import { digest, randomToken } from '../platform/digest';
import { signAccessToken, type SessionRef } from './access-tokens';
import { lockUser, notSignedIn, readUser } from './users';

/** A device that stays away this long has to sign in again. */
export const SESSION_IDLE_LIFE = 90 * DAY;

async function issueTokens(
  context: Context,
  session: SessionRef,
  parentHash: string | null,
): Promise<TokenPair> {
  const refreshToken = randomToken();
  await context.db.insert(refreshTokens).values({
    hash: digest(refreshToken),
    sessionId: session.sessionId,
    parentHash,
    createdAt: toIso(context.clock()),
  });
  return { accessToken: signAccessToken(context, session), refreshToken };
}

export function startSession(context: Context, userId: string): Promise<SignedIn> {
  return context.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const { sessionId } = onlyRow(
      await tx
        .insert(sessions)
        .values({ userId, refreshedAt: toIso(context.clock()) })
        .returning({ sessionId: sessions.id }),
    );
    const inside = { ...context, db: tx };
    const tokens = await issueTokens(inside, { userId, sessionId }, null);
    return { ...tokens, user: await readUser(inside, userId) };
  });
}

export async function endSession(db: Database, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function endOtherSessions(
  db: Database,
  { userId, sessionId }: SessionRef,
): Promise<{ ended: number }> {
  const ended = await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.id, sessionId)))
    .returning({ id: sessions.id });
  return { ended: ended.length };
}

/**
 * A used token is honoured until its successor is used, since a reply can be lost.
 * After that only a copy can present it, so the whole session is revoked.
 */
export async function refreshSession(context: Context, refreshToken: string): Promise<TokenPair> {
  const hash = digest(refreshToken);
  const now = context.clock();
  const tokens = await context.db.transaction(async (tx) => {
    const [session] = await tx
      .select({
        sessionId: sessions.id,
        userId: sessions.userId,
        lastUsed: sessions.lastUsedTokenHash,
        parentHash: refreshTokens.parentHash,
      })
      .from(refreshTokens)
      .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
      .where(
        and(eq(refreshTokens.hash, hash), gt(sessions.refreshedAt, toIso(now - SESSION_IDLE_LIFE))),
      )
      .for('update', { of: sessions });
    if (!session) return null;
    if (session.lastUsed !== hash && session.lastUsed !== session.parentHash) {
      await endSession(tx, session.sessionId);
      return null;
    }
    await tx
      .update(sessions)
      .set({ lastUsedTokenHash: hash, refreshedAt: toIso(now) })
      .where(eq(sessions.id, session.sessionId));
    return issueTokens({ ...context, db: tx }, session, hash);
  });
  if (tokens) return tokens;
  await context.changes.caughtUp();
  throw notSignedIn();
}
