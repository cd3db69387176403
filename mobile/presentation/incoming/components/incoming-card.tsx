import { MINUTE, type IncomingOrder, type Schedule } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOutsideHours, isUnanswered } from '@/core/incoming/triage';
import { wordAddress } from '@/core/orders/address-line';
import { lineTitle } from '@/core/receipt/line-words';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useFromNow } from '@/presentation/clock/hooks/useNow';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Notice } from '@/presentation/theme/components/notice';
import { Tag } from '@/presentation/theme/components/tag';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { shareWithCourier, wordPayment } from '../lib/courier-note';
import { useMoves } from '../store/useMoves';
import { NextStepButton } from './next-step-button';
import { OrderDetails } from './order-details';
import { OrderRow } from './order-row';
import { OrderTiming } from './order-timing';

interface OrderActions {
  order: IncomingOrder;
  onReject: (order: IncomingOrder) => void;
  onLate: (order: IncomingOrder) => void;
}

interface IncomingCardProps extends OrderActions {
  venue: Schedule | undefined;
  open: boolean;
  onToggle: (id: string) => void;
  /** The card may not shrink, or those below it would move. */
  held: boolean;
  ended: boolean;
  /** It has only just come to this place or this status. */
  fresh: boolean;
}

function OtherActions({ order, onReject, onLate }: OrderActions): ReactElement {
  const { t } = useTranslation('incoming');
  const online = useOnline();
  const look = { variant: 'outline', size: 'small', style: tw`shrink grow` } as const;
  if (isUnanswered(order)) {
    return (
      <Button
        variant="outline"
        size="small"
        label={t('reject.action')}
        destructive
        disabled={!online}
        onPress={() => onReject(order)}
      />
    );
  }
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <Button
        {...look}
        label={t('late.action')}
        icon="time-outline"
        disabled={!online}
        onPress={() => onLate(order)}
      />
      <Button
        {...look}
        label={t('courier.action')}
        icon="share-outline"
        onPress={() => shareWithCourier(order)}
      />
    </View>
  );
}

export function IncomingCard({
  venue,
  open,
  onToggle,
  held,
  ended,
  fresh,
  ...actions
}: IncomingCardProps): ReactElement {
  const { order } = actions;
  const { t } = useTranslation('incoming');
  const { t: common } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const outsideHours = useFromNow(MINUTE, (now) => !!venue && isOutsideHours(order, venue, now));
  const delivered = useMoves(({ stages }) => stages[order.id] === 'undoable');
  const [height, setHeight] = useState(0);

  const own = order.userId === me.id;
  const outside = outsideHours
    ? ({ text: t('outsideHours'), tone: 'warning' } as const)
    : undefined;
  const summary = [
    me.operatedVenueIds.length > 1 && order.venue.name,
    isUnanswered(order) && order.scheduledAt && format.dayAndTime(order.scheduledAt),
    order.status === 'on_way' && order.address
      ? wordAddress(common, order.address)
      : order.lines.map((line) => `${line.qty} × ${lineTitle(line)}`).join('; '),
  ];

  return (
    <OrderRow
      order={order}
      figure={!ended && <OrderTiming order={order} />}
      summary={summary.filter(Boolean).join(' · ')}
      alert={delivered ? { text: common('status.delivered'), tone: 'success' } : outside}
      trailing={
        ended || own ? (
          <Tag label={t(ended ? 'gone' : 'own.tag')} style={tw`self-center`} />
        ) : (
          <NextStepButton order={order} disabled={fresh} />
        )
      }
      open={open}
      onToggle={() => onToggle(order.id)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[isUnanswered(order) && !ended && tw`border-primary`, held && { minHeight: height }]}
    >
      {own && <Notice message={t('own.message')} />}
      {isUnanswered(order) && order.respondBy && (
        <AppText variant="detail" weight="medium" tone="warning">
          {t('answerBy', { day: format.day(order.respondBy), time: format.time(order.respondBy) })}
        </AppText>
      )}
      <OrderDetails order={order}>
        <AppText weight="semibold">{wordPayment(common, order)}</AppText>
        {!own && !ended && <OtherActions {...actions} />}
      </OrderDetails>
    </OrderRow>
  );
}
