import type { PromotionListing } from '../records/promotion';
import type { Cuisine, VenueListing } from '../records/venue';
import { isGiftSoldOut } from './offer-ranking';
import { isOpenAt } from './opening-hours';
import { isPromotionLive } from './promotion-life';

export const catalogueSorts = ['rating', 'deliveryMinutes', 'minOrder'] as const;
export type CatalogueSort = (typeof catalogueSorts)[number];

/** A filter that is absent, empty or `false` is off. */
export interface CatalogueFilters {
  /** A venue matches when it has any of these. */
  cuisine?: Cuisine[];
  minRating?: number;
  maxMinOrder?: number;
  freeDelivery?: boolean;
  openNow?: boolean;
  hasPromotion?: boolean;
  /** Without one, open venues come before closed ones, and each by rating. */
  sort?: CatalogueSort;
}

type VenueOrder = (a: VenueListing, b: VenueListing) => number;

const byRating: VenueOrder = (a, b) =>
  (b.ratingAvg ?? 0) - (a.ratingAvg ?? 0) || b.reviewCount - a.reviewCount;

const venueOrders: Record<CatalogueSort, VenueOrder> = {
  rating: byRating,
  deliveryMinutes: (a, b) => a.deliveryMinutes - b.deliveryMinutes || byRating(a, b),
  minOrder: (a, b) => a.minOrder - b.minOrder || byRating(a, b),
};

function matches(venue: VenueListing, filters: CatalogueFilters, now: number): boolean {
  const { cuisine, minRating, maxMinOrder, freeDelivery, openNow, hasPromotion } = filters;
  if (cuisine?.length && !cuisine.some((id) => venue.cuisines.includes(id))) return false;
  if (minRating && (venue.ratingAvg ?? 0) < minRating) return false;
  if (maxMinOrder !== undefined && venue.minOrder > maxMinOrder) return false;
  if (openNow && !isOpenAt(venue, now)) return false;
  const isOffered = (offer: PromotionListing): boolean =>
    !isGiftSoldOut(offer) && isPromotionLive(offer, now);
  if (hasPromotion && !venue.promotions.some(isOffered)) return false;
  return (
    !freeDelivery ||
    venue.deliveryFee === 0 ||
    venue.promotions.some((offer) => offer.type === 'free_delivery' && isOffered(offer))
  );
}

/** Serves both `GET /venues` and the app, which filters its cached catalogue. */
export function filterCatalogue<Listed extends VenueListing>(
  venues: readonly Listed[],
  filters: CatalogueFilters,
  now: number,
): Listed[] {
  const sorted = venues
    .filter((venue) => matches(venue, filters, now))
    .sort(venueOrders[filters.sort ?? 'rating']);
  if (filters.sort) return sorted;
  const open = new Set(sorted.filter((venue) => isOpenAt(venue, now)));
  return [...open, ...sorted.filter((venue) => !open.has(venue))];
}
