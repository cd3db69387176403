import {
  filterCatalogue,
  SECOND,
  type CatalogueSort,
  type VenueListing,
} from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import type { VenueFilters } from '@/core/catalogue/filter-choices';
import { useFromNow } from '@/presentation/clock/hooks/useNow';
import { AppText } from '@/presentation/theme/components/app-text';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { useArrangedList } from '@/presentation/theme/hooks/useArrangedList';
import { tw } from '@/presentation/theme/lib/tailwind';
import { FilterBar } from './filter-bar';
import { SortPicker } from './sort-picker';
import { VenueCard } from './venue-card';

interface VenueListProps {
  venues: readonly VenueListing[];
  onRefresh: () => Promise<unknown>;
}

/** Filters and sorts on the device, so both answer at once and work offline. */
export function VenueList({ venues, onRefresh }: VenueListProps): ReactElement {
  const { t } = useTranslation(['catalogue', 'common']);
  const [filters, setFilters] = useState<VenueFilters>({});
  const [sort, setSort] = useState<CatalogueSort>('rating');

  // Without a filter that reads the clock, its ticks would sort the city again for nothing.
  const timed = filters.openNow || filters.freeDelivery || filters.hasPromotion;
  const now = useFromNow(10 * SECOND, (time) => (timed ? time : 0));
  const shown = filterCatalogue(venues, { ...filters, sort }, now);
  const list = useArrangedList(shown, JSON.stringify([filters, sort]));
  const wantsFreeDelivery = filters.freeDelivery ?? false;

  if (venues.length === 0) {
    return (
      <EmptyState
        icon="storefront-outline"
        title={t('noVenues')}
        message={t('noVenuesHint')}
        action={{ label: t('otherCity'), onPress: () => router.push(routes.city) }}
      />
    );
  }
  return (
    <>
      <View style={tw`px-4 pb-1`}>
        <FilterBar venues={venues} value={filters} onChange={setFilters} />
      </View>
      <List
        {...list}
        keyExtractor={(venue) => venue.id}
        renderItem={({ item }) => <VenueCard venue={item} wantsFreeDelivery={wantsFreeDelivery} />}
        onRefresh={onRefresh}
        ListHeaderComponentStyle={tw`flex-row items-center justify-between gap-3`}
        ListHeaderComponent={
          shown.length > 0 ? (
            <>
              <AppText variant="detail" tone="muted" aria-live="polite">
                {t('common:venues', { count: shown.length })}
              </AppText>
              <SortPicker value={sort} onChange={setSort} />
            </>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('noMatches')}
            action={{ label: t('resetFilters'), onPress: () => setFilters({}) }}
          />
        }
      />
    </>
  );
}
