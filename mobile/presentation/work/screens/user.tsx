import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/presentation/shared/components/query-state';
import { Screen } from '@/presentation/theme/layout/screen';
import { BlockButton } from '@/presentation/users/components/block-button';
import { UserRecord } from '@/presentation/users/components/user-record';
import { useAdministeredUser } from '@/presentation/users/hooks/useAdministeredUsers';

export function UserScreen(): ReactElement {
  const { t } = useTranslation('users');
  const user = useAdministeredUser(useLocalSearchParams<{ userId: string }>().userId);
  return (
    <Screen
      title={t('one')}
      back
      scroll={false}
      footer={user.data?.phone ? <BlockButton user={user.data} /> : undefined}
    >
      <QueryState query={user} padded>
        {(loaded) => <UserRecord user={loaded} />}
      </QueryState>
    </Screen>
  );
}
