import { endpoints } from '@yuzhny-stol/contract';
import { requireNotBlocked } from '../auth/caller';
import type { Context } from '../database/context';
import type { Serve } from '../platform/router';
import { readAllReviews, reportReview, settleReports } from './moderation';
import { readVenueReviews } from './read-reviews';
import { hideReview, postReview } from './write-reviews';

export function reviewRoutes(serve: Serve, context: Context): void {
  const { db } = context;
  serve(endpoints.venueReviews, ({ params, query }) =>
    readVenueReviews(context, params.id, query.cursor),
  );
  serve(endpoints.postReview, ({ caller, body }) => {
    requireNotBlocked(caller);
    return postReview(context, caller.userId, body);
  });
  serve(endpoints.reportReview, ({ caller, params, body }) => {
    requireNotBlocked(caller);
    return reportReview(context, caller.userId, params.id, body.reason);
  });
  serve(endpoints.allReviews, ({ query }) => readAllReviews(db, query));
  serve(endpoints.hideReview, ({ params, body }) => hideReview(db, params.id, body.reason));
  serve(endpoints.keepReview, ({ params }) => settleReports(db, params.id));
}
