import type { Blocker, Order, OrderRequest } from '@yuzhny-stol/contract';
import { requireNotBlocked } from '../auth/caller';
import { notSignedIn } from '../auth/users';
import type { Context } from '../database/context';
import { brokenRule } from '../database/queries';
import { found, Refusal } from '../platform/refusal';
import { BALANCE_RULE } from '../points/ledger';
import { buildQuote, judgeCart } from '../quotes/quote-cart';
import { draftOrder } from './draft-order';
import { readOrder } from './history';
import { hashRequest, madeOrder } from './request-hash';
import { storeOrder } from './store-order';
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

/** Null when the database would not admit one more order of this customer. */
async function submit(
  context: Context,
  userId: string,
  key: string,
  request: OrderRequest,
): Promise<Order | null> {
  const { db, clock, settings } = context;
  const now = clock();
  const facts = await readSubmitFacts(db, { userId, key, cart: request }, now);
  const { earlier, account, buyer } = facts;
  if (account.deleted) throw notSignedIn();
  if (earlier) {
    if (madeOrder(request, earlier)) return readOrder(db, userId, earlier.id);
    throw new Refusal('idempotency_conflict', 'This Idempotency-Key was used for another order');
  }
  requireNotBlocked(account);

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
  const terms = {
    idempotencyKey: key,
    requestHash: hashRequest(request),
    mostWaiting: settings.waitingOrderLimit,
  };
  try {
    const number = await storeOrder(db, order, terms);
    return number === null ? null : { number, ...order };
  } catch (error) {
    if (!lostRaces.includes(brokenRule(error))) throw error;
    return submit(context, userId, key, request);
  }
}

/** Places the order at the price that the customer saw, or writes nothing. Safe to repeat. */
export async function placeOrder(
  context: Context,
  userId: string,
  key: string,
  request: OrderRequest,
): Promise<Order> {
  const attempt = (): Promise<Order | null> => submit(context, userId, key, request);
  // The second reads what got in the way: this key's own order, a deletion or a block.
  const order = (await attempt()) ?? (await attempt());
  if (order) return order;
  const limit = context.settings.waitingOrderLimit;
  throw new Refusal('too_many_waiting_orders', `At most ${limit} orders may await an answer`, {
    limit,
  });
}
