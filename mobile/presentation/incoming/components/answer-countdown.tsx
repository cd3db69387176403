import { MINUTE, RESPONSE_WINDOW, SECOND, type Order } from '@yuzhny-stol/contract';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { timeToAnswer } from '@/core/incoming/triage';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { AppText } from '@/presentation/theme/components/app-text';
import { Meter } from '@/presentation/theme/components/meter';
import { Notice } from '@/presentation/theme/components/notice';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

const URGENT = 2 * MINUTE;

export function AnswerCountdown({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('incoming');
  const format = useFormat();
  const now = useNow(SECOND);
  if (!order.respondBy) return null;

  const deadline = { day: format.day(order.respondBy, now), time: format.time(order.respondBy) };
  const left = timeToAnswer(order, now);
  if (left === null) return <Notice icon="moon-outline" message={t('preOrder', deadline)} />;

  const tone = left < URGENT ? 'danger' : 'warning';
  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row items-center justify-between gap-3`}>
        <AppText variant="detail" weight="medium" tone={tone} style={tw`shrink`}>
          {left > 0 ? t('answerBy', deadline) : t('timeIsUp')}
        </AppText>
        <AppText variant="subheading" role="timer" tone={tone} tabular>
          {dayjs.utc(left).format('m:ss')}
        </AppText>
      </View>
      <Meter label={t('timeLeft')} value={left} max={RESPONSE_WINDOW} tone={tone} />
    </View>
  );
}
