import { spellPhone, type City, type Venue } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { VenueLogo } from '@/presentation/shared/components/venue-logo';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { ListRow } from '@/presentation/theme/components/list-row';
import type { Paging } from '@/presentation/theme/components/more-to-come';
import { useAllCities } from '../hooks/useAdministered';

interface AdministeredVenuesProps {
  venues: Venue[];
  searching: boolean;
  paging: Paging;
  onRefresh: () => Promise<unknown>;
}

export function AdministeredVenues({
  venues,
  searching,
  paging,
  onRefresh,
}: AdministeredVenuesProps): ReactElement {
  const { t } = useTranslation(['admin', 'menuEditor']);
  const cities = new Map(useAllCities().data?.map((city) => [city.id, city]));
  const rows = venues.map((venue) => ({ venue, city: cities.get(venue.cityId) }));

  // Under the name: beside it, a tag would leave a small phone no room for one word.
  function describe(venue: Venue, city: City | undefined): string {
    const place = city?.name ?? spellPhone(venue.phone);
    if (venue.active && city?.active !== false) return place;
    return `${place} · ${t(venue.active ? 'venues.cityRetired' : 'venues.inactive')}`;
  }

  return (
    <List
      data={rows}
      separator="line"
      keyExtractor={({ venue }) => venue.id}
      paging={paging}
      onRefresh={onRefresh}
      ListEmptyComponent={
        searching ? (
          <EmptyState
            icon="search-outline"
            title={t('venues.notFound')}
            message={t('menuEditor:searchHint')}
          />
        ) : (
          <EmptyState
            icon="storefront-outline"
            title={t('venues.emptyTitle')}
            message={t('venues.emptyMessage')}
          />
        )
      }
      renderItem={({ item: { venue, city } }) => (
        <ListRow
          label={venue.name}
          hint={describe(venue, city)}
          leading={<VenueLogo path={venue.logoUrl} size={48} />}
          onPress={() => router.push(routes.adminVenue({ venueId: venue.id }))}
        />
      )}
    />
  );
}
