import { cityDraftSchema, citySchema } from '../records/city';
import { byId, listOf, retryable, type Endpoint } from './endpoint';

export const cityEndpoints = {
  cities: {
    method: 'GET',
    path: '/cities',
    summary: 'Active cities',
    access: 'public',
    response: listOf(citySchema),
  },
  allCities: {
    method: 'GET',
    path: '/admin/cities',
    summary: 'Every city, retired ones too',
    access: 'admin',
    response: listOf(citySchema),
  },
  addCity: {
    method: 'POST',
    path: '/admin/cities',
    summary: 'Add a city in one of the three regions',
    access: 'admin',
    headers: retryable,
    body: cityDraftSchema,
    response: citySchema,
    status: 201,
  },
  editCity: {
    method: 'PATCH',
    path: '/admin/cities/:id',
    summary: 'Change a city; `active: false` retires it',
    access: 'admin',
    params: byId,
    body: cityDraftSchema.partial(),
    response: citySchema,
  },
} as const satisfies Record<string, Endpoint>;
