import { z } from 'zod';
import { commentField, instantField, whole } from '../input/fields';
import { incomingOrderSchema, orderProgressSchema } from '../records/order';
import { orderStatuses } from '../rules/order-moves';
import { dateField } from '../rules/time';
import { byId, numberInQuery, paged, pageOf, type Endpoint } from './endpoint';

export const incomingOrderEndpoints = {
  incomingOrders: {
    method: 'GET',
    path: '/operator/orders',
    summary:
      "Live orders of all the caller's venues, oldest first. A page holds 200, unanswered ones before others",
    access: 'operator',
    query: paged,
    response: pageOf(incomingOrderSchema).extend({
      /** Also the ETag. Send it as `If-None-Match`, and an unchanged list is answered with 304. */
      version: z.string(),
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
  moveDueTime: {
    method: 'PATCH',
    path: '/operator/orders/:id',
    summary: "Move a live order's expected time. The customer is told",
    access: 'operator',
    params: byId,
    body: z.object({ dueAt: instantField }),
    response: incomingOrderSchema,
  },
  endedOrders: {
    method: 'GET',
    path: '/operator/venues/:id/orders',
    summary:
      "A venue's ended online orders, newest first. `day` is the Moscow date on which they ended",
    access: 'operator',
    params: byId,
    query: paged.extend({
      number: numberInQuery(whole(1, Number.MAX_SAFE_INTEGER)).optional(),
      day: dateField.optional(),
    }),
    response: pageOf(incomingOrderSchema),
  },
} as const satisfies Record<string, Endpoint>;
