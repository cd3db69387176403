import { admin, anyone, at, cursor, owner, signedIn, type Rows } from './row';

export const reviews: Rows = {
  'GET /venues/:id/reviews': [anyone, ({ venue }) => ({ ...at(venue), query: { cursor } })],
  'POST /reviews': [
    owner,
    async ({ deliveredOrder }) => ({
      body: { orderId: (await deliveredOrder()).id, stars: 5, text: 'Всё было горячим' },
    }),
  ],
  'POST /reviews/:id/report': [
    signedIn,
    async ({ review }) => at(await review(), { reason: 'Личные данные' }),
  ],
  'POST /admin/reviews/:id/keep': [admin, async ({ review }) => at(await review())],
  'GET /admin/reviews': [admin, ({ venue }) => ({ query: { cursor, venueId: venue.id } })],
  'POST /admin/reviews/:id/hide': [
    admin,
    async ({ review }) => at(await review(), { reason: 'Оскорбление' }),
  ],
};
