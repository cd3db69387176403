import { HOUR, isOpenAt, type Order, type Schedule } from '@yuzhny-stol/contract';
import { awaitsOpening } from '@/core/orders/timeline';

type Timed = Pick<Order, 'status' | 'createdAt' | 'respondBy' | 'dueAt' | 'scheduledAt'>;

export const orderGroups = ['new', 'kitchen', 'onWay', 'later', 'overdue'] as const;
export type OrderGroup = (typeof orderGroups)[number];

/** An order for a slot further off than this is not yet the kitchen's concern. */
const COOKING_HORIZON = 2 * HOUR;
/** An order this far past its time was most likely delivered, and never marked. */
const LONG_OVERDUE = 2 * HOUR;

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

/** True when the venue has since paused or closed for the slot that the order is due in. */
export function isOutsideHours(
  { scheduledAt, dueAt }: Timed,
  venue: Schedule,
  now: number,
): boolean {
  if (!scheduledAt || !dueAt) return false;
  const due = Date.parse(dueAt);
  return due > now && !isOpenAt(venue, due) && !isOpenAt(venue, Date.parse(scheduledAt));
}

function groupOf(order: Timed, now: number): OrderGroup {
  if (isUnanswered(order)) return awaitsOpening(order, now) ? 'later' : 'new';
  const dueIn = Date.parse(order.dueAt ?? order.createdAt) - now;
  if (dueIn < -LONG_OVERDUE) return 'overdue';
  if (order.status === 'on_way') return 'onWay';
  const waits = order.status === 'accepted' && order.scheduledAt && dueIn > COOKING_HORIZON;
  return waits ? 'later' : 'kitchen';
}

/** The groups that hold any order. New orders go by their deadline, the rest by when they are due. */
export function triage<Item extends Timed>(
  orders: readonly Item[],
  now: number,
): { group: OrderGroup; orders: Item[] }[] {
  return orderGroups
    .map((group) => {
      const moment = (order: Item): number =>
        Date.parse((group === 'new' ? order.respondBy : order.dueAt) ?? order.createdAt);
      const members = orders.filter((order) => groupOf(order, now) === group);
      return { group, orders: members.sort((a, b) => moment(a) - moment(b)) };
    })
    .filter((section) => section.orders.length > 0);
}
