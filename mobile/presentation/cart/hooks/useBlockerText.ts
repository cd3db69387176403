import type { Blocker } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import { serverNow } from '@/core/api/server-clock';
import { withoutLostOptions } from '@/core/cart/mend-items';
import { wordOpening } from '@/core/catalogue/opening-words';
import { blocksLine } from '@/core/receipt/line-blockers';
import { dishTitle, listOptions } from '@/core/receipt/line-words';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { useCart } from '../store/useCart';

interface BlockerText {
  /** What is wrong. */
  summary: string;
  /** What to do about it. */
  advice: string;
}

export function useBlockerText(): (blocker: Blocker, among: readonly Blocker[]) => BlockerText {
  const { t } = useTranslation('cart');
  const { t: common } = useTranslation();
  const format = useFormat();
  const { venue, items, scheduledAt } = useCart();
  const page = useVenuePage(venue?.id).data;

  return (blocker, among) => {
    const item = items.find((line) => blocksLine(blocker, line));
    const dish = item ? dishTitle(item.name, item.portion) : '';
    switch (blocker.code) {
      case 'below_min_order':
        return {
          summary: t('blocker.below_min_order.summary', {
            missing: format.roubles(blocker.missing),
          }),
          advice: t('blocker.below_min_order.advice'),
        };
      case 'dish_unavailable': {
        return {
          summary: t(`blocker.${blocker.reason}.summary`, { name: dish }),
          advice: t(`blocker.${blocker.reason}.advice`),
        };
      }
      case 'option_unavailable': {
        const kept = item ? withoutLostOptions(item, among).options : [];
        const lost = item?.options.filter((option) => !kept.includes(option)) ?? [];
        return {
          summary: t(`blocker.${blocker.reason}.summary`, { name: listOptions({ options: lost }) }),
          advice: t('blocker.option_unavailable.advice', { dish }),
        };
      }
      case 'choice_needed':
        return {
          summary: t('blocker.choice_needed.summary', { group: blocker.name }),
          advice: t('blocker.choice_needed.advice', { dish }),
        };
      case 'paid_option_with_points':
        return {
          summary: t('line.paidOptionsNoPoints'),
          advice: t('blocker.paid_option_with_points.advice', { dish }),
        };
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
            when: scheduledAt ? format.dayAndTime(scheduledAt) : '',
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
