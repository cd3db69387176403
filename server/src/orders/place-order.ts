import type { Blocker, Order, OrderRequest } from '@yuzhny-stol/contract';
import type { Context } from '../database/context';
import { brokenRule } from '../database/queries';
import type { Actor } from '../platform/actor';
import { Refusal } from '../platform/refusal';
import { BALANCE_RULE } from '../points/ledger';
import { readPricedVenue } from '../quotes/priced-venue';
import { buildQuote, judgeCart, readBuyer } from '../quotes/quote-cart';
import { draftOrder } from './draft-order';
import { replayOrRefuse } from './refused-submit';
import { hashRequest } from './request-hash';
import { storeOrder, type NewOrder } from './store-order';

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

/** The order at today's terms, if nothing blocks it and those are the terms that were seen. */
async function agreeOrder(
  context: Context,
  actor: Actor,
  request: OrderRequest,
): Promise<NewOrder> {
  // From here on the cache is as new as the database, whichever process made the last change.
  await context.changes.caughtUp();
  const venue = await readPricedVenue(context, request.venueId);
  const buyer = await readBuyer(context, actor, request);
  const now = context.clock();

  const { receipt, blockers, quoteHash } = judgeCart(venue, buyer, request, now);
  const [blocker] = blockers;
  if (blocker)
    throw new Refusal(blocker.code, blockerMessages[blocker.code], { blockers, ...blocker });
  if (quoteHash !== request.quoteHash) {
    const quote = buildQuote(venue, buyer, request, now);
    throw new Refusal('quote_changed', 'The price has changed', quote);
  }
  return draftOrder(actor.userId, venue.row, request, receipt, now);
}

/** Another submit committed while ours was on its way: it had this key, or took the points. */
const lostRaces: (string | undefined)[] = ['orders_one_per_key', BALANCE_RULE];

/** Places the order at the price that the customer saw, or writes nothing. Safe to repeat. */
export async function placeOrder(
  context: Context,
  actor: Actor,
  key: string,
  request: OrderRequest,
): Promise<Order> {
  const { db, settings } = context;
  const limit = settings.waitingOrderLimit;
  try {
    const order = await agreeOrder(context, actor, request);
    const terms = { idempotencyKey: key, requestHash: hashRequest(request), mostWaiting: limit };
    const number = await storeOrder(db, order, terms);
    if (number !== null) return { number, ...order };
    throw new Refusal('too_many_waiting_orders', `At most ${limit} orders may await an answer`, {
      limit,
    });
  } catch (error) {
    if (lostRaces.includes(brokenRule(error))) return placeOrder(context, actor, key, request);
    if (!(error instanceof Refusal)) throw error;
    return replayOrRefuse(db, { userId: actor.userId, key, request }, error);
  }
}
