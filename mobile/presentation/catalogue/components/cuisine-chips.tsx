import type { Cuisine } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleCuisine, type VenueFilters } from '@/core/catalogue/filter-choices';
import { Chip } from '@/presentation/theme/components/chip';

export interface FilterControlProps {
  cuisines: readonly Cuisine[];
  filters: VenueFilters;
  onChange: (filters: VenueFilters) => void;
}

export function CuisineChips({ cuisines, filters, onChange }: FilterControlProps): ReactElement[] {
  const { t } = useTranslation();
  return cuisines.map((id) => (
    <Chip
      key={id}
      label={t(`cuisine.${id}`)}
      selected={filters.cuisine?.includes(id) ?? false}
      onPress={() => onChange(toggleCuisine(filters, id))}
    />
  ));
}
