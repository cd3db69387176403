import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { tw } from '../lib/tailwind';
import { Field, type FieldProps } from './field';
import { RoundButton } from './round-button';

interface SearchFieldProps extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(field: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      hideLabel
      icon="search-outline"
      placeholder={field.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        field.value !== '' && (
          <RoundButton
            icon="close"
            label={t('clear')}
            variant="text"
            onPress={() => field.onChangeText('')}
            style={tw`-mr-3`}
          />
        )
      }
      {...field}
    />
  );
}
