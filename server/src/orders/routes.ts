import { endpoints } from '@yuzhny-stol/contract';
import { requireNotBlocked } from '../auth/caller';
import type { Serve } from '../platform/router';
import type { Context } from '../database/context';
import {
  findOrderByKey,
  readHistory,
  readOrder,
  readOrderedVenues,
  readRecentAddresses,
} from './history';
import { logPhoneOrder } from './log-phone-order';
import { cancelOrder } from './move-order';
import { placeOrder } from './place-order';
import { readProgress } from './progress';

const uncached = { touchesNoCache: true };

export function orderRoutes(serve: Serve, context: Context): void {
  const { db } = context;
  serve(
    endpoints.placeOrder,
    ({ caller, headers, body }) => placeOrder(context, caller, headers['idempotency-key'], body),
    uncached,
  );
  serve(
    endpoints.logPhoneOrder,
    ({ caller, body }) => {
      requireNotBlocked(caller);
      return logPhoneOrder(context, caller.userId, body.venueId);
    },
    uncached,
  );
  serve(
    endpoints.cancelOrder,
    ({ caller, params }) => cancelOrder(context, caller.userId, params.id),
    uncached,
  );

  serve(endpoints.order, ({ caller, params }) => readOrder(db, caller.userId, params.id));
  serve(endpoints.orders, ({ caller, query }) => readHistory(db, caller.userId, query));
  serve(endpoints.orderByKey, async ({ caller, query }) => ({
    order: await findOrderByKey(db, caller.userId, query.key),
  }));
  serve(endpoints.orderProgress, async ({ caller }) => ({
    items: await readProgress(context, caller.userId),
  }));
  serve(endpoints.orderedVenues, async ({ caller }) => ({
    items: await readOrderedVenues(db, caller.userId),
  }));
  serve(endpoints.recentAddresses, async ({ caller, query }) => ({
    items: await readRecentAddresses(db, caller.userId, query.cityId),
  }));
}
