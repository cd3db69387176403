import { endpoints, type Page, type Review, type ReviewDraft } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export function fetchVenueReviews(
  venueId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Review>> {
  return send(endpoints.venueReviews, { params: { id: venueId }, query: { cursor }, signal });
}

export function postReview(draft: ReviewDraft): Promise<Review> {
  return send(endpoints.postReview, { body: draft });
}

export function reportReview(id: string, reason: string): Promise<Review> {
  return send(endpoints.reportReview, { params: { id }, body: { reason } });
}
