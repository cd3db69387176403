import { nameField, regions, type City, type Region } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addCity, editCity } from '@/core/admin/services/cities.service';
import { hasErrorCode } from '@/core/api/api-error';
import { createRecordSaver } from '@/core/staff/record-saver';
import type { SheetControls } from '@/presentation/shared/hooks/useSheetFor';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { PromptSheet } from '@/presentation/staff/components/prompt-sheet';
import { OptionRow } from '@/presentation/theme/components/option-row';

interface CitySheetProps extends SheetControls {
  /** The city to rename. Without it, the sheet adds one. */
  city?: City;
  onSaved: (city: City) => void;
}

export function CitySheet({ city, onSaved, ...sheet }: CitySheetProps): ReactElement {
  const { t } = useTranslation(['admin', 'cities', 'common']);
  const [region, setRegion] = useState<Region>(city?.region ?? regions[0]);
  const [save] = useState(createRecordSaver);
  return (
    <PromptSheet
      {...sheet}
      title={t(city ? 'cities:rename' : 'cities.new')}
      field={{ label: t('cities.name') }}
      rule={nameField}
      initial={city?.name}
      submitLabel={t(city ? 'common:save' : 'common:add')}
      write={(name) =>
        save({ id: city?.id, add: addCity, edit: editCity }, { name, region }).then(onSaved)
      }
      wordError={(error) =>
        hasErrorCode(error, 'already_exists') ? t('cities.exists') : errorMessage(error)
      }
    >
      {!city && (
        <View role="radiogroup" aria-label={t('cities.region')}>
          {regions.map((option) => (
            <OptionRow
              key={option}
              label={t(`common:region.${option}`)}
              selected={option === region}
              onPress={() => setRegion(option)}
            />
          ))}
        </View>
      )}
    </PromptSheet>
  );
}
