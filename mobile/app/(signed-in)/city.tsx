import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/core/auth/session';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { CityList } from '@/presentation/cities/components/city-list';
import { useCities } from '@/presentation/cities/hooks/useCities';
import { useCityChoice } from '@/presentation/cities/hooks/useCityChoice';
import { useIsCityRetired } from '@/presentation/cities/hooks/useIsCityRetired';
import { QueryState } from '@/presentation/shared/components/query-state';
import { Button } from '@/presentation/theme/components/button';
import { SearchField } from '@/presentation/theme/components/search-field';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { Screen } from '@/presentation/theme/layout/screen';

export default function CityRoute(): ReactElement {
  const { t } = useTranslation(['cities', 'auth']);
  const { cityId } = useMe();
  const retired = useIsCityRetired(cityId);
  const hasCity = cityId !== null && !retired;
  const cities = useCities();
  const { city, pick, save, saving } = useCityChoice(cities.data);
  const [search, setSearch] = useState('');

  return (
    <Screen
      title={t('title')}
      back={hasCity}
      action={
        !hasCity && (
          <Button label={t('auth:signOut')} variant="secondary" size="small" onPress={signOut} />
        )
      }
      scroll={false}
      toolbar={<SearchField label={t('search')} value={search} onChangeText={setSearch} />}
      footer={
        <Button
          label={city ? t('chooseNamed', { city: city.name }) : t('choose')}
          size="large"
          disabled={!city}
          loading={saving}
          onPress={save}
        />
      }
    >
      <QueryState query={cities} padded skeleton={<Skeleton height={44} count={8} />}>
        {(all) => (
          <CityList
            retired={retired}
            cities={all}
            search={search}
            selectedId={city?.id}
            onPick={pick}
          />
        )}
      </QueryState>
    </Screen>
  );
}
