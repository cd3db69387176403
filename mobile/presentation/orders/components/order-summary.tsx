import { isLiveStatus, type Order } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { ReceiptView, type ReceiptStage } from '@/presentation/receipt/components/receipt-view';
import { Card } from '@/presentation/theme/components/card';
import { ListRow } from '@/presentation/theme/components/list-row';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { DeliveryFacts } from './delivery-facts';
import { StatusBanner } from './status-banner';
import { StatusTimeline } from './status-timeline';
import { VenueContact } from './venue-contact';

function stageOf({ status }: Order): ReceiptStage {
  if (isLiveStatus(status)) return 'expected';
  return status === 'delivered' ? 'earned' : 'refunded';
}

export function OrderSummary({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const { roubles } = useFormat();

  if (order.channel === 'phone') {
    return (
      <>
        <StatusBanner order={order} />
        <VenueContact order={order} />
      </>
    );
  }
  return (
    <>
      <StatusBanner order={order} />
      <StatusTimeline order={order} />
      <VenueContact order={order} />
      {order.reviewId && (
        <Card rows>
          <ListRow
            icon="star-outline"
            label={t('review.left')}
            onPress={() => router.push(routes.venue(order.venueId, { tab: 'reviews' }))}
          />
        </Card>
      )}
      <ReceiptView receipt={order} stage={stageOf(order)} />
      <Card rows>
        <DeliveryFacts order={order} />
        {order.payMethod && (
          <ListRow
            icon="wallet-outline"
            label={t(`delivery.${order.payMethod}`)}
            hint={
              order.changeFrom
                ? t('delivery.changeFrom', { sum: roubles(order.changeFrom) })
                : undefined
            }
          />
        )}
      </Card>
    </>
  );
}
