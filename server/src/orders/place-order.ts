import { randomUUID } from 'node:crypto';
import {
  MINUTE,
  responseDeadline,
  toIso,
  type Blocker,
  type Order,
  type OrderRequest,
  type Receipt,
} from '@yuzhny-stol/contract';
import { v7 as timeOrderedUuid } from 'uuid';
import { notSignedIn } from '../auth/users';
import type { Context } from '../database/context';
import { brokenRule } from '../database/queries';
import { digest } from '../platform/digest';
import { found, invalidInput, Refusal } from '../platform/refusal';
import { BALANCE_RULE } from '../points/ledger';
import { buildQuote, judgeCart } from '../quotes/quote-cart';
import type { VenueRow } from '../venues/venue-rows';
import { readOrder } from './history';
import { storeOrder, type NewOrder } from './store-order';
import { readSubmitFacts } from './submit-facts';

const blockerMessages: Record<Blocker['code'], string> = {
  venue_unavailable: 'The venue takes no orders',
  own_venue: 'An operator cannot order from their own venue',
  dish_unavailable: 'A dish in the cart is not available',
  option_unavailable: 'An option in the cart is not available',
  paid_option_with_points: 'Points buy a dish and its free options only',
  choice_needed: 'A dish has too few or too many options of one group',
  below_min_order: "The cart is below the venue's minimum",
  venue_closed: 'The venue is closed; choose a slot',
  slot_unavailable: "scheduledAt is not one of the venue's slots",
  not_enough_points: 'The balance does not cover the points lines',
};

/** Another submit committed between our read and our write: it had this key, or took the points. */
const lostRaces: (string | undefined)[] = ['orders_one_per_key', BALANCE_RULE];

/** A key that is absent and one that is null or false ask for the same order. */
function hashRequest(request: OrderRequest): string {
  return digest(JSON.stringify(request, (_key, value: unknown) => value || undefined));
}

function changeFromOf({ payMethod, changeFrom }: OrderRequest, total: number): number | null {
  if (payMethod !== 'cash' || !changeFrom) return null;
  if (changeFrom < total)
    throw invalidInput({ field: 'changeFrom', rule: 'too_small', limit: total });
  return changeFrom;
}

function draftOrder(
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

/** Places the order at the price that the customer saw, or writes nothing. Safe to repeat. */
export async function placeOrder(
  context: Context,
  userId: string,
  key: string,
  request: OrderRequest,
): Promise<Order> {
  const { db, clock } = context;
  const now = clock();
  const requestHash = hashRequest(request);
  const { earlier, buyer, ...facts } = await readSubmitFacts(
    db,
    { userId, key, cart: request },
    now,
  );
  if (earlier) {
    if (earlier.requestHash === requestHash) return readOrder(db, userId, earlier.id);
    throw new Refusal('idempotency_conflict', 'This Idempotency-Key was used for another order');
  }

  const venue = found(facts.venue, 'venue');
  const { receipt, blockers, quoteHash } = judgeCart(venue, buyer, request, now);
  const [blocker] = blockers;
  if (blocker)
    throw new Refusal(blocker.code, blockerMessages[blocker.code], { blockers, ...blocker });
  if (quoteHash !== request.quoteHash) {
    throw new Refusal(
      'quote_changed',
      'The price has changed',
      buildQuote(venue, buyer, request, now),
    );
  }

  const order = draftOrder(userId, venue.row, request, receipt, now);
  try {
    const number = await storeOrder(db, order, { idempotencyKey: key, requestHash });
    if (number === null) throw notSignedIn();
    return { number, ...order };
  } catch (error) {
    if (!lostRaces.includes(brokenRule(error))) throw error;
    return placeOrder(context, userId, key, request);
  }
}
