import type { UseQueryResult } from '@tanstack/react-query';
import type { StaffVenue } from '@yuzhny-stol/contract';
import { queryKeys } from '@/core/query/query-keys';
import { persisted } from '@/core/query/saved-queries';
import { fetchOperatedVenues } from '@/core/staff/services/operated-venues.service';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';
import { useChosenVenue } from '../store/useChosenVenue';

interface OperatedVenue {
  /** Known at once, so that an editor need not wait for `venue`. */
  venueId: string;
  venue: StaffVenue | undefined;
  venues: StaffVenue[];
  choose: (venueId: string) => void;
}

export function useOperatedVenues(): UseQueryResult<StaffVenue[]> {
  return useLiveQuery({
    ...persisted,
    queryKey: queryKeys.venues.operated,
    queryFn: ({ signal }) => fetchOperatedVenues(signal),
  });
}

/** Which of the operator's venues the editors show. Only for screens behind the operator's guard. */
export function useOperatedVenue(): OperatedVenue {
  const { operatedVenueIds } = useMe();
  const chosenId = useChosenVenue((state) => state.venueId);
  const { data: venues = [] } = useOperatedVenues();
  // Sorted, so that the default stays the same whatever order the server sends.
  const [firstId = ''] = [...operatedVenueIds].sort();
  const venueId = operatedVenueIds.find((id) => id === chosenId) ?? firstId;
  return {
    venueId,
    venue: venues.find(({ id }) => id === venueId),
    venues,
    choose: (id) => useChosenVenue.setState({ venueId: id }),
  };
}
