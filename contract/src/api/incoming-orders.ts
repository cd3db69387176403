import { z } from 'zod';
import { commentField } from '../input/fields';
import { incomingOrderSchema, orderProgressSchema } from '../records/order';
import { orderStatuses } from '../rules/order-moves';
import { byId, listOf, type Endpoint } from './endpoint';

export const incomingOrderEndpoints = {
  incomingOrders: {
    method: 'GET',
    path: '/operator/orders',
    summary: "Live orders of all the caller's venues, oldest first",
    access: 'operator',
    response: listOf(incomingOrderSchema).extend({
      /** Orders cancelled, or rejected by the deadline, within the last quarter of an hour. */
      withdrawn: z.array(orderProgressSchema),
    }),
  },
  moveOrder: {
    method: 'POST',
    path: '/operator/orders/:id/status',
    summary: 'Move an order to its next status. A rejection needs a reason',
    access: 'operator',
    params: byId,
    body: z.object({ status: z.enum(orderStatuses), reason: commentField.nullish() }),
    response: incomingOrderSchema,
  },
} as const satisfies Record<string, Endpoint>;
