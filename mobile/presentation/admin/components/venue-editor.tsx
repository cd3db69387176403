import type { City, StaffVenue } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addVenue, editVenue } from '@/core/admin/services/venues.service';
import { typedVenue, venueFormSchema } from '@/core/admin/venue-form';
import { formResolver } from '@/core/i18n/form-resolver';
import { useCityId } from '@/presentation/auth/hooks/useMe';
import { useLeaveGuard } from '@/presentation/shared/hooks/useLeaveGuard';
import { showFieldProblems } from '@/presentation/shared/lib/errors';
import { SaveBar } from '@/presentation/staff/components/save-bar';
import { useSaveRecord } from '@/presentation/staff/hooks/useSaveRecord';
import { SegmentedTabs } from '@/presentation/theme/components/segmented-tabs';
import { showToast } from '@/presentation/theme/components/toast';
import { Screen } from '@/presentation/theme/layout/screen';
import { LinkOperator, VenueOperators } from './venue-operators';
import { VenueFields } from './venue-fields';

interface VenueEditorProps {
  /** Without it, the editor adds a venue, and then goes on to its operators. */
  opened?: StaffVenue;
  cities: City[];
}

export function VenueEditor({ opened, cities }: VenueEditorProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const cityId = useCityId();
  const [venue, setVenue] = useState(opened);
  const [tab, setTab] = useState<'details' | 'operators'>('details');
  const initial = typedVenue(venue ?? { cityId });
  const form = useForm({ resolver: formResolver(venueFormSchema), defaultValues: initial });
  const { control } = form;
  const leave = useLeaveGuard(useFormState({ control }).isDirty);

  function goOnToOperators(added: StaffVenue): void {
    setVenue(added);
    form.reset(typedVenue(added));
    setTab('operators');
    router.setParams({ venueId: added.id });
  }

  const write = useSaveRecord({ id: venue?.id, add: addVenue, edit: editVenue });
  const save = form.handleSubmit((draft) =>
    write.mutate(draft, {
      onSuccess: (saved) => {
        showToast(t('common:saved'), { tone: 'success', detail: saved.name });
        if (venue) leave();
        else goOnToOperators(saved);
      },
      onError: (error) => showFieldProblems(form, error),
    }),
  );

  const showsOperators = venue && tab === 'operators';
  return (
    <Screen
      title={venue?.name ?? t('venue.new')}
      back
      toolbar={
        venue && (
          <SegmentedTabs
            label={t('venue.title')}
            options={[
              { value: 'details', label: t('venue.details') },
              { value: 'operators', label: t('operators.title') },
            ]}
            value={tab}
            onChange={setTab}
          />
        )
      }
      footer={
        showsOperators ? (
          <LinkOperator venueId={venue.id} />
        ) : (
          <SaveBar control={control} write={write} onSave={save} />
        )
      }
    >
      {showsOperators ? (
        <VenueOperators venueId={venue.id} />
      ) : (
        <VenueFields form={form} cities={cities} />
      )}
    </Screen>
  );
}
