import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { useSession } from '@/presentation/auth/hooks/useSession';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Screen } from '@/presentation/theme/layout/screen';

export default function UnknownRoute(): ReactElement {
  const { t } = useTranslation();
  const home = useSession().userId ? routes.catalogue : routes.signIn;
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t('notFound')}
        message={t('notFoundHint')}
        action={{ label: t('toCatalogue'), onPress: () => router.dismissTo(home) }}
      />
    </Screen>
  );
}
