import type { City } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdministeredCities } from '@/presentation/admin/components/administered-cities';
import { CitySheet } from '@/presentation/admin/components/city-sheet';
import { useAllCities } from '@/presentation/admin/hooks/useAdministered';
import { QueryState } from '@/presentation/shared/components/query-state';
import { WriteButton } from '@/presentation/staff/components/write-button';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { SearchField } from '@/presentation/theme/components/search-field';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { Screen } from '@/presentation/theme/layout/screen';

export function CitiesScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'cities']);
  const cities = useAllCities();
  const [search, setSearch] = useState('');
  const sheet = useSheetFor<City>();

  return (
    <Screen
      title={t('cities.title')}
      back
      scroll={false}
      toolbar={<SearchField label={t('cities:search')} value={search} onChangeText={setSearch} />}
      footer={<WriteButton label={t('cities.add')} icon="add" onPress={() => sheet.show()} />}
    >
      <QueryState query={cities} padded skeleton={<Skeleton height={44} count={8} />}>
        {(all) => (
          <AdministeredCities
            key={search}
            cities={all}
            search={search}
            onRename={sheet.show}
            onRefresh={cities.refetch}
          />
        )}
      </QueryState>
      {/* A new or renamed city may be out of sight unless it is searched for. */}
      <CitySheet
        key={sheet.opening}
        {...sheet.controls}
        city={sheet.subject}
        onSaved={({ name }) => setSearch(name)}
      />
    </Screen>
  );
}
