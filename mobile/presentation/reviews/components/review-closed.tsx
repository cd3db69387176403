import type { Order } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { EmptyState } from '@/presentation/theme/components/empty-state';

/** In place of the editor: the review is published, or the order has not been delivered. */
export function ReviewClosed({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['reviews', 'errors']);
  if (order.reviewId === null) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('errors:not_delivered')}
        action={{
          label: t('editor.toOrder'),
          onPress: () => router.dismissTo(routes.order(order.id)),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('editor.published')}
      message={t('editor.thanks')}
      action={{
        label: t('editor.toVenue'),
        onPress: () => router.replace(routes.venue(order.venueId, { tab: 'reviews' })),
      }}
    />
  );
}
