import { endpoints, prepareLexicon } from '@yuzhny-stol/contract';
import type { Context } from '../database/context';
import type { Serve } from '../platform/router';
import { readCityMenus } from './city-menus';
import { searchCity } from './search-dishes';

export function dishSearchRoutes(serve: Serve, context: Context): void {
  // Now, so that the first search does not hold up other requests.
  prepareLexicon();
  serve(endpoints.searchDishes, async ({ query }) =>
    searchCity(await readCityMenus(context, query.cityId), query),
  );
}
