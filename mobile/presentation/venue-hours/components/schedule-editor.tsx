import type { Venue } from '@yuzhny-stol/contract';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { serverNow } from '@/core/api/server-clock';
import { formResolver } from '@/core/i18n/form-resolver';
import { scheduleFormSchema, typedSchedule, type ParsedSchedule } from '@/core/staff/schedule-form';
import { changeSchedule } from '@/core/staff/services/operated-venues.service';
import { useLeaveGuard } from '@/presentation/shared/hooks/useLeaveGuard';
import { showFieldProblems } from '@/presentation/shared/lib/errors';
import { SaveBar } from '@/presentation/staff/components/save-bar';
import { VenueSwitcher } from '@/presentation/staff/components/venue-switcher';
import { useStaffWrite } from '@/presentation/staff/hooks/useStaffWrite';
import { FormField } from '@/presentation/theme/components/form-field';
import { showToast } from '@/presentation/theme/components/toast';
import { Screen } from '@/presentation/theme/layout/screen';
import { ClosedDatesField } from './closed-dates-field';
import { HoursFields } from './hours-fields';

interface ScheduleEditorProps {
  venue: Venue;
  /** Above the form, and brought into sight by a save. */
  notice: ReactNode;
}

export function ScheduleEditor({ venue, notice }: ScheduleEditorProps): ReactElement {
  const { t } = useTranslation(['venueHours', 'admin', 'common']);
  const scroller = useRef<ScrollView>(null);
  const [defaultValues] = useState(() => typedSchedule(venue, serverNow()));
  const form = useForm({ resolver: formResolver(scheduleFormSchema), defaultValues });
  const { control } = form;
  const unsaved = useFormState({ control }).isDirty;
  useLeaveGuard(unsaved);

  const write = useStaffWrite((schedule: ParsedSchedule) => changeSchedule(venue.id, schedule));
  const save = (schedule: ParsedSchedule): void =>
    write.mutate(schedule, {
      onSuccess: (saved) => {
        form.reset(typedSchedule(saved, serverNow()));
        scroller.current?.scrollTo({ y: 0 });
        showToast(t('common:saved'), { tone: 'success', detail: saved.name });
      },
      onError: (error) => showFieldProblems(form, error),
    });

  return (
    <Screen
      title={t('title')}
      back
      scrollRef={scroller}
      toolbar={<VenueSwitcher unsaved={unsaved} />}
      footer={<SaveBar control={control} write={write} onSave={() => form.handleSubmit(save)()} />}
    >
      {notice}
      <FormProvider {...form}>
        <HoursFields />
      </FormProvider>
      <ClosedDatesField control={control} />
      <FormField
        control={control}
        name="deliveryMinutes"
        label={t('admin:venue.deliveryMinutes')}
        hint={t('admin:venue.deliveryMinutesHint')}
        inputMode="numeric"
        trailing={t('admin:venue.minutes')}
      />
    </Screen>
  );
}
