import { DAY, toIso } from '@yuzhny-stol/contract';
import { type Cast } from '../cast';
import { line } from '../test-venue';
import { at, cursor, inCity, owner, signedIn, type Rows } from './row';

async function submission({ venue, customer, server }: Cast) {
  const dish = await venue.dish(450);
  const { options } = await venue.group({ Сыр: 50 }, { dishIds: [dish.id] });
  return venue.submission(customer, [{ ...line(dish, 1, options), paidWithPoints: false }], {
    scheduledAt: toIso(server.now + DAY),
    declineGift: false,
  });
}

export const orders: Rows = {
  'GET /me/venues': [signedIn],
  'GET /me/addresses': [signedIn, inCity()],
  'POST /orders/quote': [
    signedIn,
    async (cast) => {
      const { quoteHash, address, payMethod, ...cart } = (await submission(cast)).body;
      return { body: cart };
    },
  ],
  // The venue's own operator is let in too, and then refused by a rule that has its own test.
  'POST /orders': [
    signedIn,
    async (cast) => {
      const { headers, body } = await submission(cast);
      const address = { street: 'Красная', house: '1', flat: '2', comment: 'Код 12' };
      return { headers, body: { ...body, address } };
    },
    'own_venue',
  ],
  'POST /orders/phone': [signedIn, ({ venue }) => ({ body: { venueId: venue.id } })],
  'GET /orders': [signedIn, ({ venue }) => ({ query: { cursor, venueId: venue.id } })],
  'GET /orders/pulse': [signedIn],
  'GET /orders/by-key': [signedIn, () => ({ query: { key: 'key' } })],
  'GET /orders/:id': [owner, async ({ order }) => at(await order())],
  'POST /orders/:id/cancel': [owner, async ({ order }) => at(await order())],
};
