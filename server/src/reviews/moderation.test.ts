import { endpoints, type Review } from '@yuzhny-stol/contract';
import { expect, test } from 'vitest';
import { assembleCast } from '../../testing/cast';
import { useTestServer, type Person } from '../../testing/test-server';

const server = useTestServer();

const report = (by: Person, params: Review, reason = 'Оскорбления') =>
  by.call(endpoints.reportReview, { params, body: { reason } });
const moderated = (query: object) => server.admin.call(endpoints.allReviews, { query });

test('a reported review is listed first with its reasons, until it is hidden or kept', async () => {
  const { venue, otherVenue, review } = await assembleCast(server);
  const [rude, fair, latest] = [await review(), await review(), await review()];
  const reader = await server.person();
  await report(reader, rude);
  await report(reader, rude, 'Ещё раз');
  await report(venue.operator, fair, 'Неправда');
  const listed = async () =>
    (await moderated({ venueId: venue.id })).items.map(({ id, reportCount }) => [id, reportCount]);

  expect((await moderated({})).items.slice(0, 3)).toMatchObject([
    { id: fair.id, reports: [{ reason: 'Неправда' }] },
    { id: rude.id, reportCount: 1, reports: [{ reason: 'Оскорбления' }] },
    { id: latest.id, reportCount: 0, reports: [] },
  ]);
  expect((await moderated({ venueId: otherVenue.id })).items).toEqual([]);
  const shown = await server.stranger.call(endpoints.venueReviews, { params: venue.record });
  expect(shown.items).toEqual([latest, fair, rude]);

  await server.admin.call(endpoints.hideReview, { params: rude, body: { reason: 'Брань' } });
  expect(await server.admin.call(endpoints.keepReview, { params: fair })).toEqual(fair);
  await report(venue.operator, fair);
  await report(venue.operator, rude);
  expect(await listed()).toEqual([latest, fair, rude].map(({ id }) => [id, 0]));

  await report(reader, fair);
  expect((await listed())[0]).toEqual([fair.id, 1]);
});

test('pages run from the reported reviews into the rest, and lose none', async () => {
  const { venue, review } = await assembleCast(server);
  const reported = [];
  while (reported.length < 31) reported.unshift(await report(venue.operator, await review()));
  const others = [await review(), await review()].reverse();
  const first = await moderated({ venueId: venue.id });
  const rest = await moderated({ venueId: venue.id, cursor: first.nextCursor });
  expect([...first.items, ...rest.items]).toMatchObject([...reported, ...others]);
});

test('a blocked user can neither review nor report, and still reads', async () => {
  const { venue, customer, review, deliveredOrder } = await assembleCast(server);
  const posted = await review();
  const body = { orderId: (await deliveredOrder()).id, stars: 1, text: 'Привезли холодным' };
  await server.admin.call(endpoints.blockUser, {
    params: customer.user,
    body: { blocked: true, reason: 'Ложные заказы' },
  });

  const blocked = { status: 403, code: 'account_blocked' };
  expect(await customer.refusal(endpoints.postReview, { body })).toMatchObject(blocked);
  expect(
    await customer.refusal(endpoints.reportReview, { params: posted, body: { reason: 'Спам' } }),
  ).toMatchObject(blocked);
  const { items } = await customer.call(endpoints.venueReviews, { params: venue.record });
  expect(items).toEqual([posted]);
});
