import { endpoints } from '@yuzhny-stol/contract';
import type { Serve } from '../platform/router';
import type { Context } from '../database/context';
import { previewPromotion } from './preview-promotion';
import { addPromotion, editPromotion, listVenuePromotions } from './promotions';

export function promotionRoutes(serve: Serve, context: Context): void {
  const { db } = context;
  serve(endpoints.venuePromotions, async ({ caller, params }) => ({
    items: await listVenuePromotions(db, caller, params.id),
  }));
  serve(endpoints.addPromotion, ({ caller, params, body }) =>
    addPromotion(db, caller, params.id, body),
  );
  serve(endpoints.previewPromotion, ({ caller, ...input }) =>
    previewPromotion(context, caller, input),
  );
  serve(endpoints.editPromotion, ({ caller, params, body }) =>
    editPromotion(db, caller, params.id, body),
  );
}
