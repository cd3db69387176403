import type { ModeratedReview, Page, Review } from '@yuzhny-stol/contract';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { createAnswerCache } from '../database/answer-cache';
import type { Context } from '../database/context';
import type { Database } from '../database/engine';
import { jsonObject } from '../database/json';
import { PAGE_SIZE, positionOf, toPage } from '../database/queries';
import { reviews } from '../database/tables/reviews';
import { users } from '../database/tables/users';
import { venues } from '../database/tables/venues';
import type { SharedAnswer } from '../platform/answers';
import { jsonBytes } from '../platform/json-bytes';
import { found } from '../platform/refusal';
import { requireVenue } from '../venues/venues';

const reviewFields = {
  id: reviews.id,
  orderId: reviews.orderId,
  venueId: reviews.venueId,
  userId: sql<
    string | null
  >`(select ${users.id} from ${users} where ${users.id} = ${reviews.userId} and ${users.deletedAt} is null)`,
  authorName: sql<
    string | null
  >`(select ${users.name} from ${users} where ${users.id} = ${reviews.userId})`,
  stars: reviews.stars,
  // A hidden text never leaves the database.
  text: sql<string | null>`case when ${reviews.hiddenReason} is null then ${reviews.text} end`,
  hidden: sql<boolean>`${reviews.hiddenReason} is not null`,
  hiddenReason: reviews.hiddenReason,
  createdAt: reviews.createdAt,
};

const reviewJson: SQL<Review> = jsonObject(reviewFields);
const moderatedReviewJson: SQL<ModeratedReview> = jsonObject({
  ...reviewFields,
  venueName: sql<string>`(select ${venues.name} from ${venues} where ${venues.id} = ${reviews.venueId})`,
});

interface ReviewQuery {
  venueId?: string;
  cursor?: string;
}

async function readPage<Item>(
  db: Database,
  item: SQL<Item>,
  { venueId, cursor }: ReviewQuery,
): Promise<Page<Item>> {
  const rows = await db
    .select({ cursor: reviews.seq, item })
    .from(reviews)
    .where(
      and(lt(reviews.seq, positionOf(cursor)), venueId ? eq(reviews.venueId, venueId) : undefined),
    )
    .orderBy(desc(reviews.seq))
    .limit(PAGE_SIZE + 1);
  return toPage(rows as { cursor: number; item: Item }[]);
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
    const page = await readPage(context.db, reviewJson, { venueId, cursor });
    if (page.items.length === 0) await requireVenue(context.db, venueId);
    return { json: jsonBytes(page) };
  });
}

export function readAllReviews(db: Database, query: ReviewQuery): Promise<Page<ModeratedReview>> {
  return readPage(db, moderatedReviewJson, query);
}
