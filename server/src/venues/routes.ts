import { endpoints } from '@yuzhny-stol/contract';
import type { Serve } from '../platform/router';
import type { Context } from '../database/context';
import { linkOperator, listOperators, unlinkOperator } from './operators';
import { addVenue, editVenue, listAllVenues, listOperatedVenues } from './venues';

export function venueRoutes(serve: Serve, context: Context): void {
  const { db } = context;
  serve(endpoints.operatedVenues, async ({ caller }) => ({
    items: await listOperatedVenues(db, caller),
  }));
  serve(endpoints.allVenues, async ({ query }) => ({
    items: await listAllVenues(db, query.cityId),
  }));
  serve(endpoints.addVenue, ({ body }) => addVenue(db, body));
  serve(endpoints.editVenue, ({ params, body }) => editVenue(db, params.id, body));
  serve(endpoints.venueOperators, async ({ params }) => ({
    items: await listOperators(db, params.id),
  }));
  serve(endpoints.linkOperator, ({ params, body }) => linkOperator(context, params.id, body.phone));
  serve(endpoints.unlinkOperator, ({ params }) => unlinkOperator(db, params.id, params.userId));
}
