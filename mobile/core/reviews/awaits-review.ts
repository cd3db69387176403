import type { Order } from '@yuzhny-stol/contract';

export function awaitsReview({ status, reviewId }: Pick<Order, 'status' | 'reviewId'>): boolean {
  return status === 'delivered' && reviewId === null;
}
