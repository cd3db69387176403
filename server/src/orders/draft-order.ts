import { randomUUID } from 'node:crypto';
import {
  MINUTE,
  responseDeadline,
  toIso,
  type OrderRequest,
  type Receipt,
} from '@yuzhny-stol/contract';
import { v7 as timeOrderedUuid } from 'uuid';
import { invalidInput } from '../platform/refusal';
import type { VenueRow } from '../venues/venue-rows';
import type { NewOrder } from './store-order';

function changeFromOf({ payMethod, changeFrom }: OrderRequest, total: number): number | null {
  if (payMethod !== 'cash' || !changeFrom) return null;
  if (changeFrom < total)
    throw invalidInput({ field: 'changeFrom', rule: 'too_small', limit: total });
  return changeFrom;
}

export function draftOrder(
  userId: string,
  venue: VenueRow,
  request: OrderRequest,
  receipt: Receipt,
  now: number,
): NewOrder {
  const id = timeOrderedUuid();
  const at = toIso(now);
  const scheduledAt = request.scheduledAt ?? null;
  return {
    id,
    ...receipt,
    userId,
    venueId: venue.id,
    venue: { id: venue.id, name: venue.name, logoUrl: venue.logoUrl, phone: venue.phone },
    channel: 'online',
    status: 'submitted',
    address: request.address,
    payMethod: request.payMethod,
    changeFrom: changeFromOf(request, receipt.total),
    declineGift: request.declineGift ?? false,
    scheduledAt,
    respondBy: toIso(responseDeadline(venue, now, scheduledAt)),
    dueAt: scheduledAt ?? toIso(now + venue.deliveryMinutes * MINUTE),
    dueMovedAt: null,
    rejectReason: null,
    reviewId: null,
    lines: receipt.lines.map((line) => ({ id: randomUUID(), orderId: id, ...line })),
    events: [{ status: 'submitted', at }],
    createdAt: at,
    updatedAt: at,
  };
}
