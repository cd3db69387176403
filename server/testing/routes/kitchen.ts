import { HOUR, toIso } from '@yuzhny-stol/contract';
import { at, cursor, operator, operators, type Rows, type Sample } from './row';

const march: Sample = ({ venue }) => ({
  ...at(venue),
  query: { from: '2027-03-01', to: '2027-03-31' },
});

export const kitchen: Rows = {
  'GET /operator/orders': [operators, () => ({ query: { cursor } })],
  'POST /operator/orders/:id/status': [
    operator,
    async ({ order }) => at(await order(), { status: 'rejected', reason: 'Нет курьера' }),
  ],
  'PATCH /operator/orders/:id': [
    operator,
    async ({ order, server }) => at(await order(), { dueAt: toIso(server.now + 2 * HOUR) }),
  ],
  'GET /operator/venues/:id/orders': [
    operator,
    ({ venue }) => ({ ...at(venue), query: { number: 1001, day: '2027-03-03', cursor } }),
  ],
  'GET /operator/venues/:id/statement': [operator, march],
  'GET /operator/venues/:id/statement/file': [operator, march],
};
