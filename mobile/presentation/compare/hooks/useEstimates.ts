import { SECOND } from '@yuzhny-stol/contract';
import { estimateColumn } from '@/core/compare/priced-column';
import { fetchComparison, type Comparison } from '@/core/compare/services/compare.service';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { queryKeys } from '@/core/query/query-keys';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';
import type { Totals } from '../components/totals-table';

/** What this much food would cost at each venue. */
export function useEstimates(venues: readonly VenueColumn[], amount: number): Totals {
  const now = useNow(10 * SECOND);
  const { operatedVenueIds } = useMe();
  const venueIds = venues.map(({ id }) => id);
  const { data, isPlaceholderData, error, refetch } = useLiveQuery<Comparison>({
    queryKey: queryKeys.venues.comparison(venueIds, amount),
    queryFn: ({ signal }) => fetchComparison({ venueIds, amount }, signal),
    // Going back to an amount would otherwise bring back its old winner.
    gcTime: 0,
    placeholderData: (last) =>
      last?.items.map(({ venue }) => venue.id).join() === venueIds.join() ? last : undefined,
  });
  const columns = data?.items.flatMap(({ venue, estimate }) =>
    estimate
      ? estimateColumn(venue, estimate, { ownVenue: operatedVenueIds.includes(venue.id), now })
      : [],
  );
  return { columns, updating: isPlaceholderData, error, retry: () => void refetch() };
}
