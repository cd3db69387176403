import { endpoints } from '@yuzhny-stol/contract';
import { startSession } from '../../src/auth/sessions';
import { TestAuthenticator } from '../test-authenticator';
import { anyone, cursor, signedIn, type Rows } from './row';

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
  'POST /me/devices': [signedIn, () => ({ body: { token: 'token', platform: 'ios' } })],
};
