import {
  cartReadiness,
  firstSlotOf,
  isStandIn,
  type Blocker,
  type ComparedVenue,
  type Contender,
  type Dinner,
  type Estimate,
  type Venue,
} from '@yuzhny-stol/contract';

/** What the food comes to at one venue, and what keeps it from being the cheapest. */
export interface PricedColumn extends Contender {
  venue: Venue;
  /** The server's figures. Undefined where the venue has none of the dishes. */
  price: Estimate | undefined;
  blockers: readonly Blocker[];
  /** When a closed venue can first deliver. */
  firstSlot: number | string | null;
  /** The name of the gift that `price` includes. */
  gift: string | undefined;
  declinedGift: Dinner['declinedGift'];
  lacking: number;
  standIns: number;
}

export function dinnerColumn(dinner: Dinner): PricedColumn {
  const { venue, matches, quote, firstSlot, declinedGift, readiness } = dinner;
  const served = matches.filter((match) => match !== null);
  return {
    venue,
    readiness,
    total: quote.total,
    price: served.length > 0 ? quote : undefined,
    blockers: served.length > 0 ? quote.blockers : [],
    firstSlot,
    gift: quote.lines.find(({ isGift }) => isGift)?.nameSnapshot,
    declinedGift,
    lacking: matches.length - served.length,
    standIns: served.filter(isStandIn).length,
  };
}

/** An estimate is the same for everyone, so the viewer's own venue is marked here. */
export function estimateColumn(
  venue: ComparedVenue['venue'],
  estimate: Estimate,
  { ownVenue, now }: { ownVenue: boolean; now: number },
): PricedColumn {
  const blockers: Blocker[] = ownVenue
    ? [{ code: 'own_venue' }, ...estimate.blockers]
    : estimate.blockers;
  const firstSlot = firstSlotOf(venue, blockers, now);
  return {
    venue,
    readiness: cartReadiness(blockers, firstSlot !== null),
    total: estimate.totalWithoutGift,
    price: estimate,
    blockers,
    firstSlot,
    gift: venue.promotions.find(({ id }) => id === estimate.promotionId)?.gift?.name,
    declinedGift: null,
    lacking: 0,
    standIns: 0,
  };
}

/** Below the venue's minimum the figures describe no order that it would take. */
export function payable({ price, blockers }: PricedColumn): Estimate | undefined {
  return blockers.some(({ code }) => code === 'below_min_order') ? undefined : price;
}

/** False where nothing that the customer could do in the cart would get the order placed. */
export function canGoToCart({ price, blockers, firstSlot }: PricedColumn): boolean {
  const isHopeless = ({ code }: Blocker): boolean =>
    code === 'own_venue' || code === 'venue_unavailable' || (code === 'venue_closed' && !firstSlot);
  return price !== undefined && !blockers.some(isHopeless);
}
