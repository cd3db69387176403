import type { Order, OrderPulse, OrderStatus } from '@yuzhny-stol/contract';

/** Only the fields that tell one state of an order from another. */
export function orderIn(status: OrderStatus, fields: Partial<Order> = {}): Order {
  return { id: 'order', number: 1042, status, reviewId: null, ...fields } as Order;
}

export function pulseOf(status: OrderStatus, fields: Partial<OrderPulse> = {}): OrderPulse {
  return {
    id: 'order',
    number: 1042,
    status,
    venueName: 'Тихий дворик',
    rejectReason: null,
    pointsSpent: 0,
    pointsEarned: 54,
    updatedAt: '2027-01-01T12:00:00.000Z',
    ...fields,
  };
}
