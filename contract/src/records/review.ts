import { z } from 'zod';
import { idField, text, whole } from '../input/fields';
import { limits } from '../input/limits';
import { count, id, instant } from './shared';

export const reviewSchema = z.object({
  id,
  orderId: id,
  venueId: id,
  /** Null once the author's account has been deleted. */
  userId: id.nullable(),
  /** Null then too, and for a hidden review. */
  authorName: z.string().nullable(),
  stars: count,
  /** Null for a hidden review. */
  text: z.string().nullable(),
  hidden: z.boolean(),
  hiddenReason: z.string().nullable(),
  createdAt: instant,
});
export type Review = z.infer<typeof reviewSchema>;

export const moderatedReviewSchema = reviewSchema.extend({
  venueName: z.string(),
  /** The reports that have not been ruled on, and the latest few of them. */
  reportCount: count,
  reports: z.array(z.object({ reason: z.string(), createdAt: instant })),
});
export type ModeratedReview = z.infer<typeof moderatedReviewSchema>;

export const reviewDraftSchema = z.object({
  orderId: idField,
  stars: whole(1, 5),
  text: text(limits.reviewMin, limits.reviewMax),
});
export type ReviewDraft = z.infer<typeof reviewDraftSchema>;
