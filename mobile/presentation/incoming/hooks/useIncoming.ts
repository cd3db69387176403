import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { incomingQuery } from '@/core/incoming/incoming-cache';
import type { Incoming } from '@/core/incoming/services/incoming.service';
import { useMe } from '@/presentation/auth/hooks/useMe';

export function useIsOperator(): boolean {
  return useMe().operatedVenueIds.length > 0;
}

/** Live orders of all the operator's venues. `IncomingWatcher` keeps them current. */
export function useIncoming(): UseQueryResult<Incoming> {
  return useQuery(incomingQuery);
}
