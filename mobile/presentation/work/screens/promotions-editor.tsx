import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { EditedPromotions } from '@/presentation/promotion-editor/components/edited-promotions';
import { useEditedPromotions } from '@/presentation/promotion-editor/hooks/useEditedPromotions';
import { QueryState } from '@/presentation/shared/components/query-state';
import { VenueSwitcher } from '@/presentation/staff/components/venue-switcher';
import { WriteButton } from '@/presentation/staff/components/write-button';
import { useOperatedVenue } from '@/presentation/staff/hooks/useOperatedVenue';
import { Screen } from '@/presentation/theme/layout/screen';

export function PromotionsEditorScreen(): ReactElement {
  const { t } = useTranslation('promotionEditor');
  const { venueId } = useOperatedVenue();
  const query = useEditedPromotions(venueId);
  return (
    <Screen
      title={t('title')}
      back
      scroll={false}
      toolbar={<VenueSwitcher />}
      footer={
        <WriteButton
          label={t('create')}
          icon="add"
          onPress={() => router.push(routes.operatorPromotion({ venueId }))}
        />
      }
    >
      <QueryState query={query} padded>
        {(promotions) => (
          <EditedPromotions promotions={promotions} paging={query} onRefresh={query.refetch} />
        )}
      </QueryState>
    </Screen>
  );
}
