import { endpoints } from '@yuzhny-stol/contract';
import type { Context } from '../database/context';
import type { Serve } from '../platform/router';
import { readIncomingOrders } from './incoming';
import { moveOrder } from './move-order';

export function operatorOrderRoutes(serve: Serve, context: Context): void {
  serve(endpoints.incomingOrders, ({ caller }) => readIncomingOrders(context, caller));
  serve(
    endpoints.moveOrder,
    ({ caller, params, body }) => moveOrder(context, caller, params.id, body),
    { touchesNoCache: true },
  );
}
