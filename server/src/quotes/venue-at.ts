import {
  isOpenAt,
  isPromotionLive,
  MINUTE,
  nextPromotionChange,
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
  return { ...toVenue(venue.row), ...termsAt(venue, now), openNow: isOpenAt(venue.row.hours, now) };
}

export function profileAt(venue: StoredVenue, now: number): VenueProfile {
  return {
    ...listingAt(venue, now),
    takesOrders: venue.takesOrders,
    starCounts: venue.row.starCounts,
  };
}

/**
 * `refreshAt` tells the app when a promotion of these venues next starts or ends.
 * `until` tells a cache the same, and allows for opening hours, which turn on the minute.
 */
export function shelfLife(
  venues: readonly StoredVenue[],
  now: number,
): { refreshAt: string | null; until: number } {
  const change = nextPromotionChange(
    venues.flatMap(({ promotions }) => promotions),
    now,
  );
  const nextMinute = (Math.floor(now / MINUTE) + 1) * MINUTE;
  return {
    refreshAt: change === null ? null : toIso(change),
    until: Math.min(change ?? Infinity, nextMinute),
  };
}
