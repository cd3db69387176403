import type { IncomingOrder } from '@yuzhny-stol/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pollIncoming } from '@/core/incoming/incoming-cache';
import { isUnanswered, triage } from '@/core/incoming/triage';
import { QueryState } from '@/presentation/shared/components/query-state';
import { AppText } from '@/presentation/theme/components/app-text';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { useIncoming } from '../hooks/useIncoming';
import { IncomingCard } from './incoming-card';
import { RejectSheet } from './reject-sheet';
import { WithdrawalNotice } from './withdrawal-notice';

type Section = 'unanswered' | 'underWay';
type Row = { id: Section; count: number } | IncomingOrder;

function toRows(orders: IncomingOrder[]): Row[] {
  const sections = triage(orders);
  return (['unanswered', 'underWay'] as const).flatMap((id) =>
    sections[id].length > 0 ? [{ id, count: sections[id].length }, ...sections[id]] : [],
  );
}

export function IncomingList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation('incoming');
  const query = useIncoming();
  const orders = query.data?.items ?? [];
  const [rejecting, setRejecting] = useState<{ order: IncomingOrder; open: boolean }>();
  const reject = (order: IncomingOrder): void => setRejecting({ order, open: true });
  // The sheet leaves with its order: rejected here, cancelled, out of time, or taken by a colleague.
  const rejectable = orders.some(
    (order) => order.id === rejecting?.order.id && isUnanswered(order),
  );

  return (
    <>
      <List
        data={toRows(orders)}
        onRefresh={pollIncoming}
        keyExtractor={({ id }) => id}
        getItemType={(row) => ('count' in row ? 'heading' : 'order')}
        renderItem={({ item }) =>
          'count' in item ? (
            <AppText variant="subheading">{t(`section.${item.id}`, { total: item.count })}</AppText>
          ) : (
            <IncomingCard order={item} onReject={reject} />
          )
        }
        ListHeaderComponent={
          <>
            {header}
            <WithdrawalNotice withdrawn={query.data?.withdrawn ?? []} />
          </>
        }
        ListEmptyComponent={
          <QueryState query={query}>
            {() => (
              <EmptyState icon="notifications-outline" title={t('none')} message={t('noneHint')} />
            )}
          </QueryState>
        }
      />
      {rejecting && (
        <RejectSheet
          key={rejecting.order.id}
          order={rejecting.order}
          open={rejecting.open && rejectable}
          onClose={() => setRejecting({ ...rejecting, open: false })}
        />
      )}
    </>
  );
}
