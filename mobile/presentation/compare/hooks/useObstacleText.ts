import { useTranslation } from 'react-i18next';
import { obstaclesOf, type Bid, type Obstacle } from '@/core/compare/cheapest';
import { useFormat } from '@/presentation/theme/hooks/useFormat';

/** Words each reason why a venue cannot win. */
export function useObstacleText(): (bid: Bid) => string[] {
  const { t } = useTranslation('compare');
  const format = useFormat();

  function word(obstacle: Obstacle): string {
    switch (obstacle.code) {
      case 'below_min_order':
        return t('obstacle.short', { missing: format.roubles(obstacle.missing) });
      case 'incomplete':
      case 'dish_unavailable':
        return t('obstacle.incomplete');
      case 'venue_closed':
      case 'own_venue':
        return t(`obstacle.${obstacle.code}`);
      default:
        return t('obstacle.other');
    }
  }

  return (bid) => [...new Set(obstaclesOf(bid).map(word))];
}
