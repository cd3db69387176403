import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/presentation/shared/store/usePreferences';
import { Button } from '@/presentation/theme/components/button';

/** Names the other language in its own words, for someone who cannot read this one. */
export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation('account');
  const other = usePreferences(({ language }) => (language === 'ru' ? 'en' : 'ru'));
  return (
    <Button
      label={t('languageName', { lng: other })}
      icon="language-outline"
      variant="secondary"
      size="small"
      onPress={() => usePreferences.setState({ language: other })}
    />
  );
}
