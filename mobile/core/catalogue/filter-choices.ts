import {
  cuisines,
  type CatalogueFilters,
  type Cuisine,
  type VenueListing,
} from '@yuzhny-stol/contract';

/** The six filters. The sort is kept apart, so that a reset leaves it alone. */
export type VenueFilters = Omit<CatalogueFilters, 'sort'>;

export const ratingSteps = [3.5, 4, 4.5] as const;
export const minOrderSteps = [0, 500, 800, 1000, 1500] as const;

export function countFilters({ cuisine, maxMinOrder, ...others }: VenueFilters): number {
  // A greatest minimum of 0 is a filter too: it asks for no minimum at all.
  return [cuisine?.length, maxMinOrder !== undefined, ...Object.values(others)].filter(Boolean)
    .length;
}

export function toggleCuisine(filters: VenueFilters, id: Cuisine): VenueFilters {
  const chosen = filters.cuisine ?? [];
  const cuisine = chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id];
  return { ...filters, cuisine };
}

/** Those served in the city, as any other would find nothing; and any chosen, so it can be unchosen. */
export function cuisinesToOffer(
  venues: readonly Pick<VenueListing, 'cuisines'>[],
  { cuisine: chosen = [] }: VenueFilters,
): Cuisine[] {
  return cuisines.filter(
    (id) => chosen.includes(id) || venues.some((venue) => venue.cuisines.includes(id)),
  );
}
