import type { Page, Review } from '@yuzhny-stol/contract';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { createAnswerCache } from '../database/answer-cache';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { jsonObject } from '../database/json';
import { PAGE_SIZE, positionOf, toPage } from '../database/queries';
import { reviews } from '../database/tables/reviews';
import { users } from '../database/tables/users';
import type { SharedAnswer } from '../platform/answers';
import { jsonBytes } from '../platform/json-bytes';
import { found } from '../platform/refusal';
import { requireVenue } from '../venues/venues';

const isShown = sql`${reviews.hiddenReason} is null`;

export const reviewFields = {
  id: reviews.id,
  orderId: reviews.orderId,
  venueId: reviews.venueId,
  userId: sql<
    string | null
  >`(select ${users.id} from ${users} where ${users.id} = ${reviews.userId} and ${users.deletedAt} is null)`,
  // Neither leaves the database once hidden: the name may be the insult.
  authorName: sql<
    string | null
  >`(select ${users.name} from ${users} where ${users.id} = ${reviews.userId} and ${isShown})`,
  text: sql<string | null>`case when ${isShown} then ${reviews.text} end`,
  stars: reviews.stars,
  hidden: sql<boolean>`${reviews.hiddenReason} is not null`,
  hiddenReason: reviews.hiddenReason,
  createdAt: reviews.createdAt,
};

const reviewJson: SQL<Review> = jsonObject(reviewFields);

async function readPage(db: Database, venueId: string, cursor?: string): Promise<Page<Review>> {
  const rows = await db
    .select({ cursor: reviews.seq, item: reviewJson })
    .from(reviews)
    .where(and(lt(reviews.seq, positionOf(cursor)), eq(reviews.venueId, venueId)))
    .orderBy(desc(reviews.seq))
    .limit(PAGE_SIZE + 1);
  return toPage(rows);
}

export async function readReview(db: Database, id: string): Promise<Review> {
  const [row] = await db.select({ review: reviewJson }).from(reviews).where(eq(reviews.id, id));
  return found(row, 'review').review;
}

const cachedReviews = createAnswerCache<Page<Review>>();

export function readVenueReviews(
  context: Context,
  venueId: string,
  cursor?: string,
): SharedAnswer<Page<Review>> {
  return cachedReviews(context, `venue:${venueId}`, cursor ?? '', async () => {
    const page = await readPage(context.db, venueId, cursor);
    if (page.items.length === 0) await requireVenue(context.db, venueId);
    return { json: jsonBytes(page) };
  });
}
