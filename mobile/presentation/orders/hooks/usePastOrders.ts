import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { Order, OrderVenue } from '@yuzhny-stol/contract';
import { joinHistories } from '@/core/orders/order-cache';
import { readHistoryPage } from '@/core/orders/order-queries';
import { fetchOrderedVenues } from '@/core/orders/services/orders.service';
import { queryKeys } from '@/core/query/query-keys';
import { persisted } from '@/core/query/saved-queries';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';
import { usePagedQuery } from '@/presentation/shared/hooks/usePagedQuery';
import type { Paging } from '@/presentation/theme/components/more-to-come';

function useHistoryOf(venueId?: string): UseInfiniteQueryResult<Order[]> {
  return usePagedQuery({
    ...persisted,
    queryKey: queryKeys.orders.history(venueId),
    fetchPage: (cursor, signal) => readHistoryPage({ venueId, cursor }, signal),
  });
}

interface PastOrders {
  query: UseInfiniteQueryResult<Order[]>;
  orders: Order[] | undefined;
  paging: Paging;
}

/**
 * A venue's own list may be missing or old, offline above all. So it is joined with the venue's
 * part of the whole history, and never lacks an order that "All" shows.
 */
export function usePastOrders(venueId?: string): PastOrders {
  const whole = useHistoryOf();
  const query = useHistoryOf(venueId);
  if (!venueId) return { query, orders: query.data, paging: query };

  const picked = whole.data?.filter((order) => order.venueId === venueId) ?? [];
  if (query.data) return { query, orders: joinHistories(query.data, picked), paging: query };
  const paging = {
    hasNextPage: whole.hasNextPage,
    isFetchingNextPage: query.isFetching,
    isError: query.isError,
    fetchNextPage: query.refetch,
  };
  return { query, orders: picked, paging };
}

export function useOrderedVenues(): UseQueryResult<OrderVenue[]> {
  return useLiveQuery({
    ...persisted,
    queryKey: queryKeys.orders.venues,
    queryFn: ({ signal }) => fetchOrderedVenues(signal),
  });
}
