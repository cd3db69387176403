import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Screen } from '@/presentation/theme/layout/screen';

export function DishAbsent({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation('venue');
  return (
    <Screen back>
      <EmptyState
        icon="restaurant-outline"
        title={t('dish.missing')}
        action={{ label: t('dish.toMenu'), onPress: () => router.dismissTo(routes.venue(venueId)) }}
      />
    </Screen>
  );
}
