import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SECOND, type VenueListing } from '@yuzhny-stol/contract';
import { withoutEndedPromotions } from '@/core/catalogue/ended-promotions';
import { fetchCatalogue } from '@/core/catalogue/services/catalogue.service';
import { queryKeys } from '@/core/query/query-keys';
import { untilRefreshAt } from '@/core/query/refresh-at';
import { persisted } from '@/core/query/saved-queries';
import { useCityId } from '@/presentation/auth/hooks/useMe';
import { useNow } from '@/presentation/shared/hooks/useNow';

/** Every venue of the user's city, unfiltered. */
export function useCatalogue(): UseQueryResult<VenueListing[]> {
  const cityId = useCityId();
  const now = useNow(10 * SECOND);
  return useQuery({
    ...persisted,
    queryKey: queryKeys.venues.catalogue(cityId),
    queryFn: ({ signal }) => fetchCatalogue(cityId, signal),
    refetchInterval: untilRefreshAt,
    select: ({ items }) => items.map((venue) => withoutEndedPromotions(venue, now)),
  });
}
