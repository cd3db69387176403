import { endpoints, type ModeratedReview, type Page, type Review } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export function fetchAllReviews(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<ModeratedReview>> {
  return send(endpoints.allReviews, { query: { cursor }, signal });
}

export function hideReview(id: string, reason: string): Promise<Review> {
  return send(endpoints.hideReview, { params: { id }, body: { reason } });
}
