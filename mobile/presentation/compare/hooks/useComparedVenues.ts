import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { SECOND } from '@yuzhny-stol/contract';
import { useEffect } from 'react';
import { withoutEndedPromotions } from '@/core/catalogue/ended-promotions';
import { fetchComparison } from '@/core/compare/services/compare.service';
import { venueColumn, type VenueColumn } from '@/core/compare/venue-columns';
import { queryKeys } from '@/core/query/query-keys';
import { persisted } from '@/core/query/saved-queries';
import { useCatalogue } from '@/presentation/venue-facts/hooks/useCatalogue';
import { useNow } from '@/presentation/clock/hooks/useNow';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';
import { retireVenue } from '../lib/tick-actions';
import { useComparison } from '../store/useComparison';

interface ComparedVenues extends Pick<UseQueryResult, 'error' | 'isFetching'> {
  data: VenueColumn[] | undefined;
  refetch: () => Promise<unknown>;
  /** Names of ticked venues that the saved catalogue no longer lists, while nobody can be asked. */
  unlisted: string[];
}

/** The ticked venues. The catalogue stands in until their profiles come, and offline. */
export function useComparedVenues(): ComparedVenues {
  const ticked = useComparison((comparison) => comparison.ticked);
  const venueIds = ticked.map(({ id }) => id);
  const online = useOnline();
  const now = useNow(10 * SECOND);
  const catalogue = useCatalogue();
  const {
    data,
    dataUpdatedAt,
    isFetchedAfterMount,
    isPlaceholderData,
    error,
    isFetching,
    refetch,
  } = useLiveQuery({
    ...persisted,
    queryKey: queryKeys.venues.comparison(venueIds),
    queryFn: ({ signal }) => fetchComparison({ venueIds }, signal),
    enabled: venueIds.length > 0,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
  const profiles = data?.items.map(({ venue }) => venue);

  // A saved answer must not untick a venue that has come back since.
  const isNews = isFetchedAfterMount && !isPlaceholderData && !error;
  useEffect(() => {
    if (isNews) profiles?.filter((venue) => !venue.active).forEach(retireVenue);
  }, [isNews, profiles]);

  const columns = venueIds
    .flatMap(
      (id) =>
        venueColumn(
          id,
          { items: catalogue.data, receivedAt: catalogue.dataUpdatedAt },
          { items: profiles, receivedAt: dataUpdatedAt },
        ) ?? [],
    )
    .map((venue) => withoutEndedPromotions(venue, ({ endsAt }) => Date.parse(endsAt) <= now));
  const unknown = ticked.filter(({ id }) => !columns.some((venue) => venue.id === id));
  const ready = unknown.length === 0 || (!online && catalogue.data !== undefined);

  return {
    data: ready ? columns : undefined,
    unlisted: ready ? unknown.map(({ name }) => name) : [],
    error,
    isFetching,
    refetch: async () => venueIds.length > 0 && refetch(),
  };
}
