import { limits } from '@yuzhny-stol/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { takeBackButton } from '@/helpers/adapters/back-button';
import { SearchField } from '@/presentation/theme/components/search-field';

interface CitySearchFieldProps {
  value: string;
  onChange: (text: string) => void;
}

export function CitySearchField({ value, onChange }: CitySearchFieldProps): ReactElement {
  const { t } = useTranslation('dishSearch');
  // Back leads from the results to the catalogue, and not out of the app.
  const showsResults = useIsFocused() && value !== '';
  useEffect(
    () => (showsResults ? takeBackButton(() => onChange('')) : undefined),
    [showsResults, onChange],
  );
  return (
    <SearchField label={t('field')} value={value} onChangeText={onChange} maxLength={limits.name} />
  );
}
