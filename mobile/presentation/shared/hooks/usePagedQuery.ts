import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@yuzhny-stol/contract';
import { untilRefreshAt } from '@/core/query/refresh-at';
import type { persisted } from '@/core/query/saved-queries';
import { useScreenInFront } from './useScreenInFront';

interface PagedQueryOptions<Item> extends Partial<typeof persisted> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  enabled?: boolean;
}

function joinPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

const PAGES_PER_POLL = 3;

/** A poll asks for every page again, so a list that was scrolled far is polled less often. */
function untilNextPoll({ state }: { state: { data?: { pages: unknown[] } } }): number {
  const pages = state.data?.pages ?? [];
  return (
    untilRefreshAt({ state: { data: pages[0] } }) * Math.ceil(pages.length / PAGES_PER_POLL || 1)
  );
}

/** A live list sent by `nextCursor`. `data` is every item so far; give the rest to a `List` as `paging`. */
export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): UseInfiniteQueryResult<Item[]> {
  const inFront = useScreenInFront(options.queryKey);
  return useInfiniteQuery({
    ...options,
    refetchInterval: inFront && untilNextPoll,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    select: joinPages<Item>,
  });
}
