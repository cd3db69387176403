import { endpoints, prepareLexicon } from '@yuzhny-stol/contract';
import type { Context } from '../database/context';
import type { Serve } from '../platform/router';
import { searchDishes } from './search-dishes';

export function dishSearchRoutes(serve: Serve, context: Context): void {
  // Now, so that the first search does not hold up other requests.
  prepareLexicon();
  serve(endpoints.searchDishes, ({ query }) => searchDishes(context, query));
}
