import {
  cartReadiness,
  firstSlotOf,
  isStandIn,
  toIso,
  unitPrice,
  unitPriceOf,
  type Blocker,
  type Contender,
  type Dinner,
  type DinnerMatch,
  type Readiness,
} from '@yuzhny-stol/contract';
import { bestDeal } from '../pricing/best-deal';
import { findBlockers } from '../quotes/blockers';
import type { PricedVenue } from '../quotes/priced-venue';
import { buildQuote } from '../quotes/quote-cart';
import type { StoredVenue } from '../quotes/stored-venue';
import { termsAt } from '../quotes/venue-at';
import { toVenue } from '../venues/venue-rows';
import { toCartLine, type Serving } from './serve-wishes';

/** Who would order, and when. */
export interface Occasion {
  now: number;
  scheduledAt: string | null;
  operatedVenueIds: readonly string[];
}

type Servings = readonly (Serving | null)[];

function readinessOf(servings: Servings, blockers: Blocker[], firstSlot: number | null): Readiness {
  if (servings.includes(null)) return 'incomplete';
  const readiness = cartReadiness(blockers, firstSlot !== null);
  const asksConsent = servings.some((serving) => serving && isStandIn(serving));
  return asksConsent && readiness !== 'blocked' ? 'stand_ins' : readiness;
}

const amountOf = ({ dish, choice, qty }: Serving): number => qty * unitPrice(dish, choice.options);

/** Enough to rank a whole city by, at a small part of a quote's cost. */
export function weighDinner(venue: StoredVenue, servings: Servings, occasion: Occasion): Contender {
  const { now, scheduledAt, operatedVenueIds } = occasion;
  const subtotal = servings.reduce((sum, serving) => sum + (serving ? amountOf(serving) : 0), 0);
  const ownVenue = operatedVenueIds.includes(venue.row.id);
  const blockers = findBlockers(venue, { subtotal, scheduledAt, ownVenue }, now);
  return {
    readiness: readinessOf(servings, blockers, firstSlotOf(venue.row, blockers, now)),
    total: bestDeal(termsAt(venue, now), subtotal, true).total,
  };
}

function toMatch(serving: Serving): DinnerMatch {
  const { dish, qty, likeness, confirmed, choice } = serving;
  const { id: dishId, name, portion, weightG, photoUrl } = dish.unpack();
  return {
    dishId,
    qty,
    likeness,
    confirmed,
    name,
    portion,
    weightG,
    photoUrl,
    price: dish.price,
    unitPrice: unitPriceOf(dish.price, dish.size),
    optionIds: choice.options.map(({ id }) => id),
    options: choice.options.map((option) => ({
      id: option.id,
      name: option.name,
      price: option.price,
      byDefault: choice.defaults.includes(option),
    })),
    missingOptions: choice.missing.map((option) => option.name),
    amount: amountOf(serving),
  };
}

/** With the quote that checkout gives for these dishes. */
export function priceDinner(venue: PricedVenue, servings: Servings, occasion: Occasion): Dinner {
  const { now, scheduledAt, operatedVenueIds } = occasion;
  const venueId = venue.row.id;
  const buyer = { balance: 0, ownVenue: operatedVenueIds.includes(venueId) };
  const lines = servings.flatMap((serving) => (serving ? toCartLine(serving) : []));
  const cart = { venueId, lines, scheduledAt };

  const withGift = buildQuote(venue, buyer, cart, now);
  const gift = withGift.lines.find(({ isGift }) => isGift);
  const declines = gift && withGift.totalWithoutGift < withGift.total;
  const quote = declines ? buildQuote(venue, buyer, { ...cart, declineGift: true }, now) : withGift;
  const firstSlot = firstSlotOf(venue.row, quote.blockers, now);
  return {
    venue: toVenue(venue.row),
    matches: servings.map((serving) => serving && toMatch(serving)),
    quote,
    declinedGift: declines ? { name: gift.nameSnapshot, total: withGift.total } : null,
    firstSlot: firstSlot === null ? null : toIso(firstSlot),
    readiness: readinessOf(servings, quote.blockers, firstSlot),
  };
}
