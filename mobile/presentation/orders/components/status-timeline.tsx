import type { Order } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { timelineOf } from '@/core/orders/timeline';
import { AppText } from '@/presentation/theme/components/app-text';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

/** Half of the line between two dots. The first dot has none above it, and the last none below. */
function Rail({ towards }: { towards?: { at: string | null } }): ReactElement {
  return (
    <View style={tw.style('w-0.5 flex-1', towards && (towards.at ? 'bg-primary' : 'bg-line'))} />
  );
}

export function StatusTimeline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const format = useFormat();
  const steps = timelineOf(order);

  /** The day is named only where it changes. */
  function wordTime(at: string, previous?: string | null): string {
    return previous && format.date(previous) === format.date(at)
      ? format.time(at)
      : format.dayAndTime(at);
  }

  return (
    <View role="list" aria-label={t('timeline')} style={tw`px-4`}>
      {steps.map((step, index) => {
        const name = t(`common:status.${step.status}`);
        const time = step.at && wordTime(step.at, steps[index - 1]?.at);
        return (
          <View
            key={step.status}
            accessible
            role="listitem"
            aria-label={`${name}: ${time ?? t('stepAhead')}`}
            style={tw`min-h-9 flex-row items-center gap-3`}
          >
            <View style={tw`w-11 items-center self-stretch`}>
              <Rail towards={index > 0 ? step : undefined} />
              <View
                style={tw.style(
                  'h-3 w-3 rounded-full',
                  step.at ? 'bg-primary' : 'border-[1.5px] border-outline',
                )}
              />
              <Rail towards={steps[index + 1]} />
            </View>
            <AppText
              tone={step.at ? 'default' : 'muted'}
              weight={step.status === order.status ? 'semibold' : 'regular'}
              style={tw`flex-1`}
            >
              {name}
            </AppText>
            <AppText variant="detail" tone="muted">
              {time}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
