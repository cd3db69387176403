import type { Order } from '@yuzhny-stol/contract';
import type { Actor } from '../platform/actor';
import { Refusal } from '../platform/refusal';

/**
 * Tells an order of the operator's venues from any other. It refuses one that they placed
 * themselves before they were linked: delivering it would mint points.
 */
export function operatedBy(operator: Actor): (order: Pick<Order, 'userId' | 'venueId'>) => boolean {
  return ({ userId, venueId }) => {
    if (!operator.operatedVenueIds.includes(venueId)) return false;
    if (userId !== operator.userId) return true;
    throw new Refusal('forbidden', 'An operator cannot handle their own order');
  };
}
