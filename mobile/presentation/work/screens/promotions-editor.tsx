import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { EditedPromotions } from '@/presentation/promotion-editor/components/edited-promotions';
import { useEditedPromotions } from '@/presentation/promotion-editor/hooks/useEditedPromotions';
import { QueryState } from '@/presentation/shared/components/query-state';
import { VenueListScreen } from '@/presentation/staff/components/venue-list-screen';
import { useOperatedVenue } from '@/presentation/staff/hooks/useOperatedVenue';

export function PromotionsEditorScreen(): ReactElement {
  const { t } = useTranslation('promotionEditor');
  const { venueId } = useOperatedVenue();
  const query = useEditedPromotions(venueId);
  return (
    <VenueListScreen
      title={t('title')}
      mainButton={{
        label: t('create'),
        icon: 'add',
        onPress: () => router.push(routes.operatorPromotion({ venueId })),
      }}
    >
      <QueryState query={query} padded>
        {(promotions) => (
          <EditedPromotions promotions={promotions} paging={query} onRefresh={query.refetch} />
        )}
      </QueryState>
    </VenueListScreen>
  );
}
