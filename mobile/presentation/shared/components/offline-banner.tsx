import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon } from '@/presentation/theme/components/icon';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useOnline } from '@/presentation/connection/hooks/useOnline';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      style={tw`flex-row items-center justify-center gap-2 bg-primary px-4 py-1.5`}
    >
      <Icon name="cloud-offline-outline" size={16} tone="inverse" />
      <AppText variant="detail" tone="inverse" style={tw`shrink`}>
        {t('offlineBanner')}
      </AppText>
    </View>
  );
}
