import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/core/api/api-error';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { PromotionEditor } from '@/presentation/promotion-editor/components/promotion-editor';
import { useEditedPromotion } from '@/presentation/promotion-editor/hooks/useEditedPromotions';
import { QueryState } from '@/presentation/shared/components/query-state';
import { useFirstSeen } from '@/presentation/staff/hooks/useFirstSeen';
import { useOperatedVenue } from '@/presentation/staff/hooks/useOperatedVenue';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Screen } from '@/presentation/theme/layout/screen';

export function PromotionEditorScreen(): ReactElement {
  const { t } = useTranslation('promotionEditor');
  const params = useLocalSearchParams<{ venueId?: string; promotionId?: string }>();
  const operated = useOperatedVenue();
  const venueId = params.venueId ?? operated.venueId;
  const page = useVenuePage(venueId);
  const promotion = useEditedPromotion(params.promotionId);
  const stored = useFirstSeen(promotion.data);

  if (page.data && (stored || !params.promotionId)) {
    return <PromotionEditor venue={page.data} stored={stored} />;
  }
  return (
    <Screen title={t('form.edit')} back>
      {hasErrorCode(promotion.error, 'not_found') ? (
        <EmptyState icon="pricetags-outline" title={t('form.gone')} />
      ) : (
        <QueryState<unknown> query={page.data ? promotion : page}>{() => null}</QueryState>
      )}
    </Screen>
  );
}
