import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalText } from '@/presentation/legal/components/legal-text';
import { useLegalPage } from '@/presentation/legal/hooks/useLegal';
import { QueryState } from '@/presentation/shared/components/query-state';
import { AppText } from '@/presentation/theme/components/app-text';
import { Screen } from '@/presentation/theme/layout/screen';

export default function LegalRoute(): ReactElement {
  const { t } = useTranslation('legal');
  const page = useLocalSearchParams().page === 'privacy' ? 'privacy' : 'terms';
  const text = useLegalPage(page);
  return (
    <Screen title={t('title')} back>
      {/* Too long a word for the header of a small phone. */}
      <AppText variant="subheading">{t(page)}</AppText>
      <QueryState query={text}>{(loaded) => <LegalText text={loaded} />}</QueryState>
    </Screen>
  );
}
