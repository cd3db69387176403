import { spellPhone, type Venue } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { VenueLogo } from '@/presentation/shared/components/venue-logo';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { ListRow } from '@/presentation/theme/components/list-row';
import type { Paging } from '@/presentation/theme/components/more-to-come';
import { Tag } from '@/presentation/theme/components/tag';
import { tw } from '@/presentation/theme/lib/tailwind';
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
          hint={city?.name ?? spellPhone(venue.phone)}
          leading={<VenueLogo path={venue.logoUrl} size={48} />}
          trailing={
            venue.active && city?.active !== false ? undefined : (
              <Tag
                label={t(venue.active ? 'venues.cityRetired' : 'venues.inactive')}
                tone="warning"
                style={tw`self-center`}
              />
            )
          }
          onPress={() => router.push(routes.adminVenue({ venueId: venue.id }))}
        />
      )}
    />
  );
}
