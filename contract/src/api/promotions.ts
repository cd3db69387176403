import { z } from 'zod';
import { idField } from '../input/fields';
import {
  editedPromotionSchema,
  promotionDraftSchema,
  promotionFieldsSchema,
  promotionListingSchema,
} from '../records/promotion';
import { offerSchema } from '../records/offer';
import { roubles } from '../records/shared';
import { byId, paged, pageOf, retryable, type Endpoint } from './endpoint';

/** Why a promotion would never be applied, as the venue's menu, fee and other offers stand. */
export const promotionWarningSchema = z.discriminatedUnion('code', [
  z.object({ code: z.enum(['already_over', 'gift_sold_out', 'delivery_is_free']) }),
  z.object({ code: z.literal('always_beaten'), rivalTitles: z.array(z.string()) }),
]);
export type PromotionWarning = z.infer<typeof promotionWarningSchema>;

export const promotionPreviewSchema = z.object({
  promotion: promotionListingSchema,
  /** A subtotal that reaches the promotion, and what it alone would give there. */
  amount: roubles,
  offer: offerSchema,
  warning: promotionWarningSchema.nullable(),
});
export type PromotionPreview = z.infer<typeof promotionPreviewSchema>;

export const promotionEndpoints = {
  venuePromotions: {
    method: 'GET',
    path: '/operator/venues/:id/promotions',
    summary: "All of a venue's live and planned promotions, then its ended ones in pages",
    access: 'operator',
    params: byId,
    query: paged,
    response: pageOf(editedPromotionSchema),
  },
  promotion: {
    method: 'GET',
    path: '/operator/promotions/:id',
    summary: 'One promotion, whether planned, live or ended',
    access: 'operator',
    params: byId,
    response: editedPromotionSchema,
  },
  addPromotion: {
    method: 'POST',
    path: '/operator/venues/:id/promotions',
    summary: 'Create a promotion',
    access: 'operator',
    params: byId,
    headers: retryable,
    body: promotionDraftSchema,
    response: editedPromotionSchema,
    status: 201,
  },
  previewPromotion: {
    method: 'POST',
    path: '/operator/venues/:id/promotions/preview',
    summary: 'How a draft would be listed, and whether it could ever win; stores nothing',
    access: 'operator',
    params: byId,
    query: z.object({ replaces: idField.optional() }),
    body: promotionDraftSchema,
    response: promotionPreviewSchema,
  },
  editPromotion: {
    method: 'PATCH',
    path: '/operator/promotions/:id',
    summary: 'Change a promotion; `active: false` ends it',
    access: 'operator',
    params: byId,
    body: promotionFieldsSchema.partial(),
    response: editedPromotionSchema,
  },
} as const satisfies Record<string, Endpoint>;
