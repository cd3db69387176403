import { matchesSearch, spellPhone, type Venue } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { ListRow } from '@/presentation/theme/components/list-row';
import { Tag } from '@/presentation/theme/components/tag';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useAllCities } from '../hooks/useAdministered';

interface AdministeredVenuesProps {
  venues: Venue[];
  search: string;
  onRefresh: () => Promise<unknown>;
}

export function AdministeredVenues({
  venues,
  search,
  onRefresh,
}: AdministeredVenuesProps): ReactElement {
  const { t } = useTranslation(['admin', 'menuEditor']);
  const cities = new Map(useAllCities().data?.map((city) => [city.id, city]));
  const rows = venues
    .map((venue) => ({ venue, city: cities.get(venue.cityId) }))
    .filter(({ venue, city }) => matchesSearch(`${venue.name} ${city?.name ?? ''}`, search));
  return (
    <List
      data={rows}
      separator="line"
      keyExtractor={({ venue }) => venue.id}
      onRefresh={onRefresh}
      ListEmptyComponent={
        venues.length > 0 ? (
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
          leading={<ServerPicture path={venue.logoUrl} size={48} icon="storefront-outline" />}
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
