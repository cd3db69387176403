import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { QueryState } from '@/presentation/shared/components/query-state';
import { Card } from '@/presentation/theme/components/card';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { useFoundUsers } from '../hooks/useAdministeredUsers';
import { UserIdentity } from './user-identity';

export function FoundUsers({ search }: { search: string }): ReactElement {
  const { t } = useTranslation('users');
  return (
    <QueryState query={useFoundUsers(search)} skeleton={<Skeleton height={78} />}>
      {(users) =>
        users.length === 0 ? (
          <EmptyState icon="search-outline" title={t('nobody')} message={t('nobodyHint')} />
        ) : (
          users.map((user) => (
            <Card key={user.id} onPress={() => router.push(routes.adminUser(user.id))}>
              <UserIdentity user={user} />
            </Card>
          ))
        )
      }
    </QueryState>
  );
}
