import { deliverySlots, endpoints, toIso } from '@yuzhny-stol/contract';
import type { Serve } from '../platform/router';
import type { Context } from '../database/context';
import { readPricedVenue } from './priced-venue';
import { quoteCart } from './quote-cart';

async function listSlots(context: Context, venueId: string): Promise<string[]> {
  const { row } = await readPricedVenue(context, venueId);
  return deliverySlots(row, context.clock()).map(toIso);
}

export function quoteRoutes(serve: Serve, context: Context): void {
  serve(endpoints.quote, ({ caller, body }) => quoteCart(context, caller, body), {
    touchesNoCache: true,
  });
  serve(endpoints.slots, async ({ params }) => ({ items: await listSlots(context, params.id) }));
}
