import { SECOND, type PromotionListing } from '@yuzhny-stol/contract';
import { useFromNow } from '@/presentation/clock/hooks/useNow';

type Ending = Pick<PromotionListing, 'endsAt'>;

/**
 * Tells which of these promotions have ended since their answer was cached. The clock redraws
 * nothing between two ends, so a whole city's list is left alone.
 */
export function useHasEnded(promotions: readonly Ending[] = []): (promotion: Ending) => boolean {
  const ends = promotions.map(({ endsAt }) => Date.parse(endsAt)).sort((a, b) => a - b);
  const latestPastEnd = useFromNow(10 * SECOND, (now) => {
    const next = ends.findIndex((end) => end > now);
    return ends[(next < 0 ? ends.length : next) - 1] ?? 0;
  });
  return ({ endsAt }) => Date.parse(endsAt) <= latestPastEnd;
}
