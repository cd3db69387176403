import type { Order } from '@yuzhny-stol/contract';
import { awaitsOpening } from '@/core/orders/timeline';

type Timed = Pick<Order, 'status' | 'createdAt' | 'respondBy' | 'dueAt'>;

export function isUnanswered({ status }: Pick<Order, 'status'>): boolean {
  return status === 'submitted';
}

/** Milliseconds left to answer, or null while the venue's time has not begun. */
export function timeToAnswer(order: Timed, now: number): number | null {
  if (!order.respondBy || awaitsOpening(order, now)) return null;
  return Math.max(0, Date.parse(order.respondBy) - now);
}

/** Only an order whose time is running out rings, so a pre-order lets the night pass in peace. */
export function shouldRing(order: Timed, now: number): boolean {
  return isUnanswered(order) && Boolean(timeToAnswer(order, now));
}

/** The most pressing first: by the deadline to answer, and then by when delivery is due. */
export function triage<Item extends Timed>(
  orders: readonly Item[],
): { unanswered: Item[]; underWay: Item[] } {
  const by = (field: 'respondBy' | 'dueAt') => (a: Item, b: Item) =>
    Date.parse(a[field] ?? a.createdAt) - Date.parse(b[field] ?? b.createdAt);
  return {
    unanswered: orders.filter(isUnanswered).sort(by('respondBy')),
    underWay: orders.filter((order) => !isUnanswered(order)).sort(by('dueAt')),
  };
}
