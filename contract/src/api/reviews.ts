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
  allReviews: {
    method: 'GET',
    path: '/admin/reviews',
    summary: 'Reviews of every venue, or of one, newest first',
    access: 'admin',
    query: paged.extend({ venueId: idField.optional() }),
    response: pageOf(moderatedReviewSchema),
  },
  hideReview: {
    method: 'POST',
    path: '/admin/reviews/:id/hide',
    summary: "Replace a review's text with a reason. Its stars still count",
    access: 'admin',
    params: byId,
    body: z.object({ reason: reasonField }),
    response: reviewSchema,
  },
} as const satisfies Record<string, Endpoint>;
