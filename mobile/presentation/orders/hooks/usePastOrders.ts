import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import type { Order, OrderVenue } from '@yuzhny-stol/contract';
import { readHistoryPage } from '@/core/orders/order-queries';
import { fetchOrderedVenues } from '@/core/orders/services/orders.service';
import { queryKeys } from '@/core/query/query-keys';
import { persisted } from '@/core/query/saved-queries';
import { usePagedQuery } from '@/presentation/shared/hooks/usePagedQuery';

function useHistoryOf(venueId?: string): UseInfiniteQueryResult<Order[]> {
  return usePagedQuery({
    ...persisted,
    queryKey: queryKeys.orders.history(venueId),
    fetchPage: (cursor, signal) => readHistoryPage({ venueId, cursor }, signal),
  });
}

/** Until a venue's own list has come, and so offline too, it is picked out of the whole history. */
export function usePastOrders(venueId?: string): {
  query: UseInfiniteQueryResult<Order[]>;
  orders: Order[] | undefined;
} {
  const whole = useHistoryOf();
  const query = useHistoryOf(venueId);
  const picked = whole.data?.filter((order) => order.venueId === venueId);
  return { query, orders: query.data ?? picked };
}

export function useOrderedVenues(): UseQueryResult<OrderVenue[]> {
  return useQuery({
    ...persisted,
    queryKey: queryKeys.orders.venues,
    queryFn: ({ signal }) => fetchOrderedVenues(signal),
  });
}
