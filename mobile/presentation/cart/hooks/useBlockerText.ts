import type { Blocker } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { serverNow } from '@/core/api/server-clock';
import { wordOpening } from '@/core/catalogue/opening-words';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { useCart } from '../store/useCart';

interface BlockerText {
  /** What is wrong. */
  summary: string;
  /** What to do about it. */
  advice: string;
}

export function useBlockerText(): (blocker: Blocker) => BlockerText {
  const { t } = useTranslation('cart');
  const { t: common } = useTranslation();
  const format = useFormat();
  const { venue, items, scheduledAt } = useCart();
  const page = useVenuePage(venue?.id).data;

  return (blocker) => {
    switch (blocker.code) {
      case 'below_min_order':
        return {
          summary: t('blocker.below_min_order.summary', {
            missing: format.roubles(blocker.missing),
          }),
          advice: t('blocker.below_min_order.advice'),
        };
      case 'dish_unavailable': {
        const name = blocker.name ?? items.find(({ dishId }) => dishId === blocker.dishId)?.name;
        return {
          summary: t(`blocker.${blocker.reason}.summary`, { name: name ?? '' }),
          advice: t(`blocker.${blocker.reason}.advice`),
        };
      }
      case 'not_enough_points':
        return {
          summary: t('blocker.not_enough_points.summary', { count: blocker.missing }),
          advice: t('blocker.not_enough_points.advice'),
        };
      case 'venue_closed': {
        const opening = page ? `${wordOpening(common, page, serverNow())}. ` : '';
        return {
          summary: t('blocker.venue_closed.summary'),
          advice: opening + t('blocker.venue_closed.advice'),
        };
      }
      case 'slot_unavailable':
        return {
          summary: t('blocker.slot_unavailable.summary'),
          advice: t('blocker.slot_unavailable.advice', {
            when: scheduledAt ? format.dayAndTime(scheduledAt, serverNow()) : '',
          }),
        };
      case 'venue_unavailable':
      case 'own_venue':
        return {
          summary: t(`blocker.${blocker.code}.summary`),
          advice: t(`blocker.${blocker.code}.advice`),
        };
    }
  };
}
