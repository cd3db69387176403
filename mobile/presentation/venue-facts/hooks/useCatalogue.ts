import type { VenueListing } from '@yuzhny-stol/contract';
import { withoutEndedPromotions } from '@/core/catalogue/ended-promotions';
import { fetchCatalogue } from '@/core/catalogue/services/catalogue.service';
import { queryKeys } from '@/core/query/query-keys';
import { persisted } from '@/core/query/saved-queries';
import { useCityId } from '@/presentation/auth/hooks/useMe';
import type { Loadable } from '@/presentation/shared/components/query-state';
import { useHasEnded } from '@/presentation/shared/hooks/useHasEnded';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';

/** Every venue of the user's city, unfiltered. */
export function useCatalogue(): Loadable<VenueListing[]> & { dataUpdatedAt: number } {
  const cityId = useCityId();
  const { data, dataUpdatedAt, error, isFetching, refetch } = useLiveQuery({
    ...persisted,
    queryKey: queryKeys.venues.catalogue(cityId),
    queryFn: ({ signal }) => fetchCatalogue(cityId, signal),
  });
  const listed = data?.items;
  const hasEnded = useHasEnded(listed?.flatMap((venue) => venue.promotions));
  const venues = listed?.map((venue) => withoutEndedPromotions(venue, hasEnded));
  return { data: venues, dataUpdatedAt, error, isFetching, refetch };
}
