import { z } from 'zod';
import { commentField, flatField, nameField, text, whole } from '../input/fields';
import { limits } from '../input/limits';
import { orderStatuses } from '../rules/order-moves';
import { cartSchema } from './quote';
import { receiptLineSchema, totalsSchema } from './receipt';
import { count, id, instant, roubles } from './shared';
import { venueSchema } from './venue';

export const orderChannels = ['online', 'phone'] as const;
export const payMethods = ['cash', 'card_on_delivery'] as const;
export type PayMethod = (typeof payMethods)[number];

export const addressSchema = z.object({
  street: nameField,
  house: nameField,
  flat: flatField.nullish(),
  comment: commentField.nullish(),
});
export type Address = z.infer<typeof addressSchema>;

export const orderRequestSchema = cartSchema.extend({
  address: addressSchema,
  payMethod: z.enum(payMethods),
  /** The cash that the customer will hand over, at least the total. Ignored with a card. */
  changeFrom: whole(1, limits.amount).nullish(),
  quoteHash: text(1, 128),
});
export type OrderRequest = z.infer<typeof orderRequestSchema>;

export const orderVenueSchema = venueSchema.pick({
  id: true,
  name: true,
  logoUrl: true,
  phone: true,
});
export type OrderVenue = z.infer<typeof orderVenueSchema>;

export const orderSchema = totalsSchema.extend({
  id,
  /** Short enough to read out over the phone. */
  number: count,
  userId: id,
  venueId: id,
  venue: orderVenueSchema,
  channel: z.enum(orderChannels),
  status: z.enum(orderStatuses),
  address: addressSchema.nullable(),
  scheduledAt: instant.nullable(),
  payMethod: z.enum(payMethods).nullable(),
  /** The courier brings change from this sum. */
  changeFrom: roubles.nullable(),
  /** The customer asked for no gift, so a repeat of the order asks the same. */
  declineGift: z.boolean(),
  /** Unless the venue answers before this, the order is rejected. Null for a phone stub. */
  respondBy: instant.nullable(),
  /** The slot, or the time of the order plus the venue's delivery time, until the venue moves it. */
  dueAt: instant.nullable(),
  /** When the venue last moved `dueAt`. */
  dueMovedAt: instant.nullable(),
  rejectReason: z.string().nullable(),
  reviewId: id.nullable(),
  lines: z.array(receiptLineSchema.extend({ id, orderId: id })),
  /** Every status that the order has had, oldest first. */
  events: z.array(z.object({ status: z.enum(orderStatuses), at: instant })),
  createdAt: instant,
  updatedAt: instant,
});
export type Order = z.infer<typeof orderSchema>;

/** `customer` is null once the account has been deleted. */
export const incomingOrderSchema = orderSchema.extend({
  customer: z.object({ name: z.string(), phone: z.string() }).nullable(),
});
export type IncomingOrder = z.infer<typeof incomingOrderSchema>;

/** Enough of an order to notice, and announce, a change of its status or its expected time. */
export const orderProgressSchema = orderSchema
  .pick({
    id: true,
    number: true,
    status: true,
    rejectReason: true,
    pointsSpent: true,
    pointsEarned: true,
    dueAt: true,
    dueMovedAt: true,
    updatedAt: true,
  })
  .extend({ venueName: z.string() });
export type OrderProgress = z.infer<typeof orderProgressSchema>;
