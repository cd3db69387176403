import { isLiveStatus, type Order } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { lineTitle, titleWithOptions } from '@/core/receipt/line-words';
import { VenueLogo } from '@/presentation/shared/components/venue-logo';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { Tag } from '@/presentation/theme/components/tag';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { StatusTag } from './status-tag';

function listDishes({ lines }: Order): string {
  return lines
    .map((line) => {
      const title = titleWithOptions(lineTitle(line), line);
      return line.qty > 1 ? `${title}\u00a0×\u00a0${line.qty}` : title;
    })
    .join(' · ');
}

export function HistoryEntry({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const { status, scheduledAt, dueAt } = order;
  const byPhone = order.channel === 'phone';
  return (
    <Card role="article" onPress={() => router.push(routes.order(order.id))}>
      <View style={tw`flex-row items-center gap-3`}>
        <VenueLogo path={order.venue.logoUrl} size={48} />
        <View style={tw`flex-1`}>
          <AppText weight="medium" numberOfLines={2}>
            {order.venue.name}
          </AppText>
          <AppText variant="detail" tone="muted">
            {t('history.when', { number: order.number, when: format.dayAndTime(order.createdAt) })}
          </AppText>
        </View>
      </View>
      {!byPhone && (
        <AppText variant="detail" numberOfLines={3}>
          {listDishes(order)}
        </AppText>
      )}
      {scheduledAt && dueAt && (isLiveStatus(status) || status === 'delivered') && (
        <Tag
          icon="calendar-outline"
          label={t('history.slot', { when: format.dayAndTime(dueAt) })}
        />
      )}
      <View style={tw`flex-row flex-wrap items-center gap-2`}>
        <StatusTag status={status} />
        {status === 'delivered' && order.pointsEarned > 0 && (
          <Tag tone="accent" label={`+${format.points(order.pointsEarned)}`} />
        )}
        {byPhone ? (
          <Tag label={t('history.noPoints')} />
        ) : (
          <AppText weight="semibold" style={tw`ml-auto`}>
            {format.roubles(order.total)}
          </AppText>
        )}
      </View>
    </Card>
  );
}
