import type { UseQueryOptions } from '@tanstack/react-query';
import { isLiveStatus, type Order, type Page } from '@yuzhny-stol/contract';
import { queryKeys } from '@/core/query/query-keys';
import { POLL_EVERY } from '@/core/query/refresh-at';
import { persisted } from '@/core/query/saved-queries';
import { listedOrder, shareOrder, unlessLate } from './order-cache';
import { fetchOrder, fetchOrders } from './services/orders.service';

/** Keeps itself current while the order is live, whatever becomes of notifications. */
export function orderQuery(id: string): UseQueryOptions<Order> {
  return {
    ...persisted,
    queryKey: queryKeys.orders.one(id),
    queryFn: async ({ signal }) => unlessLate(await fetchOrder(id, signal)),
    initialData: () => listedOrder(id),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) =>
      state.data && isLiveStatus(state.data.status) ? POLL_EVERY : false,
  };
}

export async function readHistoryPage(
  query: { venueId?: string; cursor?: string },
  signal: AbortSignal,
): Promise<Page<Order>> {
  const page = await fetchOrders(query, signal);
  return { ...page, items: page.items.map(shareOrder) };
}
