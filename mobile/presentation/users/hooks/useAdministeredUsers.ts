import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { AdministeredUser, Earner, PointsEntry } from '@yuzhny-stol/contract';
import { queryKeys } from '@/core/query/query-keys';
import {
  fetchTopEarners,
  fetchUser,
  fetchUserLedger,
  findUsers,
} from '@/core/users/services/users.service';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';
import { usePagedQuery } from '@/presentation/shared/hooks/usePagedQuery';

export function useFoundUsers(search: string): UseQueryResult<AdministeredUser[]> {
  return useLiveQuery({
    queryKey: queryKeys.users.found(search),
    queryFn: ({ signal }) => findUsers(search, signal),
  });
}

export function useTopEarners(): UseQueryResult<Earner[]> {
  return useLiveQuery({
    queryKey: queryKeys.users.topEarners,
    queryFn: ({ signal }) => fetchTopEarners(signal),
  });
}

export function useAdministeredUser(id: string): UseQueryResult<AdministeredUser> {
  return useLiveQuery({
    queryKey: queryKeys.users.one(id),
    queryFn: ({ signal }) => fetchUser(id, signal),
  });
}

export function useUserLedger(id: string): UseInfiniteQueryResult<PointsEntry[]> {
  return usePagedQuery({
    queryKey: queryKeys.users.ledger(id),
    fetchPage: (cursor, signal) => fetchUserLedger(id, cursor, signal),
  });
}
