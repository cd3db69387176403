import { MINUTE, moscowDate, SECOND, type Order } from '@yuzhny-stol/contract';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnanswered, timeToAnswer } from '@/core/incoming/triage';
import { useFromNow } from '@/presentation/clock/hooks/useNow';
import { AppText } from '@/presentation/theme/components/app-text';
import { useFormat } from '@/presentation/theme/hooks/useFormat';

const URGENT = 2 * MINUTE;

/** The time left to answer a new order; for any other, when it is due. */
export function OrderTiming({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('incoming');
  const format = useFormat();
  const dueAt = Date.parse(order.dueAt ?? order.createdAt);
  const left = useFromNow(SECOND, (now) => (isUnanswered(order) ? timeToAnswer(order, now) : null));
  const late = useFromNow(SECOND, (now) => dueAt < now);
  const dueToday = useFromNow(SECOND, (now) => moscowDate(dueAt) === moscowDate(now));

  if (left !== null) {
    return (
      <AppText
        role="timer"
        variant="detail"
        weight="semibold"
        tone={left < URGENT ? 'danger' : 'warning'}
        tabular
      >
        {left > 0 ? t('timeLeft', { time: dayjs.utc(left).format('m:ss') }) : t('timeIsUp')}
      </AppText>
    );
  }
  return (
    <AppText variant="detail" weight="medium" tone={late ? 'danger' : 'default'}>
      {dueToday
        ? t(late ? 'wasDue' : 'due', { time: format.time(dueAt) })
        : format.dayAndTime(dueAt)}
    </AppText>
  );
}
