import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { AdministeredVenues } from '@/presentation/admin/components/administered-venues';
import { useAllVenues } from '@/presentation/admin/hooks/useAdministered';
import { QueryState } from '@/presentation/shared/components/query-state';
import { WriteButton } from '@/presentation/staff/components/write-button';
import { SearchField } from '@/presentation/theme/components/search-field';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { Screen } from '@/presentation/theme/layout/screen';

export function VenuesScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const [search, setSearch] = useState('');
  const venues = useAllVenues(search);

  return (
    <Screen
      title={t('venues.title')}
      back
      scroll={false}
      toolbar={<SearchField label={t('venues.search')} value={search} onChangeText={setSearch} />}
      footer={
        <WriteButton
          label={t('venues.add')}
          icon="add"
          onPress={() => router.push(routes.adminVenue())}
        />
      }
    >
      <QueryState query={venues} padded skeleton={<Skeleton height={56} count={7} />}>
        {(all) => (
          <AdministeredVenues
            key={search}
            venues={all}
            searching={search !== ''}
            paging={venues}
            onRefresh={venues.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
