import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { languages } from '@/core/i18n/i18n';
import { usePreferences } from '@/presentation/shared/store/usePreferences';
import { OptionRow } from '@/presentation/theme/components/option-row';
import { Sheet } from '@/presentation/theme/components/sheet';

export function LanguageSheet({
  open,
  onClose,
}: {
  open: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('account');
  const current = usePreferences(({ language }) => language);
  return (
    <Sheet open={open} onClose={onClose} title={t('language')}>
      <View role="radiogroup" aria-label={t('language')}>
        {languages.map((language) => (
          <OptionRow
            key={language}
            label={t('languageName', { lng: language })}
            selected={language === current}
            onPress={() => {
              usePreferences.setState({ language });
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
