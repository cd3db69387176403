import type { Blocker } from '../records/quote';
import { deliverySlots, type DeliverySchedule } from './opening-hours';

/**
 * How near a venue is to delivering the food that was asked for, the nearest first:
 * - `now`: it takes this order.
 * - `later`: it is closed, and takes it for a slot.
 * - `stand_ins`: it would, once the customer accepts a dish that is not the same.
 * - `blocked`: checkout would refuse the cart.
 * - `incomplete`: a dish is lacking.
 */
export const readinesses = ['now', 'later', 'stand_ins', 'blocked', 'incomplete'] as const;
export type Readiness = (typeof readinesses)[number];

/** When a venue that these blockers call closed can first deliver. Null for any other. */
export function firstSlotOf(
  venue: DeliverySchedule,
  blockers: readonly Blocker[],
  now: number,
): number | null {
  const closed = blockers.some(({ code }) => code === 'venue_closed');
  return closed ? (deliverySlots(venue, now)[0] ?? null) : null;
}

/** The readiness of a cart that holds all that was asked for. */
export function cartReadiness(blockers: readonly Blocker[], hasSlot: boolean): Readiness {
  if (blockers.length === 0) return 'now';
  return hasSlot && blockers.every(({ code }) => code === 'venue_closed') ? 'later' : 'blocked';
}

export interface Contender {
  readiness: Readiness;
  /** The least that can be paid there, so a gift is never counted as money. */
  total: number;
}

/** For `sort`: the best first. */
export function byReadinessAndTotal(a: Contender, b: Contender): number {
  return readinesses.indexOf(a.readiness) - readinesses.indexOf(b.readiness) || a.total - b.total;
}

export interface Cheapest<Entry> {
  /** All that ask the least, in the order given. Empty where nobody can be named. */
  winners: Entry[];
  /** The distance to the next that competes, if any does. */
  margin: number | null;
}

/** Closed venues compete only when no open one can. */
export function findCheapest<Entry extends Contender>(entries: readonly Entry[]): Cheapest<Entry> {
  const open = entries.filter(({ readiness }) => readiness === 'now');
  const rivals = open.length > 0 ? open : entries.filter(({ readiness }) => readiness === 'later');
  const totals = rivals.map(({ total }) => total);
  const least = Math.min(...totals);
  const next = Math.min(...totals.filter((total) => total > least));
  return {
    winners: rivals.filter(({ total }) => total === least),
    margin: next < Infinity ? next - least : null,
  };
}
