import { deliverySlots, isOpenAt, type Blocker } from '@yuzhny-stol/contract';
import type { StoredVenue } from './stored-venue';

interface Attempt {
  subtotal: number;
  scheduledAt?: string | null;
  ownVenue?: boolean;
  lineBlockers?: Blocker[];
  pointsMissing?: number;
}

/** All that stands in an order's way, the hardest to mend first. */
export function findBlockers({ row }: StoredVenue, attempt: Attempt, now: number): Blocker[] {
  const { subtotal, scheduledAt, ownVenue, lineBlockers = [], pointsMissing = 0 } = attempt;
  const blockers: Blocker[] = [];
  if (!row.takesOrders) blockers.push({ code: 'venue_unavailable' });
  if (ownVenue) blockers.push({ code: 'own_venue' });
  blockers.push(...lineBlockers);
  if (subtotal < row.minOrder)
    blockers.push({ code: 'below_min_order', missing: row.minOrder - subtotal });
  if (!scheduledAt) {
    if (!isOpenAt(row, now)) blockers.push({ code: 'venue_closed' });
  } else if (!deliverySlots(row, now).includes(Date.parse(scheduledAt))) {
    blockers.push({ code: 'slot_unavailable' });
  }
  if (pointsMissing > 0) blockers.push({ code: 'not_enough_points', missing: pointsMissing });
  return blockers;
}
