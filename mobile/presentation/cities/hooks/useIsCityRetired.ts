import { skipToken } from '@tanstack/react-query';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';
import { citiesQuery } from './useCities';

/** A saved list may be older than the city, so only a list read just now can call it retired. */
async function isRetired(cityId: string): Promise<boolean> {
  const cities = await queryClient.fetchQuery({ ...citiesQuery, staleTime: 0 });
  return !cities.some(({ id }) => id === cityId);
}

export function useIsCityRetired(cityId: string | null): boolean {
  const { data = false } = useLiveQuery({
    queryKey: queryKeys.cities.retired(cityId),
    queryFn: cityId ? () => isRetired(cityId) : skipToken,
    gcTime: 0,
  });
  return data;
}
