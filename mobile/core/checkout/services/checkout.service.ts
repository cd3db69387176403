import { endpoints, type Address, type Order, type OrderRequest } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export function placeOrder(key: string, body: OrderRequest): Promise<Order> {
  return send(endpoints.placeOrder, { headers: { 'idempotency-key': key }, body });
}

/** Null also while the order is still on its way to the server. */
export async function findOrderByKey(key: string, signal: AbortSignal): Promise<Order | null> {
  return (await send(endpoints.orderByKey, { query: { key }, signal })).order;
}

export async function fetchRecentAddresses(
  cityId: string,
  signal: AbortSignal,
): Promise<Address[]> {
  return (await send(endpoints.recentAddresses, { query: { cityId }, signal })).items;
}
