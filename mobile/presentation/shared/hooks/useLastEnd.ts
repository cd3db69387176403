import { SECOND, type PromotionListing } from '@yuzhny-stol/contract';
import { useFromNow } from './useNow';

/**
 * When the last of these promotions ended, or 0. It tells the ended ones from the rest as the
 * present time would, but stands still between two ends, so a whole city's list is left alone.
 */
export function useLastEnd(promotions: readonly Pick<PromotionListing, 'endsAt'>[] = []): number {
  const ends = promotions.map(({ endsAt }) => Date.parse(endsAt)).sort((a, b) => b - a);
  return useFromNow(10 * SECOND, (now) => ends.find((end) => end <= now) ?? 0);
}
