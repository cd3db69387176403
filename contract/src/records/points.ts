import { z } from 'zod';
import { count, id, instant } from './shared';

export const SIGNUP_BONUS = 1000;
export const EARN_PERCENT = 5;

export const pointsReasons = ['signup', 'earn', 'spend', 'refund'] as const;
export type PointsReason = (typeof pointsReasons)[number];

export const pointsEntrySchema = z.object({
  id,
  userId: id,
  amount: z.int(),
  reason: z.enum(pointsReasons),
  orderId: id.nullable(),
  orderNumber: count.nullable(),
  venueName: z.string().nullable(),
  createdAt: instant,
});
export type PointsEntry = z.infer<typeof pointsEntrySchema>;
