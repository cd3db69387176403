import { randomUUID } from 'node:crypto';
import { DAY, toIso } from '@yuzhny-stol/contract';
import { type Cast } from '../cast';
import { at, cursor, operator, type Rows } from './row';

const promotionFields = async ({ venue, server }: Cast) => ({
  title: 'Весна',
  type: 'percent',
  value: 10,
  giftDishId: (await venue.dish(90)).id,
  minOrder: 1000,
  startsAt: toIso(server.now),
  endsAt: toIso(server.now + DAY),
  active: true,
});

export const promotions: Rows = {
  'GET /operator/venues/:id/promotions': [
    operator,
    ({ venue }) => ({ ...at(venue), query: { cursor } }),
  ],
  'GET /operator/promotions/:id': [
    operator,
    async ({ venue }) => at(await venue.promotion({ type: 'free_delivery' })),
  ],
  'POST /operator/venues/:id/promotions': [
    operator,
    async (cast) => at(cast.venue, await promotionFields(cast)),
  ],
  'POST /operator/venues/:id/promotions/preview': [
    operator,
    async (cast) => ({
      ...at(cast.venue, await promotionFields(cast)),
      query: { replaces: randomUUID() },
    }),
  ],
  'PATCH /operator/promotions/:id': [
    operator,
    async (cast) =>
      at(await cast.venue.promotion({ type: 'free_delivery' }), await promotionFields(cast)),
  ],
};
