import type { Order } from '@yuzhny-stol/contract';
import { hasErrorCode } from '@/core/api/api-error';
import { cancelOrder, fetchOrder } from './services/orders.service';

/** A cancellation whose reply was lost may have gone through, and is then no failure. */
export async function cancelAndConfirm(id: string): Promise<Order> {
  try {
    return await cancelOrder(id);
  } catch (error) {
    if (!hasErrorCode(error, 'offline', 'timeout')) throw error;
    const order = await fetchOrder(id);
    if (order.status !== 'cancelled') throw error;
    return order;
  }
}
