import { z } from 'zod';
import { idField, reasonField } from '../input/fields';
import { moderatedReviewSchema, reviewDraftSchema, reviewSchema } from '../records/review';
import { byId, paged, pageOf, type Endpoint } from './endpoint';

export const reviewEndpoints = {
  venueReviews: {
    method: 'GET',
    path: '/venues/:id/reviews',
    summary: "A venue's reviews, newest first",
    access: 'public',
    params: byId,
    query: paged,
    response: pageOf(reviewSchema),
  },
  postReview: {
    method: 'POST',
    path: '/reviews',
    summary: 'Review a delivered order, once',
    access: 'user',
    body: reviewDraftSchema,
    response: reviewSchema,
    status: 201,
  },
  reportReview: {
    method: 'POST',
    path: '/reviews/:id/report',
    summary: 'Ask the administrator to look at a review that breaks the law',
    access: 'user',
    params: byId,
    body: z.object({ reason: reasonField }),
    response: reviewSchema,
  },
  allReviews: {
    method: 'GET',
    path: '/admin/reviews',
    summary: 'Reviews of every venue, or of one: the reported ones, then the rest, newest first',
    access: 'admin',
    query: z.object({
      venueId: idField.optional(),
      cursor: z
        .string()
        .regex(/^r?\d{1,15}$/)
        .optional(),
    }),
    response: pageOf(moderatedReviewSchema),
  },
  hideReview: {
    method: 'POST',
    path: '/admin/reviews/:id/hide',
    summary: "Replace a review's text and author with a reason. Its stars still count",
    access: 'admin',
    params: byId,
    body: z.object({ reason: reasonField }),
    response: reviewSchema,
  },
  keepReview: {
    method: 'POST',
    path: '/admin/reviews/:id/keep',
    summary: "Dismiss a review's reports, and leave it as it is",
    access: 'admin',
    params: byId,
    response: reviewSchema,
  },
} as const satisfies Record<string, Endpoint>;
