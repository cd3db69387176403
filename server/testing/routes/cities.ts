import { randomUUID } from 'node:crypto';
import { admin, anyone, at, type Rows } from './row';

const cityFields = () => ({ name: `Город ${randomUUID()}`, region: 'krasnodar', active: true });

export const cities: Rows = {
  'GET /cities': [anyone],
  'GET /admin/cities': [admin],
  'POST /admin/cities': [admin, () => ({ body: cityFields() })],
  'PATCH /admin/cities/:id': [admin, ({ venue }) => at({ id: venue.record.cityId }, cityFields())],
};
