import type { IncomingOrder } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isUnanswered } from '@/core/incoming/triage';
import { DeliveryFacts } from '@/presentation/orders/components/delivery-facts';
import { StatusTag } from '@/presentation/orders/components/status-tag';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { Divider } from '@/presentation/theme/components/divider';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { AnswerCountdown } from './answer-countdown';
import { CustomerContact } from './customer-contact';
import { FoldedReceipt } from './folded-receipt';
import { KitchenLines } from './kitchen-lines';
import { MoveButtons } from './move-buttons';

interface IncomingCardProps {
  order: IncomingOrder;
  onReject: (order: IncomingOrder) => void;
}

function SumToCollect({ order: { total, payMethod } }: { order: IncomingOrder }): ReactElement {
  const { t } = useTranslation('incoming');
  const format = useFormat();
  return (
    <View accessible style={tw`flex-row items-center justify-between gap-3`}>
      <AppText weight="medium" style={tw`shrink`}>
        {t(total > 0 && payMethod ? `collect.${payMethod}` : 'nothingToCollect')}
      </AppText>
      <AppText variant="heading" role="none" weight="semibold">
        {format.roubles(total)}
      </AppText>
    </View>
  );
}

export function IncomingCard({ order, onReject }: IncomingCardProps): ReactElement {
  const { t } = useTranslation('orders');
  const title = t('number', { number: order.number });
  const unanswered = isUnanswered(order);
  return (
    <Card role="article" aria-label={title} variant={unanswered ? 'selected' : 'outlined'}>
      <View>
        <View style={tw`flex-row items-center justify-between gap-3`}>
          <AppText variant="subheading" weight="semibold" style={tw`shrink`}>
            {title}
          </AppText>
          {!unanswered && <StatusTag status={order.status} />}
        </View>
        <AppText variant="detail" tone="muted">
          {order.venue.name}
        </AppText>
      </View>
      {unanswered && <AnswerCountdown order={order} />}
      <KitchenLines lines={order.lines} />
      <View>
        <Divider />
        <DeliveryFacts order={order} />
        <Divider />
      </View>
      <SumToCollect order={order} />
      <MoveButtons order={order} onReject={onReject} />
      <View>
        <CustomerContact customer={order.customer} />
        <FoldedReceipt key={order.id} order={order} />
      </View>
    </Card>
  );
}
