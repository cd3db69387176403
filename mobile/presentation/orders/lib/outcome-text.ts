import { NO_RESPONSE_REASON, type OrderProgress } from '@yuzhny-stol/contract';
import type { TFunction } from 'i18next';

type Outcome = Pick<OrderProgress, 'status' | 'rejectReason' | 'pointsSpent' | 'pointsEarned'>;

/** How an order ended for the customer, a line each: why it was rejected, and what the points did. */
export function wordOutcome(order: Outcome, t: TFunction<['orders', 'common']>): string[] {
  const { status, rejectReason, pointsSpent, pointsEarned } = order;
  const points = (count: number): string => t('common:points', { count });
  const lines: string[] = [];
  if (rejectReason) {
    const reason = rejectReason === NO_RESPONSE_REASON ? t('noResponse') : rejectReason;
    lines.push(t('reason', { reason }));
  }
  if (status === 'delivered' && pointsEarned > 0) {
    lines.push(t('earned', { points: points(pointsEarned) }));
  }
  if ((status === 'rejected' || status === 'cancelled') && pointsSpent > 0) {
    lines.push(t('refunded', { points: points(pointsSpent) }));
  }
  return lines;
}
