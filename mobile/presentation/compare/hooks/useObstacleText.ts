import type { Blocker } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import type { PricedColumn } from '@/core/compare/priced-column';
import { useFormat } from '@/presentation/theme/hooks/useFormat';

/** Words each reason why a venue cannot bring this food right now. */
export function useObstacleText(): (column: PricedColumn) => string[] {
  const { t } = useTranslation('compare');
  const format = useFormat();

  function word(blocker: Blocker, { firstSlot }: PricedColumn): string {
    switch (blocker.code) {
      case 'below_min_order':
        return t('obstacle.short', { missing: format.roubles(blocker.missing) });
      case 'venue_closed':
        return firstSlot
          ? t('obstacle.later', { when: format.dayAndTime(firstSlot) })
          : t('obstacle.venue_closed');
      case 'own_venue':
      case 'venue_unavailable':
      case 'slot_unavailable':
        return t(`obstacle.${blocker.code}`);
      default:
        return t('obstacle.incomplete');
    }
  }

  return (column) => [
    ...new Set([
      ...(column.lacking > 0 ? [t('obstacle.incomplete')] : []),
      ...(column.standIns > 0 ? [t('obstacle.standIns')] : []),
      ...column.blockers.map((blocker) => word(blocker, column)),
    ]),
  ];
}
