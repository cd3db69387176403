import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ModeratedReviews } from '@/presentation/admin/components/moderated-reviews';
import { Screen } from '@/presentation/theme/layout/screen';

export default function ModerationRoute(): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <Screen title={t('reviews.title')} back scroll={false}>
      <ModeratedReviews />
    </Screen>
  );
}
