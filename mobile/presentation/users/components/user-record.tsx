import type { AdministeredUser } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LedgerRow } from '@/presentation/points/components/ledger-row';
import { QueryState } from '@/presentation/shared/components/query-state';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { List } from '@/presentation/theme/components/list';
import { Notice } from '@/presentation/theme/components/notice';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useUserLedger } from '../hooks/useAdministeredUsers';
import { UserIdentity } from './user-identity';

export function UserRecord({ user }: { user: AdministeredUser }): ReactElement {
  const { t } = useTranslation(['users', 'points']);
  const format = useFormat();
  const ledger = useUserLedger(user.id);
  return (
    <List
      // No row takes the focus, so a keyboard could not scroll it otherwise.
      tabIndex={0}
      data={ledger.data}
      separator="line"
      keyExtractor={({ id }) => id}
      // An order opens only to its customer, so these rows lead nowhere.
      renderItem={({ item }) => <LedgerRow entry={{ ...item, orderId: null }} />}
      ListHeaderComponent={
        <>
          <Card>
            <UserIdentity user={user} />
            <AppText variant="detail">
              {t('balance', { points: format.points(user.pointsBalance) })}
              {'\n'}
              {t('registered', { date: format.date(user.createdAt) })}
            </AppText>
          </Card>
          {user.blockReason ? (
            <Notice tone="danger" title={t('block.given')} message={user.blockReason} />
          ) : null}
          <AppText variant="subheading" style={tw`pt-2`}>
            {t('points:ledger')}
          </AppText>
        </>
      }
      ListEmptyComponent={
        <QueryState query={ledger} skeleton={<Skeleton height={52} count={3} />}>
          {() => <AppText tone="muted">{t('noEntries')}</AppText>}
        </QueryState>
      }
      paging={ledger}
    />
  );
}
