import type { Weekday } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { daysFromDaily, hoursModes, type TypedHours } from '@/core/staff/hours-form';
import { AppText } from '@/presentation/theme/components/app-text';
import { Chip } from '@/presentation/theme/components/chip';
import { FieldNote } from '@/presentation/theme/components/field-note';
import { FormField } from '@/presentation/theme/components/form-field';
import { Toggle } from '@/presentation/theme/components/toggle';
import { tw } from '@/presentation/theme/lib/tailwind';

type HoursControl = Control<{ hours: TypedHours }>;

const mondayFirst: Weekday[] = ['1', '2', '3', '4', '5', '6', '0'];

/** Both times of one day, or of every day. */
function PeriodFields({ control, day }: { control: HoursControl; day?: Weekday }): ReactElement {
  const { t } = useTranslation(['venueHours', 'common']);
  const path = day ? (`hours.days.${day}` as const) : 'hours.daily';
  const prefix = day ? `${t(`common:weekday.${day}`)}: ` : '';
  return (
    <View style={tw`shrink grow flex-row gap-2`}>
      {(['opens', 'closes'] as const).map((end) => (
        <FormField
          key={end}
          control={control}
          name={`${path}.${end}`}
          label={prefix + t(`hours.${end}`)}
          hideLabel={day !== undefined}
          inputMode="decimal"
          selectTextOnFocus
          style={tw`flex-1`}
        />
      ))}
    </View>
  );
}

function DayFields({ control, day }: { control: HoursControl; day: Weekday }): ReactElement {
  const { t } = useTranslation(['venueHours', 'common']);
  const works = useController({ control, name: `hours.days.${day}.works` }).field;
  return (
    <View style={tw`flex-row flex-wrap items-start gap-x-3`}>
      <View style={tw`min-h-12.5 flex-row items-center gap-2`}>
        <AppText weight="medium" aria-hidden style={tw`min-w-9`}>
          {t(`common:weekdayShort.${day}`)}
        </AppText>
        <Toggle
          hideLabel
          label={t(`common:weekday.${day}`)}
          checked={works.value}
          onChange={works.onChange}
        />
      </View>
      <View style={tw`min-h-12.5 shrink grow basis-52 justify-center`}>
        {works.value ? (
          <PeriodFields control={control} day={day} />
        ) : (
          <AppText tone="muted" style={tw`px-4`}>
            {t('hours.dayOff')}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** For a form with `hours`, inside its `FormProvider`. */
export function HoursFields(): ReactElement {
  const { t } = useTranslation('venueHours');
  const form = useFormContext<{ hours: TypedHours }>();
  const { control } = form;
  const mode = useWatch({ control, name: 'hours.mode' });

  function switchTo(next: TypedHours['mode']): void {
    if (next === 'byDay') form.setValue('hours.days', daysFromDaily(form.getValues('hours')));
    form.setValue('hours.mode', next, { shouldDirty: true });
    form.clearErrors('hours');
  }

  return (
    <View style={tw`gap-2`}>
      <AppText variant="subheading">{t('hours.title')}</AppText>
      <View role="group" aria-label={t('hours.title')} style={tw`flex-row flex-wrap gap-x-2`}>
        {hoursModes.map((option) => (
          <Chip
            key={option}
            label={t(`hours.${option}`)}
            selected={option === mode}
            onPress={() => switchTo(option)}
          />
        ))}
      </View>
      {mode === 'daily' && <PeriodFields control={control} />}
      {mode === 'byDay' &&
        mondayFirst.map((day) => <DayFields key={day} control={control} day={day} />)}
      {mode !== 'always' && <FieldNote hint={t('hours.hint')} />}
    </View>
  );
}
