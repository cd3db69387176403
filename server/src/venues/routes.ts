import { endpoints } from '@yuzhny-stol/contract';
import type { Serve } from '../platform/router';
import type { Context } from '../database/context';
import { createOnce } from '../database/create-once';
import { listAllVenues, listOperatedVenues, readStaffVenue } from './list-venues';
import { linkOperator, listOperators, unlinkOperator } from './operators';
import { addVenue, changeSchedule, editVenue } from './venues';

export function venueRoutes(serve: Serve, context: Context): void {
  const { db } = context;
  serve(endpoints.operatedVenues, async ({ caller }) => ({
    items: await listOperatedVenues(db, caller),
  }));
  serve(endpoints.changeSchedule, ({ caller, params, body }) =>
    changeSchedule(context, caller, params.id, body),
  );
  serve(endpoints.allVenues, ({ query }) => listAllVenues(db, query));
  serve(endpoints.administeredVenue, ({ params }) => readStaffVenue(db, params.id));
  serve(endpoints.addVenue, (request) =>
    createOnce(context, request, (within) => addVenue(within.db, request.body)),
  );
  serve(endpoints.editVenue, ({ params, body }) => editVenue(context, params.id, body));
  serve(endpoints.venueOperators, async ({ params }) => ({
    items: await listOperators(db, params.id),
  }));
  serve(endpoints.linkOperator, (request) =>
    createOnce(context, request, (within) =>
      linkOperator(within, request.params.id, request.body.phone),
    ),
  );
  serve(endpoints.unlinkOperator, ({ params }) => unlinkOperator(db, params.id, params.userId));
}
