import type { VenuePage } from '@yuzhny-stol/contract';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';

/** Those of the columns' menus that have come. */
export function useMenus(venues: readonly VenueColumn[]): VenuePage[] {
  // Hooks cannot be called in a loop, so each of the three columns has a call of its own.
  return [
    useVenuePage(venues[0]?.id),
    useVenuePage(venues[1]?.id),
    useVenuePage(venues[2]?.id),
  ].flatMap(({ data }) => data ?? []);
}
