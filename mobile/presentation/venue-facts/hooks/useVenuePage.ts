import { queryOptions, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { VenuePage } from '@yuzhny-stol/contract';
import { withoutEndedPromotions } from '@/core/catalogue/ended-promotions';
import { fetchVenuePage } from '@/core/catalogue/services/catalogue.service';
import { queryKeys } from '@/core/query/query-keys';
import { persisted } from '@/core/query/saved-queries';
import { useHasEnded } from '@/presentation/shared/hooks/useHasEnded';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';

/** A venue with its live promotions and its menu. Without an id it asks for nothing. */
export function useVenuePage(id: string | null | undefined): UseQueryResult<VenuePage> {
  const page = queryOptions({
    ...persisted,
    queryKey: queryKeys.venues.page(id ?? ''),
    queryFn: id ? ({ signal }) => fetchVenuePage(id, signal) : skipToken,
  });
  const { data: promotions } = useQuery({ ...page, select: (venue) => venue.promotions });
  const hasEnded = useHasEnded(promotions);
  return useLiveQuery({
    ...page,
    select: (venue) => withoutEndedPromotions(venue, hasEnded),
  });
}
