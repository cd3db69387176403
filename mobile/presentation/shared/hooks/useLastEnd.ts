import { SECOND, type PromotionListing } from '@yuzhny-stol/contract';
import { useFromNow } from '@/presentation/clock/hooks/useNow';

/**
 * When the last of these promotions ended, or 0. It tells the ended ones from the rest as the
 * present time would, but stands still between two ends, so a whole city's list is left alone.
 */
export function useLastEnd(promotions: readonly Pick<PromotionListing, 'endsAt'>[] = []): number {
  const ends = promotions.map(({ endsAt }) => Date.parse(endsAt)).sort((a, b) => a - b);
  return useFromNow(10 * SECOND, (now) => {
    const next = ends.findIndex((end) => end > now);
    return ends[(next < 0 ? ends.length : next) - 1] ?? 0;
  });
}
