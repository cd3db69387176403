import { endpoints } from '@yuzhny-stol/contract';
import { startSession } from '../../src/auth/sessions';
import { TestAuthenticator } from '../test-authenticator';
import { admin, anyone, at, cursor, owner, signedIn, type Rows } from './row';

export const accounts: Rows = {
  'POST /auth/request-code': [
    anyone,
    ({ server }) => ({ body: { phone: server.newPhone(), name: 'Вера' } }),
  ],
  'POST /auth/verify': [
    anyone,
    async ({ server }) => {
      const phone = server.newPhone();
      await server.stranger.call(endpoints.requestCode, { body: { phone, name: 'Вера' } });
      return { body: { phone, code: server.codes.get(phone), name: 'Вера', consent: true } };
    },
  ],
  'POST /auth/refresh': [
    anyone,
    async ({ server, customer }) => ({
      body: { refreshToken: (await startSession(server.context, customer.user.id)).refreshToken },
    }),
  ],
  'POST /auth/sign-out': [signedIn],
  'POST /auth/sign-out-others': [signedIn],
  'GET /auth/passkey': [anyone],
  'POST /auth/passkey/options': [anyone],
  'POST /auth/passkey/verify': [
    anyone,
    async ({ server, customer }) => {
      const device = new TestAuthenticator();
      await device.enrol(customer);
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
  'GET /me/passkeys': [signedIn],
  'DELETE /me/passkeys/:id': [
    owner,
    async ({ customer }) => {
      await new TestAuthenticator().enrol(customer);
      return at((await customer.call(endpoints.passkeys)).items[0]!);
    },
  ],
  'GET /me': [signedIn],
  'PATCH /me': [signedIn, ({ venue }) => ({ body: { name: 'Вера', cityId: venue.record.cityId } })],
  'DELETE /me': [signedIn],
  'GET /me/ledger': [signedIn, () => ({ query: { cursor } })],
  'POST /me/devices': [signedIn, () => ({ body: { token: 'token', platform: 'ios' } })],

  'GET /admin/users': [admin, ({ customer }) => ({ query: { q: customer.user.phone } })],
  'GET /admin/top-earners': [admin],
  'GET /admin/users/:id': [admin, ({ customer }) => at(customer.user)],
  'GET /admin/users/:id/ledger': [
    admin,
    ({ customer }) => ({ ...at(customer.user), query: { cursor } }),
  ],
  'PATCH /admin/users/:id': [
    admin,
    async ({ server }) =>
      at((await server.person()).user, { blocked: true, reason: 'Ложные заказы' }),
  ],

  'GET /legal': [anyone],
  'GET /legal/:page': [anyone, () => ({ params: { page: 'terms' } })],
  // The long texts stay out: the test's overlong value is within their limit.
  'PATCH /admin/legal': [admin, () => ({ body: { support: 'help@stol.example' } })],
};
