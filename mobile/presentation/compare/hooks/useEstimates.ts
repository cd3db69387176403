import { useQuery } from '@tanstack/react-query';
import { isOpenAt, SECOND } from '@yuzhny-stol/contract';
import { fetchComparison, type Comparison } from '@/core/compare/services/compare.service';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { queryKeys } from '@/core/query/query-keys';
import { untilRefreshAt } from '@/core/query/refresh-at';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { toPricing, type Pricing } from '../lib/pricing';

/** What this much food would cost at each venue. */
export function useEstimates(venues: readonly VenueColumn[], amount: number): Pricing {
  const now = useNow(10 * SECOND);
  const venueIds = venues.map(({ id }) => id);
  const query = useQuery<Comparison>({
    queryKey: queryKeys.venues.comparison(venueIds, amount),
    queryFn: ({ signal }) => fetchComparison({ venueIds, amount }, signal),
    refetchInterval: untilRefreshAt,
    placeholderData: (last) =>
      venueIds.every((id) => last?.items.some(({ venue }) => venue.id === id)) ? last : undefined,
  });
  const bills = venues.map((column) => {
    const item = query.data?.items.find(({ venue }) => venue.id === column.id);
    const venue = item?.venue ?? column;
    const price = item?.estimate ?? undefined;
    return { venue, price, open: isOpenAt(venue, now), complete: true };
  });
  return toPricing(bills, [query]);
}
