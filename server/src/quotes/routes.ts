import { deliverySlots, endpoints, toIso } from '@yuzhny-stol/contract';
import type { Serve } from '../auth/router';
import type { Context } from '../database/context';
import { quoteCart } from './quote-cart';
import { readVenueWithMenu } from './stored-venue';

async function listSlots(context: Context, venueId: string): Promise<string[]> {
  const { row, takesOrders } = await readVenueWithMenu(context, venueId);
  return takesOrders
    ? deliverySlots(row.hours, row.deliveryMinutes, context.clock()).map(toIso)
    : [];
}

export function quoteRoutes(serve: Serve, context: Context): void {
  serve(endpoints.quote, ({ caller, body }) => quoteCart(context, caller, body), {
    touchesNoCache: true,
  });
  serve(endpoints.slots, async ({ params }) => ({ items: await listSlots(context, params.id) }));
}
