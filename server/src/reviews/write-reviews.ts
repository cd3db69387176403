import { toIso, type Review, type ReviewDraft } from '@yuzhny-stol/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { orders } from '../database/tables/orders';
import { reviews } from '../database/tables/reviews';
import { venues } from '../database/tables/venues';
import { found, Refusal } from '../platform/refusal';
import { settleReports } from './moderation';
import { readReview } from './read-reviews';

export function postReview(
  { db, clock }: Context,
  userId: string,
  draft: ReviewDraft,
): Promise<Review> {
  return db.transaction(async (tx) => {
    const [order] = await tx
      .select({ venueId: orders.venueId, status: orders.status })
      .from(orders)
      .where(and(eq(orders.id, draft.orderId), eq(orders.userId, userId)));
    const { venueId, status } = found(order, 'order');
    if (status !== 'delivered')
      throw new Refusal('not_delivered', 'Only a delivered order can be reviewed');

    const [review] = await tx
      .insert(reviews)
      .values({ ...draft, venueId, userId, createdAt: toIso(clock()) })
      .onConflictDoNothing()
      .returning({ id: reviews.id });
    if (!review) throw new Refusal('already_reviewed', 'This order has a review already');

    const count = sql`star_counts[${draft.stars}]`;
    await tx.execute(sql`update ${venues} set ${count} = ${count} + 1 where id = ${venueId}`);
    return readReview(tx, review.id);
  });
}

/** The stars stay in the rating. */
export function hideReview(db: Database, id: string, hiddenReason: string): Promise<Review> {
  return db.transaction(async (tx) => {
    await tx.update(reviews).set({ hiddenReason }).where(eq(reviews.id, id));
    return settleReports(tx, id);
  });
}
