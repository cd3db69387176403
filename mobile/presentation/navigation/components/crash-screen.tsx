import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { tw } from '@/presentation/theme/lib/tailwind';

/** Drawn in place of the root layout, so it can use none of its providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['common', 'errors']);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View style={tw`flex-1 bg-canvas`}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('errors:internal')}
        action={{ label: t('retry'), onPress: () => void retry() }}
      />
    </View>
  );
}
