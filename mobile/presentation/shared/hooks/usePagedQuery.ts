import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@yuzhny-stol/contract';
import type { persisted } from '@/core/query/saved-queries';

interface PagedQueryOptions<Item> extends Partial<typeof persisted> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  enabled?: boolean;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]> & {
  /** For a list's `onEndReached`. */
  loadMore: () => void;
};

function joinPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A list that the server sends by `nextCursor`. Its `data` is every item loaded so far. */
export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    select: joinPages<Item>,
  });

  async function loadNextPage(): Promise<void> {
    // Asking during a refetch would either cancel it or be ignored, and the list asks only once.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, loadMore: () => void (query.hasNextPage && loadNextPage()) };
}
