import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';
import type { User } from '@yuzhny-stol/contract';
import { fetchMe } from '@/core/auth/services/me.service';
import { queryKeys } from '@/core/query/query-keys';

export const meQuery = queryOptions({
  queryKey: queryKeys.me,
  queryFn: ({ signal }) => fetchMe(signal),
});

/** The signed-in user. `UserGate` shows no screen until it has one. */
export function useMe(): User {
  return useSuspenseQuery(meQuery).data;
}

/** The user's city. Every screen but the city picker is closed until there is one. */
export function useCityId(): string {
  const { cityId } = useMe();
  if (!cityId) throw new Error('This screen is outside the guard that asks for a city');
  return cityId;
}
