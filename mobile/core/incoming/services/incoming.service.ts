import {
  endpoints,
  type EndpointResult,
  type IncomingOrder,
  type OrderStatus,
  type Page,
} from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export type Incoming = EndpointResult<typeof endpoints.incomingOrders>;

export interface MoveRequest {
  status: OrderStatus;
  reason?: string;
}

/** Costs next to nothing while `known` still holds. */
export function fetchIncoming(known: Incoming | undefined, signal: AbortSignal): Promise<Incoming> {
  return send(endpoints.incomingOrders, { query: {}, known, signal });
}

export function moveOrder(id: string, move: MoveRequest): Promise<IncomingOrder> {
  return send(endpoints.moveOrder, { params: { id }, body: move });
}

export function moveDueTime(id: string, dueAt: string): Promise<IncomingOrder> {
  return send(endpoints.moveDueTime, { params: { id }, body: { dueAt } });
}

export function fetchEndedOrders(
  id: string,
  query: { number?: number; day?: string; cursor?: string },
  signal: AbortSignal,
): Promise<Page<IncomingOrder>> {
  return send(endpoints.endedOrders, { params: { id }, query, signal });
}
