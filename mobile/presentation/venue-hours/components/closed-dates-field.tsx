import { fromMoscowClock, moscowDate } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { serverNow } from '@/core/api/server-clock';
import type { ParsedSchedule, TypedSchedule } from '@/core/staff/schedule-form';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { DaySheet } from '@/presentation/staff/components/day-sheet';
import { AppText } from '@/presentation/theme/components/app-text';
import { Chip } from '@/presentation/theme/components/chip';
import { FieldNote } from '@/presentation/theme/components/field-note';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

interface ClosedDatesFieldProps {
  control: Control<TypedSchedule, unknown, ParsedSchedule>;
}

export function ClosedDatesField({ control }: ClosedDatesFieldProps): ReactElement {
  const { t } = useTranslation('venueHours', { keyPrefix: 'closedDates' });
  const format = useFormat();
  const sheet = useSheetFor();
  const { field, fieldState } = useController({ control, name: 'closedDates' });
  const dates = field.value;

  return (
    <View style={tw`gap-2`}>
      <AppText variant="subheading">{t('title')}</AppText>
      <View role="group" aria-label={t('title')} style={tw`flex-row flex-wrap gap-x-2`}>
        {dates.map((date) => {
          const label = format.date(fromMoscowClock(date));
          return (
            <Chip
              key={date}
              label={label}
              aria-label={t('remove', { date: label })}
              icon="close"
              onPress={() => field.onChange(dates.filter((other) => other !== date))}
            />
          );
        })}
        <Chip label={t('add')} icon="add" onPress={() => sheet.show()} />
      </View>
      <FieldNote hint={t('hint')} error={fieldState.error?.message} />
      <DaySheet
        key={sheet.opening}
        {...sheet.controls}
        title={t('pick')}
        submitLabel={t('submit')}
        problemWith={(day) => (day < moscowDate(serverNow()) ? t('past') : undefined)}
        onPick={(day) => field.onChange([...new Set([...dates, day])].sort())}
      />
    </View>
  );
}
