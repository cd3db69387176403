import { at, operator, operators, type Rows } from './row';

export const kitchen: Rows = {
  'GET /operator/orders': [operators],
  'POST /operator/orders/:id/status': [
    operator,
    async ({ order }) => at(await order(), { status: 'rejected', reason: 'Нет курьера' }),
  ],
};
