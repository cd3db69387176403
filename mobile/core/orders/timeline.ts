import { movesOpenTo, RESPONSE_WINDOW, type Order, type OrderStatus } from '@yuzhny-stol/contract';

export interface TimelineStep {
  status: OrderStatus;
  /** Null for a step that is still to come. */
  at: string | null;
}

/** Where the operator takes an order next when all goes well. */
export function nextStep(status: OrderStatus): OrderStatus | undefined {
  return movesOpenTo('operator', status).find((to) => to !== 'rejected');
}

function stepsAfter(status: OrderStatus): TimelineStep[] {
  const next = nextStep(status);
  return next ? [{ status: next, at: null }, ...stepsAfter(next)] : [];
}

export function timelineOf({ events, status }: Pick<Order, 'events' | 'status'>): TimelineStep[] {
  return [...events, ...stepsAfter(status)];
}

/** True for an order sent to a closed venue, until the venue opens and its time to answer begins. */
export function awaitsOpening(
  { respondBy, createdAt }: Pick<Order, 'respondBy' | 'createdAt'>,
  now: number,
): boolean {
  if (!respondBy) return false;
  // The device's idea of the time may lag a second behind an order that has just been placed.
  return Date.parse(respondBy) - RESPONSE_WINDOW > Math.max(now, Date.parse(createdAt));
}
