import { nextOpening, RESPONSE_WINDOW, toIso, UNANSWERED_TO_PAUSE } from '@yuzhny-stol/contract';
import { and, desc, eq, gte, or, sql } from 'drizzle-orm';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { onlyRow } from '../database/queries';
import { hasEnded, isLive, orderEvents, orders } from '../database/tables/orders';
import { venues } from '../database/tables/venues';
import { venueRowJson } from '../venues/venue-rows';
import { editVenue } from '../venues/venues';

/** The timer rejects an order within seconds. One that it reached later ran out while we were down. */
const ranOutWhileUp = sql`${orders.updatedAt} between ${orders.respondBy}
  and ${orders.respondBy} + interval '1 minute'`;

/** When the earliest of the venue's last few unanswered orders ran out, if there are enough. */
async function startOfSilence(
  db: Database,
  venueId: string,
  lastPauseAt: string | null,
): Promise<string | undefined> {
  const timeBeganSincePause = lastPauseAt
    ? gte(orders.respondBy, toIso(Date.parse(lastPauseAt) + RESPONSE_WINDOW))
    : undefined;
  const [earliest] = await db
    .select({ at: orders.updatedAt })
    .from(orders)
    .where(
      and(
        eq(orders.venueId, venueId),
        hasEnded(orders.status),
        eq(orders.status, 'rejected'),
        ranOutWhileUp,
        timeBeganSincePause,
      ),
    )
    .orderBy(desc(orders.updatedAt))
    .offset(UNANSWERED_TO_PAUSE - 1)
    .limit(1);
  return earliest?.at;
}

async function hasAnsweredSince(db: Database, venueId: string, since: string): Promise<boolean> {
  const answers = await db
    .select({ id: orders.id })
    .from(orders)
    .innerJoin(orderEvents, eq(orderEvents.orderId, orders.id))
    .where(
      and(
        eq(orders.venueId, venueId),
        or(isLive(orders.status), and(hasEnded(orders.status), gte(orders.updatedAt, since))),
        sql`${orderEvents.status} in ('accepted', 'rejected')`,
        sql`${orderEvents.at} >= ${since} and ${orderEvents.at} < ${orders.respondBy}`,
      ),
    )
    .limit(1);
  return answers.length > 0;
}

/** Stops a venue that leaves orders unanswered from taking more, until its next opening period. */
export async function pauseIfSilent(context: Context, venueId: string): Promise<void> {
  const now = context.clock();
  await context.db.transaction(async (db) => {
    const { venue, lastPauseAt } = onlyRow(
      await db
        .select({ venue: venueRowJson, lastPauseAt: venues.lastAutomaticPauseAt })
        .from(venues)
        .where(eq(venues.id, venueId))
        .for('no key update'),
    );
    const since = await startOfSilence(db, venueId, lastPauseAt);
    if (!since || (await hasAnsweredSince(db, venueId, since))) return;

    const pausedUntil = toIso(nextOpening({ ...venue, pausedUntil: null }, now));
    const pausedForLonger = venue.pausedUntil !== null && venue.pausedUntil > pausedUntil;
    await editVenue({ ...context, db }, venueId, {
      lastAutomaticPauseAt: toIso(now),
      ...(!pausedForLonger && { pausedUntil, pausedAutomatically: true }),
    });
  });
}
