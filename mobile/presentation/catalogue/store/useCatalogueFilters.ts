import type { CatalogueSort } from '@yuzhny-stol/contract';
import type { VenueFilters } from '@/core/catalogue/filter-choices';
import { createDeviceStore } from '@/presentation/shared/store/create-device-store';

interface CatalogueArrangement {
  filters: VenueFilters;
  /** Null until the customer picks one: open venues then come first. */
  sort: CatalogueSort | null;
}

export const useCatalogueFilters = createDeviceStore<CatalogueArrangement>(
  { name: 'catalogue-filters', version: 1 },
  () => ({ filters: {}, sort: null }),
);

export function setFilters(filters: VenueFilters): void {
  useCatalogueFilters.setState({ filters });
}

export function setSort(sort: CatalogueSort | null): void {
  useCatalogueFilters.setState({ sort });
}
