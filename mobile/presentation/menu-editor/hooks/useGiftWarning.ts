import { promotionPhase, type Dish } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { serverNow } from '@/core/api/server-clock';
import { fetchEditedPromotions } from '@/core/promotion-editor/services/promotion-editor.service';
import { queryKeys } from '@/core/query/query-keys';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';

/** Adds to a question about deleting these dishes which promotions would lose their gift. */
export function useGiftWarning(
  venueId: string,
  dishes: readonly Dish[],
): (message: string) => string {
  const { t } = useTranslation('menuEditor');
  const { data: promotions = [] } = useLiveQuery({
    queryKey: [...queryKeys.venues.editedPromotions(venueId), 'first-page'],
    // The first page holds every live and planned one.
    queryFn: async ({ signal }) => (await fetchEditedPromotions(venueId, undefined, signal)).items,
    enabled: dishes.length > 0,
  });
  const warnings = promotions
    .filter((promotion) => promotionPhase(promotion, serverNow()) !== 'ended')
    .flatMap(({ title, giftDishId }) => {
      const gift = dishes.find(({ id }) => id === giftDishId);
      return gift ? t('giftWarning', { dish: gift.name, promotion: title }) : [];
    });
  return (message) => [message, ...warnings].filter(Boolean).join(' ');
}
