import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { PointsEntry, ShelfDish } from '@yuzhny-stol/contract';
import { fetchLedger, fetchPointsShelf } from '@/core/points/services/points.service';
import { queryKeys } from '@/core/query/query-keys';
import { persisted } from '@/core/query/saved-queries';
import { useCityId } from '@/presentation/auth/hooks/useMe';
import { usePagedQuery } from '@/presentation/shared/hooks/usePagedQuery';

export function useLedger(): UseInfiniteQueryResult<PointsEntry[]> {
  return usePagedQuery({ ...persisted, queryKey: queryKeys.ledger, fetchPage: fetchLedger });
}

/** The city's dishes for points, fewest points first. */
export function usePointsShelf(): UseInfiniteQueryResult<ShelfDish[]> {
  const cityId = useCityId();
  return usePagedQuery({
    ...persisted,
    queryKey: queryKeys.venues.pointsShelf(cityId),
    fetchPage: (cursor, signal) => fetchPointsShelf(cityId, cursor, signal),
  });
}
