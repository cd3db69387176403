import { useQuery } from '@tanstack/react-query';
import type { VenueListing } from '@yuzhny-stol/contract';
import { withoutEndedPromotions } from '@/core/catalogue/ended-promotions';
import { fetchCatalogue } from '@/core/catalogue/services/catalogue.service';
import { queryKeys } from '@/core/query/query-keys';
import { untilRefreshAt } from '@/core/query/refresh-at';
import { persisted } from '@/core/query/saved-queries';
import { useCityId } from '@/presentation/auth/hooks/useMe';
import type { Loadable } from '@/presentation/shared/components/query-state';
import { useLastEnd } from '@/presentation/shared/hooks/useLastEnd';

/** Every venue of the user's city, unfiltered. */
export function useCatalogue(): Loadable<VenueListing[]> & { dataUpdatedAt: number } {
  const cityId = useCityId();
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    ...persisted,
    queryKey: queryKeys.venues.catalogue(cityId),
    queryFn: ({ signal }) => fetchCatalogue(cityId, signal),
    refetchInterval: untilRefreshAt,
  });
  const listed = data?.items;
  const lastEnd = useLastEnd(listed?.flatMap((venue) => venue.promotions));
  const venues = listed?.map((venue) => withoutEndedPromotions(venue, lastEnd));
  return { data: venues, dataUpdatedAt, error, isFetching, refetch };
}
