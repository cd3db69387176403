import { endpoints, type Order, type OrderVenue, type Page } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export function fetchOrders(
  query: { venueId?: string; cursor?: string },
  signal: AbortSignal,
): Promise<Page<Order>> {
  return send(endpoints.orders, { query, signal });
}

export function fetchOrder(id: string, signal?: AbortSignal): Promise<Order> {
  return send(endpoints.order, { params: { id }, signal });
}

export async function fetchOrderedVenues(signal: AbortSignal): Promise<OrderVenue[]> {
  return (await send(endpoints.orderedVenues, { signal })).items;
}

export function cancelOrder(id: string): Promise<Order> {
  return send(endpoints.cancelOrder, { params: { id } });
}

export function logPhoneOrder(venueId: string): Promise<Order> {
  return send(endpoints.logPhoneOrder, { body: { venueId } });
}
