import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { tw } from '@/presentation/theme/lib/tailwind';

/** A view for each paragraph, since a phone cannot draw one that is many screens high. */
export function LegalText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('legal');
  if (!text) return <EmptyState icon="document-text-outline" title={t('unpublished')} />;
  return (
    // It takes the focus, so that a keyboard can scroll it.
    <View tabIndex={0} style={tw`gap-4`}>
      {text.split(/\n+/).map((paragraph, index) => (
        <AppText key={index} selectable>
          {paragraph}
        </AppText>
      ))}
    </View>
  );
}
