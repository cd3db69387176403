import type { UseQueryResult } from '@tanstack/react-query';
import type { Loadable } from '@/presentation/shared/components/query-state';
import { useFirstSeen } from './useFirstSeen';

/**
 * Holds a query's data back until it has been fresh. Save stores the whole form, so a form that
 * started from a copy kept on the device would undo whatever colleagues have changed since.
 */
export function useOnceFresh<Data>(query: UseQueryResult<Data>): Loadable<Data> {
  const { data, isStale, error, isFetching, refetch } = query;
  const wasFresh = useFirstSeen(isStale ? undefined : true);
  return { data: wasFresh && data, error, isFetching, refetch };
}
