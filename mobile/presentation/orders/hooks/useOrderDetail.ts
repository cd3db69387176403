import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Order } from '@yuzhny-stol/contract';
import { orderQuery } from '@/core/orders/order-queries';

export function useOrderDetail(id: string): UseQueryResult<Order> {
  return useQuery(orderQuery(id));
}
