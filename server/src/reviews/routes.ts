import { endpoints } from '@yuzhny-stol/contract';
import type { Serve } from '../platform/router';
import type { Context } from '../database/context';
import { readAllReviews, readVenueReviews } from './read-reviews';
import { hideReview, postReview } from './write-reviews';

export function reviewRoutes(serve: Serve, context: Context): void {
  const { db } = context;
  serve(endpoints.venueReviews, ({ params, query }) =>
    readVenueReviews(context, params.id, query.cursor),
  );
  serve(endpoints.postReview, ({ caller, body }) => postReview(context, caller.userId, body));
  serve(endpoints.allReviews, ({ query }) => readAllReviews(db, query));
  serve(endpoints.hideReview, ({ params, body }) => hideReview(db, params.id, body.reason));
}
