import { randomUUID } from 'node:crypto';
import { DAY, endpoints, toIso, type ErrorCode } from '@yuzhny-stol/contract';
import { startSession } from '../src/auth/sessions';
import { parts, type Cast, type Part } from './cast';
import { TestAuthenticator } from './test-authenticator';
import type { CallInput, Route } from './test-client';
import { line } from './test-venue';

type Sample = (cast: Cast) => CallInput | Promise<CallInput>;

/**
 * Who may call a route, and a good request that fills every field, which the test of bad input
 * then spoils one field at a time. Where no good request can be made up, the last item is the
 * refusal that shows that the caller was let in.
 */
type Row = [who: readonly Part[], sample?: Sample, refusedInside?: ErrorCode];

const anyone = parts;
const signedIn = parts.filter((part) => part !== 'stranger');
const owner: Part[] = ['customer'];
const operator: Part[] = ['operator'];
const operators: Part[] = ['operator', 'otherOperator'];
const admin: Part[] = ['admin'];

const cursor = '999999';
const photo = `/api/images/${'0'.repeat(32)}`;
const at = ({ id }: { id: string }, body?: object): CallInput => ({ params: { id }, body });
const theVenue: Sample = ({ venue }) => at(venue);
const inCity =
  (query = {}): Sample =>
  ({ venue }) => ({ query: { cityId: venue.record.cityId, ...query } });

const cityFields = () => ({ name: `Город ${randomUUID()}`, region: 'krasnodar', active: true });
const venueFields = ({ venue }: Cast) => ({
  cityId: venue.record.cityId,
  name: 'Чайная',
  logoUrl: photo,
  phone: '8 861 000-00-00',
  cuisines: ['bakery'],
  minOrder: 500,
  deliveryFee: 100,
  deliveryMinutes: 45,
  hours: { 1: ['10:00', '22:00'] },
  active: true,
});
const dishFields = ({ venue }: Cast) => ({
  categoryId: venue.categoryId,
  name: 'Борщ',
  price: 350,
  description: 'Со сметаной',
  weightG: 300,
  photoUrl: photo,
  available: true,
  pointsPrice: 500,
});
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
const submission = async ({ venue, customer, server }: Cast) =>
  venue.submission(customer, [{ ...line(await venue.dish(450)), paidWithPoints: false }], {
    scheduledAt: toIso(server.now + DAY),
    declineGift: false,
  });

