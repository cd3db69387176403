import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Screen } from '@/presentation/theme/layout/screen';

export function EmptyCart({ title }: { title: string }): ReactElement {
  const { t } = useTranslation(['cart', 'common']);
  return (
    <Screen title={title} back>
      <EmptyState
        icon="bag-handle-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('common:toCatalogue'),
          onPress: () => router.dismissTo(routes.catalogue),
        }}
      />
    </Screen>
  );
}
