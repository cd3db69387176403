import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { untilRefreshAt } from '@/core/query/refresh-at';
import { useScreenInFront } from './useScreenInFront';

/** For an answer that time or other people can change. It is polled while its screen is in front. */
export function useLiveQuery<Answer, Data = Answer, Key extends QueryKey = QueryKey>({
  refetchInterval = untilRefreshAt,
  ...options
}: UseQueryOptions<Answer, Error, Data, Key>): UseQueryResult<Data> {
  const inFront = useScreenInFront(options.queryKey);
  return useQuery({ ...options, refetchInterval: inFront && refetchInterval });
}
