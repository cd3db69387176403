import {
  endpoints,
  type EndpointResult,
  type IncomingOrder,
  type OrderStatus,
} from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';

export type Incoming = EndpointResult<typeof endpoints.incomingOrders>;

export interface MoveRequest {
  status: OrderStatus;
  reason?: string;
}

export function fetchIncoming(signal: AbortSignal): Promise<Incoming> {
  return send(endpoints.incomingOrders, { signal });
}

export function moveOrder(id: string, move: MoveRequest): Promise<IncomingOrder> {
  return send(endpoints.moveOrder, { params: { id }, body: move });
}
