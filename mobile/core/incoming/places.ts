import type { IncomingOrder } from '@yuzhny-stol/contract';
import { triage, type OrderGroup } from './triage';

/** A row of Incoming orders: a group's heading, or an order. */
export type Place = { id: OrderGroup; count: number } | IncomingOrder;

export function isOrder(place: Place): place is IncomingOrder {
  return 'status' in place;
}

export function toPlaces(orders: readonly IncomingOrder[], now: number): Place[] {
  return triage(orders, now).flatMap((section) => [
    { id: section.group, count: section.orders.length },
    ...section.orders,
  ]);
}

/** Where two lists begin to put different things in a place. Any heading stands for another. */
export function firstDifference(shown: Place[], wanted: Place[]): number {
  const holder = (place?: Place): string | undefined => place && (isOrder(place) ? place.id : '');
  const index = shown.findIndex((place, at) => holder(place) !== holder(wanted[at]));
  return index < 0 ? shown.length : index;
}

/** True when showing `wanted` would take an order that is still live from where it stands. */
export function displacesAnOrder(shown: Place[], wanted: Place[]): boolean {
  const live = new Set(wanted.filter(isOrder).map(({ id }) => id));
  return shown.slice(firstDifference(shown, wanted)).some(({ id }) => live.has(id));
}
