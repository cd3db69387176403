import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { languages } from '@/core/i18n/i18n';
import type { SheetControls } from '@/presentation/shared/hooks/useSheetFor';
import { usePreferences } from '@/presentation/shared/store/usePreferences';
import { OptionSheet } from '@/presentation/theme/components/option-sheet';

export function LanguageSheet(controls: SheetControls): ReactElement {
  const { t } = useTranslation('account');
  const current = usePreferences(({ language }) => language);
  return (
    <OptionSheet
      {...controls}
      title={t('language')}
      options={languages.map((lng) => ({ value: lng, label: t('languageName', { lng }) }))}
      value={current}
      onChange={(language) => usePreferences.setState({ language })}
    />
  );
}
