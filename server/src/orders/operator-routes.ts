import { endpoints } from '@yuzhny-stol/contract';
import type { Context } from '../database/context';
import type { Serve } from '../platform/router';
import { readEndedOrders } from './ended-orders';
import { readIncomingOrders } from './incoming';
import { moveDueTime } from './move-due-time';
import { moveOrder } from './move-order';

export function operatorOrderRoutes(serve: Serve, context: Context): void {
  serve(endpoints.incomingOrders, ({ caller, query }) =>
    readIncomingOrders(context, caller, query.cursor),
  );
  serve(
    endpoints.moveOrder,
    ({ caller, params, body }) => moveOrder(context, caller, params.id, body),
    { touchesNoCache: true },
  );
  serve(
    endpoints.moveDueTime,
    ({ caller, params, body }) => moveDueTime(context, caller, params.id, body.dueAt),
    { touchesNoCache: true },
  );
  serve(endpoints.endedOrders, ({ caller, params, query }) =>
    readEndedOrders(context.db, caller, params.id, query),
  );
}
