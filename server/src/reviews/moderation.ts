import { toIso, type ModeratedReview, type Page, type Review } from '@yuzhny-stol/contract';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { jsonList, jsonObject } from '../database/json';
import { PAGE_SIZE, positionOf, toPage } from '../database/queries';
import { reviewReports, reviews } from '../database/tables/reviews';
import { venues } from '../database/tables/venues';
import { found } from '../platform/refusal';
import { readReview, reviewFields } from './read-reviews';

const REPORTS_SHOWN = 3;
/** Begins the cursor of a page that ends among the reported reviews. */
const REPORTED = 'r';

const openReports = sql`from ${reviewReports}
  where ${reviewReports.reviewId} = ${reviews.id} and not ${reviewReports.settled}`;

const moderatedReviewJson: SQL<ModeratedReview> = jsonObject({
  ...reviewFields,
  venueName: sql<string>`(select ${venues.name} from ${venues} where ${venues.id} = ${reviews.venueId})`,
  reportCount: sql<number>`(select count(*) ${openReports})`,
  reports: jsonList(
    { reason: reviewReports.reason, createdAt: reviewReports.createdAt },
    sql`${openReports} order by ${reviewReports.createdAt} desc limit ${REPORTS_SHOWN}`,
  ),
});

export async function readAllReviews(
  db: Database,
  { venueId, cursor }: { venueId?: string; cursor?: string },
): Promise<Page<ModeratedReview>> {
  const amongReported = cursor?.startsWith(REPORTED) ?? true;
  const position = positionOf(cursor?.replace(REPORTED, ''));
  const rows = await db
    .select({ reported: reviews.reported, seq: reviews.seq, item: moderatedReviewJson })
    .from(reviews)
    .where(
      and(
        sql`(${reviews.reported}, ${reviews.seq}) < (${amongReported}, ${position})`,
        venueId ? eq(reviews.venueId, venueId) : undefined,
      ),
    )
    .orderBy(desc(reviews.reported), desc(reviews.seq))
    .limit(PAGE_SIZE + 1);
  return toPage(
    rows.map(({ reported, seq, item }) => ({ cursor: `${reported ? REPORTED : ''}${seq}`, item })),
  );
}

/** A user's report counts once, so it cannot bring back a review that has been ruled on. */
export function reportReview(
  { db, clock }: Context,
  userId: string,
  reviewId: string,
  reason: string,
): Promise<Review> {
  const theReview = eq(reviews.id, reviewId);
  return db.transaction(async (tx) => {
    const [review] = await tx.select().from(reviews).where(theReview).for('no key update');
    const { hiddenReason, reported } = found(review, 'review');
    if (hiddenReason === null) {
      const added = await tx
        .insert(reviewReports)
        .values({ reviewId, userId, reason, createdAt: toIso(clock()) })
        .onConflictDoNothing()
        .returning();
      if (added.length > 0 && !reported) {
        await tx.update(reviews).set({ reported: true }).where(theReview);
      }
    }
    return readReview(tx, reviewId);
  });
}

/** Takes the review off the reported ones. */
export function settleReports(db: Database, id: string): Promise<Review> {
  return db.transaction(async (tx) => {
    await tx.update(reviews).set({ reported: false }).where(eq(reviews.id, id));
    await tx.update(reviewReports).set({ settled: true }).where(eq(reviewReports.reviewId, id));
    return readReview(tx, id);
  });
}
