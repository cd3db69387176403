import { isLiveStatus, SECOND, type Order } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tints } from '@/constants/theme';
import { awaitsOpening } from '@/core/orders/timeline';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon } from '@/presentation/theme/components/icon';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { wordOutcome } from '../lib/outcome-text';
import { statusLooks } from '../lib/status-looks';

/** What the customer is waiting for, and until when; or how the order ended. */
function useExplanation(order: Order): string[] {
  const { t } = useTranslation(['orders', 'common']);
  const format = useFormat();
  const now = useNow(10 * SECOND);
  const { status, respondBy, dueAt, scheduledAt } = order;
  const moment = (at: string): Record<'day' | 'time', string> => ({
    day: format.day(at),
    time: format.time(at),
  });

  if (status === 'logged') return [t('stub', moment(order.createdAt))];
  if (status === 'submitted' && respondBy) {
    if (!awaitsOpening(order, now)) return [t('deadline', moment(respondBy))];
    const missesSlot = scheduledAt && awaitsOpening(order, Date.parse(scheduledAt));
    return [t(missesSlot ? 'deadlineAfterSlot' : 'deadlineAtOpening', moment(respondBy))];
  }
  if (isLiveStatus(status) && dueAt) {
    if (Date.parse(dueAt) < now) return [t('overdue', moment(dueAt))];
    return [t(order.dueMovedAt ? 'moved' : 'expected', moment(dueAt))];
  }
  return wordOutcome(order, t);
}

export function StatusBanner({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const explanation = useExplanation(order);
  const { tone, icon } = statusLooks[order.status];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[tw`gap-2 rounded-3xl p-4`, { backgroundColor: tints[tone] }]}
    >
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`h-11 w-11 items-center justify-center rounded-full bg-canvas`}>
          <Icon name={icon} size={24} tone={tone} />
        </View>
        <AppText variant="subheading" style={tw`flex-1`}>
          {t(`headline.${order.status}`)}
        </AppText>
      </View>
      {explanation.length > 0 && <AppText variant="detail">{explanation.join('\n')}</AppText>}
    </View>
  );
}
