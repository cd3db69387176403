import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SECOND, type VenuePage } from '@yuzhny-stol/contract';
import { withoutEndedPromotions } from '@/core/catalogue/ended-promotions';
import { fetchVenuePage } from '@/core/catalogue/services/catalogue.service';
import { queryKeys } from '@/core/query/query-keys';
import { untilRefreshAt } from '@/core/query/refresh-at';
import { persisted } from '@/core/query/saved-queries';
import { useNow } from '@/presentation/shared/hooks/useNow';

/** A venue with its live promotions and its menu. Without an id it asks for nothing. */
export function useVenuePage(id: string | null | undefined): UseQueryResult<VenuePage> {
  const now = useNow(10 * SECOND);
  return useQuery({
    ...persisted,
    queryKey: queryKeys.venues.page(id ?? ''),
    queryFn: id ? ({ signal }) => fetchVenuePage(id, signal) : skipToken,
    refetchInterval: untilRefreshAt,
    select: (venue) => withoutEndedPromotions(venue, now),
  });
}
