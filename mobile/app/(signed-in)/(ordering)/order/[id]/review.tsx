import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { awaitsReview } from '@/core/reviews/awaits-review';
import { useOrderDetail } from '@/presentation/orders/hooks/useOrderDetail';
import { ReviewClosed } from '@/presentation/reviews/components/review-closed';
import { ReviewEditor } from '@/presentation/reviews/components/review-editor';
import { QueryState } from '@/presentation/shared/components/query-state';
import { Screen } from '@/presentation/theme/layout/screen';

export default function ReviewRoute(): ReactElement {
  const { t } = useTranslation('reviews');
  const query = useOrderDetail(useLocalSearchParams<{ id: string }>().id);
  if (query.data && awaitsReview(query.data)) return <ReviewEditor order={query.data} />;
  return (
    <Screen back title={t('editor.title')} subtitle={query.data?.venue.name}>
      <QueryState query={query}>{(order) => <ReviewClosed order={order} />}</QueryState>
    </Screen>
  );
}
