import { nameField, regions, type City, type Region } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addCity } from '@/core/admin/services/cities.service';
import { hasErrorCode } from '@/core/api/api-error';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { PromptSheet } from '@/presentation/staff/components/prompt-sheet';
import type { SheetControls } from '@/presentation/shared/hooks/useSheetFor';
import { OptionRow } from '@/presentation/theme/components/option-row';

interface NewCitySheetProps extends SheetControls {
  onAdded: (city: City) => void;
}

export function NewCitySheet({ onAdded, ...sheet }: NewCitySheetProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const [region, setRegion] = useState<Region>(regions[0]);
  return (
    <PromptSheet
      {...sheet}
      title={t('cities.new')}
      field={{ label: t('cities.name') }}
      rule={nameField}
      submitLabel={t('common:add')}
      write={(name) => addCity({ name, region }).then(onAdded)}
      wordError={(error) =>
        hasErrorCode(error, 'already_exists') ? t('cities.exists') : errorMessage(error)
      }
    >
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
    </PromptSheet>
  );
}
