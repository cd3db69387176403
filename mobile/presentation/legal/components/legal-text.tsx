import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/presentation/theme/components/app-text';
import { EmptyState } from '@/presentation/theme/components/empty-state';

/** A view for each paragraph, since a phone cannot draw one that is many screens high. */
export function LegalText({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('legal');
  if (!text) return <EmptyState icon="document-text-outline" title={t('unpublished')} />;
  return text.split(/\n+/).map((paragraph, index) => (
    <AppText key={index} selectable>
      {paragraph}
    </AppText>
  ));
}
