import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import { useWayToCatalogue } from '@/presentation/shared/hooks/useWayToCatalogue';
import { QueryState } from '@/presentation/shared/components/query-state';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { usePastOrders } from '../hooks/usePastOrders';
import { HistoryEntry } from './history-entry';

export function HistoryList({ venueId }: { venueId?: string }): ReactElement {
  const { t } = useTranslation('orders');
  const toCatalogue = useWayToCatalogue();
  const { query, orders, paging } = usePastOrders(venueId);

  if (!orders?.length) {
    return (
      <QueryState query={query} padded>
        {() => (
          <EmptyState
            icon="receipt-outline"
            title={t('history.empty')}
            message={t('history.emptyHint')}
            action={toCatalogue}
          />
        )}
      </QueryState>
    );
  }
  return (
    <List
      data={orders}
      paging={paging}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.orders.all })}
      keyExtractor={({ id }) => id}
      getItemType={({ channel }) => channel}
      renderItem={({ item }) => <HistoryEntry order={item} />}
    />
  );
}
