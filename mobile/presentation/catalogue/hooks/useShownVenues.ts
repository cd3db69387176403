import { filterCatalogue, MINUTE, SECOND, type VenueListing } from '@yuzhny-stol/contract';
import { useFromNow } from '@/presentation/clock/hooks/useNow';
import { useCatalogueFilters } from '../store/useCatalogueFilters';

/** Filters and sorts on the device, so both answer at once and work offline. */
export function useShownVenues(venues: readonly VenueListing[]): VenueListing[] {
  const { filters, sort } = useCatalogueFilters();
  const followsClock = filters.openNow || filters.freeDelivery || filters.hasPromotion;
  // Each tick sorts the city again. Venues open on the minute, and a picked sort needs no clock.
  const now = useFromNow(10 * SECOND, (time) =>
    followsClock ? time : sort ? 0 : time - (time % MINUTE),
  );
  return filterCatalogue(venues, { ...filters, sort: sort ?? undefined }, now);
}
