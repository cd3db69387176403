import { endpoints, type EndpointResult } from '@yuzhny-stol/contract';
import type { Serve } from '../platform/router';
import { createAnswerCache } from '../database/answer-cache';
import type { Context } from '../database/context';
import { createOnce } from '../database/create-once';
import { jsonBytes } from '../platform/json-bytes';
import { addCity, editCity, listCities } from './cities';

const cachedCities = createAnswerCache<EndpointResult<typeof endpoints.cities>>();

export function cityRoutes(serve: Serve, context: Context): void {
  const { db } = context;
  serve(endpoints.cities, () =>
    cachedCities(context, '*', '', async () => ({
      json: jsonBytes({ items: await listCities(db, 'active') }),
    })),
  );
  serve(endpoints.allCities, async () => ({ items: await listCities(db, 'all') }));
  serve(endpoints.addCity, (request) =>
    createOnce(context, request, (once) => addCity(once.db, request.body)),
  );
  serve(endpoints.editCity, ({ params, body }) => editCity(db, params.id, body));
}
