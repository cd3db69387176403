import { endpoints, type ModeratedReview, type Page, type Review } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export function fetchAllReviews(
  query: { venueId?: string; cursor?: string },
  signal: AbortSignal,
): Promise<Page<ModeratedReview>> {
  return send(endpoints.allReviews, { query, signal });
}

export function hideReview(id: string, reason: string): Promise<Review> {
  return send(endpoints.hideReview, { params: { id }, body: { reason } });
}

export function keepReview(id: string): Promise<Review> {
  return send(endpoints.keepReview, { params: { id } });
}