/** Every route under `/api`. A new route needs a row here, or the walk of routes fails. */
const rows: Record<string, Row> = {
  'GET /health': [anyone],
  'GET /openapi.json': [anyone],

  'POST /auth/request-code': [
    anyone,
    ({ server }) => ({ body: { phone: server.newPhone(), name: 'Вера' } }),
  ],
  'POST /auth/verify': [
    anyone,
    async ({ server }) => {
      const phone = server.newPhone();
      await server.stranger.call(endpoints.requestCode, { body: { phone, name: 'Вера' } });
      return { body: { phone, code: server.codes.get(phone) } };
    },
  ],
  'POST /auth/refresh': [
    anyone,
    async ({ server, customer }) => ({
      body: { refreshToken: (await startSession(server.context, customer.user.id)).refreshToken },
    }),
  ],
  'POST /auth/sign-out': [signedIn],
  'GET /auth/passkey': [anyone],
  'POST /auth/passkey/options': [anyone],
  'POST /auth/passkey/verify': [
    anyone,
    async ({ server, customer }) => {
      const device = new TestAuthenticator();
      const body = device.create(await customer.call(endpoints.beginAddingPasskey));
      await customer.call(endpoints.addPasskey, { body });
      return { body: device.get(await server.stranger.call(endpoints.beginPasskeySignIn)) };
    },
  ],
  'POST /me/passkeys/options': [signedIn],
  // The challenge is the customer's, so the others are let in and then refused.
  'POST /me/passkeys': [
    signedIn,
    async ({ customer }) => ({
      body: new TestAuthenticator().create(await customer.call(endpoints.beginAddingPasskey)),
    }),
    'passkey_refused',
  ],

  'GET /me': [signedIn],
  'PATCH /me': [signedIn, ({ venue }) => ({ body: { name: 'Вера', cityId: venue.record.cityId } })],
  'DELETE /me': [signedIn],
  'GET /me/ledger': [signedIn, () => ({ query: { cursor } })],
  'GET /me/venues': [signedIn],
  'GET /me/addresses': [signedIn, inCity()],
  'POST /me/devices': [signedIn, () => ({ body: { token: 'token', platform: 'ios' } })],

  'GET /cities': [anyone],
  'GET /venues': [
    anyone,
    inCity({
      cuisine: 'sushi',
      minRating: 4,
      maxMinOrder: 800,
      freeDelivery: true,
      openNow: true,
      hasPromotion: true,
      sort: 'rating',
    }),
  ],
  'GET /venues/:id': [anyone, theVenue],
  'GET /venues/:id/slots': [anyone, theVenue],
  'GET /venues/:id/reviews': [anyone, ({ venue }) => ({ ...at(venue), query: { cursor } })],
  'GET /promotions': [anyone, inCity({ type: 'percent', amount: 1200 })],
  'GET /points-dishes': [anyone, inCity({ cursor: '1-1' })],
  'GET /compare': [anyone, ({ venue }) => ({ query: { venueIds: venue.id, amount: 1200 } })],
  'GET /images/:id': [
    anyone,
    () => ({ ...at({ id: '0'.repeat(32) }), query: { size: 'small' } }),
    'not_found',
  ],
  'POST /images': [[...operators, 'admin'], undefined, 'invalid_input'],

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
  'POST /reviews': [
    owner,
    async ({ deliveredOrder }) => ({
      body: { orderId: (await deliveredOrder()).id, stars: 5, text: 'Всё было горячим' },
    }),
  ],

  'GET /operator/venues': [operators],
  'GET /operator/orders': [operators],
  'POST /operator/orders/:id/status': [
    operator,
    async ({ order }) => at(await order(), { status: 'rejected', reason: 'Нет курьера' }),
  ],
  'POST /operator/venues/:id/categories': [
    operator,
    ({ venue }) => at(venue, { name: 'Супы', sort: 1 }),
  ],
  'PUT /operator/venues/:id/category-order': [
    operator,
    ({ venue }) => at(venue, { categoryIds: [venue.categoryId] }),
  ],
  'PATCH /operator/categories/:id': [
    operator,
    ({ venue }) => at({ id: venue.categoryId }, { name: 'Супы', sort: 1 }),
  ],
  'DELETE /operator/categories/:id': [operator, ({ venue }) => at({ id: venue.categoryId })],
  'POST /operator/venues/:id/dishes': [operator, (cast) => at(cast.venue, dishFields(cast))],
  'PATCH /operator/dishes/:id': [
    operator,
    async (cast) => at(await cast.venue.dish(90), dishFields(cast)),
  ],
  'DELETE /operator/dishes/:id': [operator, async ({ venue }) => at(await venue.dish(90))],
  'GET /operator/venues/:id/promotions': [operator, theVenue],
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

  'GET /admin/cities': [admin],
  'POST /admin/cities': [admin, () => ({ body: cityFields() })],
  'PATCH /admin/cities/:id': [admin, ({ venue }) => at({ id: venue.record.cityId }, cityFields())],
  'GET /admin/venues': [admin, inCity()],
  'POST /admin/venues': [admin, (cast) => ({ body: venueFields(cast) })],
  'PATCH /admin/venues/:id': [admin, (cast) => at(cast.venue, venueFields(cast))],
  'GET /admin/venues/:id/operators': [admin, theVenue],
  'POST /admin/venues/:id/operators': [
    admin,
    ({ venue, server }) => at(venue, { phone: server.newPhone() }),
  ],
  'DELETE /admin/venues/:id/operators/:userId': [
    admin,
    ({ venue }) => ({ params: { id: venue.id, userId: venue.operator.user.id } }),
  ],
  'GET /admin/reviews': [admin, ({ venue }) => ({ query: { cursor, venueId: venue.id } })],
  'POST /admin/reviews/:id/hide': [
    admin,
    async ({ review }) => at(await review(), { reason: 'Оскорбление' }),
  ],
};

export const routeTable = Object.entries(rows).map(([name, [who, sample, refusedInside]]) => {
  const [method, path] = name.split(' ');
  return {
    name,
    route: { method, path } as Route,
    who,
    sample: sample ?? ((): CallInput => ({})),
    refusedInside,
  };
});
