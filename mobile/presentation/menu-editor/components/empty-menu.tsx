import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { EmptyState } from '@/presentation/theme/components/empty-state';

export function EmptyMenu(): ReactElement {
  const { t } = useTranslation('menuEditor');
  return (
    <EmptyState
      icon="restaurant-outline"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{ label: t('file.load'), onPress: () => router.push(routes.operatorMenuFile) }}
    />
  );
}
