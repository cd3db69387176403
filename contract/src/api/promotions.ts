import {
  promotionDraftSchema,
  promotionFieldsSchema,
  promotionListingSchema,
} from '../records/promotion';
import { byId, listOf, type Endpoint } from './endpoint';

export const promotionEndpoints = {
  venuePromotions: {
    method: 'GET',
    path: '/operator/venues/:id/promotions',
    summary: "A venue's upcoming, live and ended promotions, latest end first",
    access: 'operator',
    params: byId,
    response: listOf(promotionListingSchema),
  },
  addPromotion: {
    method: 'POST',
    path: '/operator/venues/:id/promotions',
    summary: 'Create a promotion',
    access: 'operator',
    params: byId,
    body: promotionDraftSchema,
    response: promotionListingSchema,
    status: 201,
  },
  editPromotion: {
    method: 'PATCH',
    path: '/operator/promotions/:id',
    summary: 'Change a promotion; `active: false` ends it',
    access: 'operator',
    params: byId,
    body: promotionFieldsSchema.partial(),
    response: promotionListingSchema,
  },
} as const satisfies Record<string, Endpoint>;
