import { fromMoscowClock, NO_RESPONSE_REASON, type IncomingOrder } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchEndedOrders } from '@/core/incoming/services/incoming.service';
import { queryKeys } from '@/core/query/query-keys';
import { StatusTag } from '@/presentation/orders/components/status-tag';
import { QueryState } from '@/presentation/shared/components/query-state';
import { usePagedQuery } from '@/presentation/shared/hooks/usePagedQuery';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { DaySheet } from '@/presentation/staff/components/day-sheet';
import { VenueSwitcher } from '@/presentation/staff/components/venue-switcher';
import { useOperatedVenue } from '@/presentation/staff/hooks/useOperatedVenue';
import { AppText } from '@/presentation/theme/components/app-text';
import { Chip } from '@/presentation/theme/components/chip';
import { ChipRow } from '@/presentation/theme/components/chip-row';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { Notice } from '@/presentation/theme/components/notice';
import { SearchField } from '@/presentation/theme/components/search-field';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { useTrailing } from '@/presentation/theme/hooks/useTrailing';
import { Screen } from '@/presentation/theme/layout/screen';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useOpenRows } from '../hooks/useOpenRows';
import { OrderDetails } from './order-details';
import { OrderRow } from './order-row';

const LONGEST_NUMBER = 15;

interface EndedOrderProps {
  order: IncomingOrder;
  open: boolean;
  onToggle: () => void;
}

function EndedOrder({ order, ...row }: EndedOrderProps): ReactElement {
  const { t } = useTranslation('incoming', { keyPrefix: 'ended' });
  const format = useFormat();
  const { rejectReason } = order;
  return (
    <OrderRow
      {...row}
      order={order}
      figure={<AppText variant="detail">{format.dayAndTime(order.updatedAt)}</AppText>}
      summary={format.roubles(order.total)}
      trailing={
        <View style={tw`self-end pr-2`}>
          <StatusTag status={order.status} />
        </View>
      }
    >
      {rejectReason && (
        <Notice message={rejectReason === NO_RESPONSE_REASON ? t('unanswered') : rejectReason} />
      )}
      <OrderDetails order={order} />
    </OrderRow>
  );
}

export function EndedOrders(): ReactElement {
  const { t } = useTranslation('incoming', { keyPrefix: 'ended' });
  const format = useFormat();
  const { venueId } = useOperatedVenue();
  const [typed, setTyped] = useState('');
  const [day, setDay] = useState<string>();
  const [openIds, toggle] = useOpenRows();
  const daySheet = useSheetFor();

  const number = Number(useTrailing(typed));
  const search = number > 0 ? { number } : { day };
  const orders = usePagedQuery({
    queryKey: queryKeys.endedOrders(venueId, search),
    fetchPage: (cursor, signal) => fetchEndedOrders(venueId, { ...search, cursor }, signal),
  });

  function searchFor(text: string): void {
    setTyped(text.replace(/\D/g, '').slice(0, LONGEST_NUMBER));
    setDay(undefined);
  }

  function showDay(picked?: string): void {
    setTyped('');
    setDay(picked);
  }

  return (
    <Screen
      title={t('title')}
      back
      scroll={false}
      toolbar={
        <>
          <VenueSwitcher />
          <SearchField
            label={t('search')}
            inputMode="numeric"
            value={typed}
            onChangeText={searchFor}
          />
          <ChipRow label={t('day')}>
            <Chip label={t('anyDay')} selected={!day} onPress={() => setDay(undefined)} />
            <Chip
              label={day ? format.date(fromMoscowClock(day)) : t('pickDay')}
              icon="calendar-outline"
              selected={!!day}
              onPress={() => daySheet.show()}
            />
          </ChipRow>
        </>
      }
    >
      <QueryState query={orders} padded skeleton={<Skeleton height={62} count={7} />}>
        {(items) => (
          <List
            data={items}
            paging={orders}
            onRefresh={orders.refetch}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <EndedOrder
                order={item}
                open={openIds.includes(item.id)}
                onToggle={() => toggle(item.id)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="receipt-outline"
                title={t(typed || day ? 'notFound' : 'none')}
                message={t('hint')}
              />
            }
          />
        )}
      </QueryState>
      <DaySheet
        key={daySheet.opening}
        {...daySheet.controls}
        title={t('day')}
        initial={day}
        submitLabel={t('show')}
        onPick={showDay}
      />
    </Screen>
  );
}
