import { visibleLine } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/presentation/theme/components/search-field';
import { Screen } from '@/presentation/theme/layout/screen';
import { FoundUsers } from '@/presentation/users/components/found-users';
import { TopEarners } from '@/presentation/users/components/top-earners';

export function UsersScreen(): ReactElement {
  const { t } = useTranslation('users');
  const [typed, setTyped] = useState('');
  const search = visibleLine(typed);
  return (
    <Screen
      title={t('title')}
      back
      toolbar={
        <SearchField label={t('search')} inputMode="tel" value={typed} onChangeText={setTyped} />
      }
    >
      {search ? <FoundUsers search={search} /> : <TopEarners />}
    </Screen>
  );
}
