import { orderStatuses, type OrderStatus } from '@yuzhny-stol/contract';
import { hasErrorCode } from '@/core/api/api-error';

/** When a move was refused because another got there first, the status that the order has now. */
export function statusAfterLostRace(error: unknown): OrderStatus | undefined {
  if (!hasErrorCode(error, 'illegal_move')) return undefined;
  return orderStatuses.find((status) => status === error.details.status);
}
