import type { Blocker, Cart, Estimate, Quote, Receipt } from '@yuzhny-stol/contract';
import type { Actor } from '../platform/actor';
import type { Context } from '../database/context';
import { readBalance } from '../points/read-points';
import { bestDeal, totalsOf, type Terms } from '../pricing/best-deal';
import { findHint } from '../pricing/hint';
import { quotedOffers } from '../pricing/offers';
import { priceCart } from '../pricing/price-cart';
import { hashReceipt } from '../pricing/receipt-hash';
import { findBlockers } from './blockers';
import { readPricedVenue, type PricedVenue } from './priced-venue';
import type { StoredVenue } from './stored-venue';
import { refreshAtOf, termsAt } from './venue-at';

export interface Buyer {
  balance: number;
  ownVenue: boolean;
}

export interface Verdict {
  terms: Terms;
  receipt: Receipt;
  blockers: Blocker[];
  quoteHash: string;
}

/** What a quote and a submit both decide: the price, and whether the order may be placed. */
export function judgeCart(venue: PricedVenue, buyer: Buyer, cart: Cart, now: number): Verdict {
  const terms = termsAt(venue, now);
  const { receipt, lineBlockers } = priceCart(terms, venue.menu, cart.lines, cart.declineGift);
  const attempt = {
    subtotal: receipt.subtotal,
    scheduledAt: cart.scheduledAt,
    ownVenue: buyer.ownVenue,
    lineBlockers,
    pointsMissing: receipt.pointsSpent - buyer.balance,
  };
  return {
    terms,
    receipt,
    blockers: findBlockers(venue, attempt, now),
    quoteHash: hashReceipt(receipt),
  };
}

export function buildQuote(venue: PricedVenue, buyer: Buyer, cart: Cart, now: number): Quote {
  const { terms, receipt, blockers, quoteHash } = judgeCart(venue, buyer, cart, now);
  return {
    minOrder: terms.minOrder,
    totalWithoutGift: bestDeal(terms, receipt.subtotal, true).total,
    offers: quotedOffers(terms, receipt.subtotal, cart.declineGift),
    hint: findHint(terms, venue.menu, receipt, cart.declineGift),
    blockers,
    quoteHash,
    refreshAt: refreshAtOf([venue], now),
    ...receipt,
  };
}

export async function readBuyer({ db }: Context, actor: Actor, cart: Cart): Promise<Buyer> {
  const spendsPoints = cart.lines.some((line) => line.paidWithPoints);
  return {
    balance: spendsPoints ? await readBalance(db, actor.userId) : 0,
    ownVenue: actor.operatedVenueIds.includes(cart.venueId),
  };
}

export async function quoteCart(context: Context, actor: Actor, cart: Cart): Promise<Quote> {
  const venue = await readPricedVenue(context, cart.venueId);
  return buildQuote(venue, await readBuyer(context, actor, cart), cart, context.clock());
}

/** The quote's money for any cart with this subtotal, ordered for as soon as possible. */
export function estimateAmount(venue: StoredVenue, subtotal: number, now: number): Estimate {
  const terms = termsAt(venue, now);
  return {
    totalWithoutGift: bestDeal(terms, subtotal, true).total,
    blockers: findBlockers(venue, { subtotal }, now),
    ...totalsOf(terms, bestDeal(terms, subtotal), 0),
  };
}
