import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalEditor } from '@/presentation/admin/components/legal-editor';
import { useLegalTexts } from '@/presentation/admin/hooks/useLegalTexts';
import { QueryState } from '@/presentation/shared/components/query-state';
import { Screen } from '@/presentation/theme/layout/screen';

export function LegalEditorScreen(): ReactElement {
  const { t } = useTranslation('legal');
  const texts = useLegalTexts();
  if (texts.data) return <LegalEditor stored={texts.data} />;
  return (
    <Screen title={t('editor.title')} back>
      <QueryState query={texts}>{() => null}</QueryState>
    </Screen>
  );
}
