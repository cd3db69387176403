import { isLiveStatus, movesOpenTo, type Order } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { awaitsReview } from '@/core/reviews/awaits-review';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { Button } from '@/presentation/theme/components/button';
import { useCallVenue } from '../hooks/useCallVenue';
import { useCancelOrder } from '../hooks/useCancelOrder';
import { OrderAgain } from './order-again';

function canCancel({ status }: Order): boolean {
  return movesOpenTo('customer', status).includes('cancelled');
}

/** From acceptance to delivery the customer has nothing to press. */
export function hasActions(order: Order): boolean {
  return canCancel(order) || !isLiveStatus(order.status);
}

export function OrderActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['orders', 'errors']);
  const { cancel, cancelling } = useCancelOrder(order);
  const online = useOnline();
  const callVenue = useCallVenue();

  if (canCancel(order)) {
    return (
      <Button
        label={t(online ? 'cancel.action' : 'errors:offline')}
        icon={online ? undefined : 'cloud-offline-outline'}
        disabled={!online}
        variant="outline"
        destructive={online}
        loading={cancelling}
        onPress={cancel}
      />
    );
  }
  if (order.channel === 'phone') {
    return (
      <Button label={t('call.again')} icon="call-outline" onPress={() => callVenue(order.venue)} />
    );
  }

  const canReview = awaitsReview(order);
  return (
    <>
      {canReview && (
        <Button
          label={t('review.action')}
          icon="star-outline"
          onPress={() => router.push(routes.review(order.id))}
        />
      )}
      <OrderAgain order={order} variant={canReview ? 'secondary' : 'primary'} />
    </>
  );
}
