import type { VenueListing } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { AppText } from '@/presentation/theme/components/app-text';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { useTopOnChange } from '@/presentation/theme/hooks/useTopOnChange';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useShownVenues } from '../hooks/useShownVenues';
import { setFilters, setSort, useCatalogueFilters } from '../store/useCatalogueFilters';
import { FilterBar } from './filter-bar';
import { SortPicker } from './sort-picker';
import { VenueCard } from './venue-card';

interface VenueListProps {
  venues: readonly VenueListing[];
  onRefresh: () => Promise<unknown>;
}

export function VenueList({ venues, onRefresh }: VenueListProps): ReactElement {
  const { t } = useTranslation(['catalogue', 'common']);
  const { filters, sort } = useCatalogueFilters();
  const shown = useShownVenues(venues);
  const list = useTopOnChange<VenueListing>(JSON.stringify([filters, sort]));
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
        ref={list}
        data={shown}
        keyExtractor={(venue) => venue.id}
        renderItem={({ item }) => <VenueCard venue={item} wantsFreeDelivery={wantsFreeDelivery} />}
        onRefresh={onRefresh}
        ListHeaderComponentStyle={tw`flex-row flex-wrap items-center justify-between gap-x-3`}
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
