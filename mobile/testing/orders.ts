import type { Order, OrderProgress, OrderStatus } from '@yuzhny-stol/contract';

/** Only the fields that tell one state of an order from another. */
export function orderIn(status: OrderStatus, fields: Partial<Order> = {}): Order {
  return { id: 'order', number: 1042, status, reviewId: null, ...fields } as Order;
}

export function progressOf(
  status: OrderStatus,
  fields: Partial<OrderProgress> = {},
): OrderProgress {
  return {
    id: 'order',
    number: 1042,
    status,
    venueName: 'Тихий дворик',
    rejectReason: null,
    pointsSpent: 0,
    pointsEarned: 54,
    dueAt: '2027-01-01T12:45:00.000Z',
    dueMovedAt: null,
    updatedAt: '2027-01-01T12:00:00.000Z',
    ...fields,
  };
}
