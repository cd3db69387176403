import {
  isOpenAt,
  isPromotionLive,
  nextPromotionChange,
  openingState,
  toIso,
  type VenueListing,
  type VenueProfile,
} from '@yuzhny-stol/contract';
import type { Terms } from '../pricing/best-deal';
import { toVenue } from '../venues/venue-rows';
import type { StoredVenue } from './stored-venue';

export function termsAt(
  { row, promotions }: StoredVenue,
  now: number,
): Terms & Pick<VenueListing, 'promotions'> {
  return {
    minOrder: row.minOrder,
    deliveryFee: row.deliveryFee,
    promotions: promotions.filter((promotion) => isPromotionLive(promotion, now)),
  };
}

export function listingAt(venue: StoredVenue, now: number): VenueListing {
  return { openNow: isOpenAt(venue.row, now), ...toVenue(venue.row), ...termsAt(venue, now) };
}

export function profileAt(venue: StoredVenue, now: number): VenueProfile {
  return {
    starCounts: venue.row.starCounts,
    ...listingAt(venue, now),
  };
}

function nextChangeOfOffers(venues: readonly StoredVenue[], now: number): number {
  return venues.reduce(
    (next, { promotions }) => Math.min(next, nextPromotionChange(promotions, now) ?? Infinity),
    Infinity,
  );
}

/** When the app should ask again. It follows opening hours by itself. */
export function refreshAtOf(venues: readonly StoredVenue[], now: number): string | null {
  const change = nextChangeOfOffers(venues, now);
  return change === Infinity ? null : toIso(change);
}

/** When an answer about the venue goes out of date with no write at all. */
export function validUntil(venue: StoredVenue, now: number): number {
  const state = openingState(venue.row, now);
  const opensOrCloses = state.open ? state.closesAt : state.opensAt;
  return Math.min(opensOrCloses ?? Infinity, nextChangeOfOffers([venue], now));
}
