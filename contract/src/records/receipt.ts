import { z } from 'zod';
import { promotionTermsSchema } from './promotion';
import { count, id, roubles } from './shared';

export const lineOptionSchema = z.object({ name: z.string(), price: roubles });
export type LineOption = z.infer<typeof lineOptionSchema>;

export const receiptLineSchema = z.object({
  dishId: id,
  nameSnapshot: z.string(),
  portion: z.string().nullable(),
  /** The menu price of the dish plus those of its options, also on a line that is not charged. */
  priceSnapshot: roubles,
  /** In the menu's order. */
  options: z.array(lineOptionSchema),
  /** The ids of `options`, one for one. */
  optionIds: z.array(id),
  /** Null unless the line is paid with points. */
  pointsPriceSnapshot: count.nullable(),
  qty: count,
  paidWithPoints: z.boolean(),
  isGift: z.boolean(),
  /** Roubles charged for the line: 0 for points lines and the gift. */
  amount: roubles,
  /** Points charged for the line. */
  points: count,
});
export type ReceiptLine = z.infer<typeof receiptLineSchema>;

export const totalsSchema = z.object({
  subtotal: roubles,
  discount: roubles,
  deliveryFee: roubles,
  total: roubles,
  pointsSpent: count,
  pointsEarned: count,
  promotionId: id.nullable(),
  promotion: promotionTermsSchema.nullable(),
  /** The venue's fee before a promotion waives it. */
  venueDeliveryFee: roubles,
  /** What the promotion is worth: the discount, the waived fee or the gift's menu price. */
  saving: roubles,
});
export type Totals = z.infer<typeof totalsSchema>;

/** What a quote and an order have in common, so that one component shows both. */
export const receiptSchema = totalsSchema.extend({ lines: z.array(receiptLineSchema) });
export type Receipt = z.infer<typeof receiptSchema>;
