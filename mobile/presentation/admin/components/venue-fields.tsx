import { cuisines, type City } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { FormProvider, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ParsedVenue, TypedVenue } from '@/core/admin/venue-form';
import { ChoiceField } from '@/presentation/shared/components/choice-field';
import { PictureField } from '@/presentation/staff/components/picture-field';
import { AppText } from '@/presentation/theme/components/app-text';
import { Chip } from '@/presentation/theme/components/chip';
import { FieldNote } from '@/presentation/theme/components/field-note';
import { FormField } from '@/presentation/theme/components/form-field';
import { Toggle } from '@/presentation/theme/components/toggle';
import { tw } from '@/presentation/theme/lib/tailwind';
import { HoursFields } from '@/presentation/venue-hours/components/hours-fields';

type VenueForm = UseFormReturn<TypedVenue, unknown, ParsedVenue>;

function CuisineChips({ control }: Pick<VenueForm, 'control'>): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { field, fieldState } = useController({ control, name: 'cuisines' });
  const chosen = field.value;
  return (
    <View style={tw`gap-1`}>
      <AppText variant="subheading">{t('venue.cuisines')}</AppText>
      <FieldNote error={fieldState.error?.message} />
      <View role="group" aria-label={t('venue.cuisines')} style={tw`flex-row flex-wrap gap-x-2`}>
        {cuisines.map((cuisine) => (
          <Chip
            key={cuisine}
            label={t(`common:cuisine.${cuisine}`)}
            selected={chosen.includes(cuisine)}
            onPress={() =>
              field.onChange(
                chosen.includes(cuisine)
                  ? chosen.filter((other) => other !== cuisine)
                  : [...chosen, cuisine],
              )
            }
          />
        ))}
      </View>
    </View>
  );
}

export function VenueFields({ form, cities }: { form: VenueForm; cities: City[] }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { control } = form;
  const logo = useController({ control, name: 'logoUrl' }).field;
  const city = useController({ control, name: 'cityId' });
  const active = useController({ control, name: 'active' }).field;
  return (
    <>
      <PictureField
        fit="contain"
        label={t('venue.logo')}
        value={logo.value}
        onChange={logo.onChange}
      />
      <FormField control={control} name="name" label={t('venue.name')} />
      <ChoiceField
        label={t('venue.city')}
        choices={cities
          .filter((choice) => choice.active || choice.id === city.field.value)
          .map(({ id, name, region }) => ({ id, name, hint: t(`common:region.${region}`) }))}
        value={city.field.value}
        onChange={city.field.onChange}
        error={city.fieldState.error?.message}
      />
      <FormField
        control={control}
        name="phone"
        label={t('venue.phone')}
        placeholder="+7 900 000-00-00"
        inputMode="tel"
      />
      <CuisineChips control={control} />
      <AppText variant="subheading">{t('venue.delivery')}</AppText>
      {(['minOrder', 'deliveryFee', 'deliveryMinutes'] as const).map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`venue.${name}`)}
          hint={t(`venue.${name}Hint`)}
          inputMode="numeric"
          trailing={name === 'deliveryMinutes' ? t('venue.minutes') : '₽'}
        />
      ))}
      <FormProvider {...form}>
        <HoursFields />
      </FormProvider>
      <View style={tw`gap-1`}>
        <AppText variant="subheading">{t('seller.title')}</AppText>
        <FieldNote hint={t('seller.hint')} />
      </View>
      {(['legalName', 'address', 'ogrn', 'inn'] as const).map((name) => (
        <FormField
          key={name}
          control={control}
          name={`seller.${name}`}
          label={t(`seller.${name}`)}
          inputMode={name === 'ogrn' || name === 'inn' ? 'numeric' : 'text'}
        />
      ))}
      <Toggle
        label={t('venue.active')}
        hint={t('venue.activeHint')}
        checked={!!active.value}
        onChange={active.onChange}
      />
    </>
  );
}
