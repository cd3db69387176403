import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import { AccountHeader } from '@/presentation/account/components/account-header';
import { LedgerRow } from '@/presentation/points/components/ledger-row';
import { useLedger } from '@/presentation/points/hooks/usePoints';
import { QueryState } from '@/presentation/shared/components/query-state';
import { AppText } from '@/presentation/theme/components/app-text';
import { List } from '@/presentation/theme/components/list';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { Screen } from '@/presentation/theme/layout/screen';

export default function AccountRoute(): ReactElement {
  const { t } = useTranslation(['common', 'points']);
  const ledger = useLedger();
  return (
    <Screen title={t('tabs.account')} scroll={false}>
      <List
        data={ledger.data}
        separator="line"
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        ListHeaderComponent={<AccountHeader />}
        ListEmptyComponent={
          <QueryState query={ledger} skeleton={<Skeleton height={52} count={3} />}>
            {() => <AppText tone="muted">{t('points:emptyLedger')}</AppText>}
          </QueryState>
        }
        paging={ledger}
        onRefresh={() =>
          Promise.all([ledger.refetch(), queryClient.refetchQueries({ queryKey: queryKeys.me })])
        }
      />
    </Screen>
  );
}
