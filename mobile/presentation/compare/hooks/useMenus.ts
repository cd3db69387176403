import type { VenuePage } from '@yuzhny-stol/contract';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import type { Loadable } from '@/presentation/shared/components/query-state';

/** There is no data until every venue's menu is here. */
export function useMenus(venues: readonly VenueColumn[]): Loadable<VenuePage[]> {
  // Hooks cannot be called in a loop, so each of the three columns has a call of its own.
  const queries = [
    useVenuePage(venues[0]?.id),
    useVenuePage(venues[1]?.id),
    useVenuePage(venues[2]?.id),
  ].slice(0, venues.length);
  const pages = queries.flatMap(({ data }) => data ?? []);
  return {
    data: pages.length === venues.length ? pages : undefined,
    error: queries.find(({ error }) => error)?.error ?? null,
    isFetching: queries.some(({ isFetching }) => isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
