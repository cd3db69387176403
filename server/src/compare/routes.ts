import { endpoints } from '@yuzhny-stol/contract';
import type { Serve } from '../platform/router';
import type { Context } from '../database/context';
import { compareDinner } from './compare-dinner';
import { compareVenues } from './compare-venues';

export function compareRoutes(serve: Serve, context: Context): void {
  serve(endpoints.compare, ({ query }) => compareVenues(context, query));
  serve(endpoints.compareDinner, ({ caller, body }) => compareDinner(context, caller, body), {
    touchesNoCache: true,
  });
}
