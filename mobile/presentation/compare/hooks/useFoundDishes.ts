import { keepPreviousData, skipToken, type UseQueryResult } from '@tanstack/react-query';
import {
  searchDishes,
  type DishQuery,
  type FoundDishes,
} from '@/core/dish-search/services/dish-search.service';
import { queryKeys } from '@/core/query/query-keys';
import { useCityId } from '@/presentation/auth/hooks/useMe';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';

/** Searches the user's city. The last results stay while the next letter is being answered. */
export function useFoundDishes(
  search: Omit<DishQuery, 'cityId'> | null,
): UseQueryResult<FoundDishes> {
  const cityId = useCityId();
  const query = search && { ...search, cityId, q: search.q.trim() };
  return useLiveQuery<FoundDishes>({
    queryKey: queryKeys.venues.dishSearch({ query }),
    queryFn: query ? ({ signal }) => searchDishes(query, signal) : skipToken,
    placeholderData: query ? keepPreviousData : undefined,
    // Every letter makes a key of its own.
    gcTime: 0,
  });
}
