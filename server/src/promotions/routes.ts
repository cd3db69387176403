import { endpoints } from '@yuzhny-stol/contract';
import type { Context } from '../database/context';
import { createOnce } from '../database/create-once';
import type { Serve } from '../platform/router';
import { previewPromotion } from './preview-promotion';
import { readPromotion, readVenuePromotions } from './read-promotions';
import { addPromotion, editPromotion } from './write-promotions';

export function promotionRoutes(serve: Serve, context: Context): void {
  serve(endpoints.venuePromotions, ({ caller, params, query }) =>
    readVenuePromotions(context, caller, params.id, query.cursor),
  );
  serve(endpoints.promotion, ({ caller, params }) => readPromotion(context.db, caller, params.id));
  serve(endpoints.addPromotion, (request) =>
    createOnce(context, request, (once) =>
      addPromotion(once, request.caller, request.params.id, request.body),
    ),
  );
  serve(
    endpoints.previewPromotion,
    ({ caller, ...input }) => previewPromotion(context, caller, input),
    { touchesNoCache: true },
  );
  serve(endpoints.editPromotion, ({ caller, params, body }) =>
    editPromotion(context, caller, params.id, body),
  );
}
