import { isLiveStatus } from '@yuzhny-stol/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasActions, OrderActions } from '@/presentation/orders/components/order-actions';
import { OrderSummary } from '@/presentation/orders/components/order-summary';
import { useOrderDetail } from '@/presentation/orders/hooks/useOrderDetail';
import { useNotificationPrompt } from '@/presentation/push/hooks/useNotificationPrompt';
import { QueryState } from '@/presentation/shared/components/query-state';
import { Screen } from '@/presentation/theme/layout/screen';

export default function OrderRoute(): ReactElement {
  const { t } = useTranslation('orders');
  const query = useOrderDetail(useLocalSearchParams<{ id: string }>().id);
  const order = query.data;
  useNotificationPrompt(order !== undefined && isLiveStatus(order.status));
  return (
    <Screen
      back
      title={order ? t('number', { number: order.number }) : t('order')}
      onRefresh={query.refetch}
      footer={order && hasActions(order) && <OrderActions order={order} />}
    >
      <QueryState query={query}>{(loaded) => <OrderSummary order={loaded} />}</QueryState>
    </Screen>
  );
}
