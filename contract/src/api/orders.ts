import { z } from 'zod';
import { idField, text } from '../input/fields';
import {
  addressSchema,
  orderProgressSchema,
  orderRequestSchema,
  orderSchema,
  orderVenueSchema,
} from '../records/order';
import { cartSchema, quoteSchema } from '../records/quote';
import { byId, listOf, paged, pageOf, type Endpoint } from './endpoint';

const idempotencyKey = text(1, 200);

export const orderEndpoints = {
  quote: {
    method: 'POST',
    path: '/orders/quote',
    summary: 'Price a cart. Writes nothing',
    access: 'user',
    body: cartSchema,
    response: quoteSchema,
  },
  placeOrder: {
    method: 'POST',
    path: '/orders',
    summary: 'Place an order at the quoted price, or not at all',
    access: 'user',
    headers: z.object({ 'idempotency-key': idempotencyKey }),
    body: orderRequestSchema,
    response: orderSchema,
    status: 201,
  },
  orderByKey: {
    method: 'GET',
    path: '/orders/by-key',
    summary: 'Learn whether a submit whose reply was lost made an order, without sending it again',
    access: 'user',
    query: z.object({ key: idempotencyKey }),
    response: z.object({ order: orderSchema.nullable() }),
  },
  logPhoneOrder: {
    method: 'POST',
    path: '/orders/phone',
    summary: 'Note in the history that the customer called a venue',
    access: 'user',
    body: z.object({ venueId: idField }),
    response: orderSchema,
    status: 201,
  },
  orders: {
    method: 'GET',
    path: '/orders',
    summary: "The caller's orders, newest first",
    access: 'user',
    query: paged.extend({ venueId: idField.optional() }),
    response: pageOf(orderSchema),
  },
  orderProgress: {
    method: 'GET',
    path: '/orders/pulse',
    summary: "The statuses of the caller's live orders, and of those that ended within a day",
    access: 'user',
    response: listOf(orderProgressSchema),
  },
  order: {
    method: 'GET',
    path: '/orders/:id',
    summary: "One of the caller's orders",
    access: 'user',
    params: byId,
    response: orderSchema,
  },
  cancelOrder: {
    method: 'POST',
    path: '/orders/:id/cancel',
    summary: 'Cancel an order that the venue has not answered yet',
    access: 'user',
    params: byId,
    response: orderSchema,
  },
  orderedVenues: {
    method: 'GET',
    path: '/me/venues',
    summary: "The venues in the caller's history, most recent first",
    access: 'user',
    response: listOf(orderVenueSchema),
  },
  recentAddresses: {
    method: 'GET',
    path: '/me/addresses',
    summary: "The caller's last few delivery addresses in a city",
    access: 'user',
    query: z.object({ cityId: idField }),
    response: listOf(addressSchema),
  },
} as const satisfies Record<string, Endpoint>;
