import { endpoints } from '@yuzhny-stol/contract';
import { afterEach, expect, test } from 'vitest';
import { expectSoundBooks } from '../../testing/audit';
import { assembleCast } from '../../testing/cast';
import { useTestServer } from '../../testing/test-server';

const server = useTestServer();
const { stranger } = server;
afterEach(() => expectSoundBooks(server));

const draft = ({ id }: { id: string }, stars = 1) => ({
  body: { orderId: id, stars, text: 'Двадцать знаков тут.' },
});

test('a venue without reviews has no rating, and a one-star review counts and shows at once', async () => {
  const { venue, customer, review } = await assembleCast(server);
  const params = venue.record;
  expect(await stranger.call(endpoints.venue, { params })).toMatchObject({
    ratingAvg: null,
    reviewCount: 0,
  });
  const posted = await review();
  expect(await stranger.call(endpoints.venue, { params })).toMatchObject({
    ratingAvg: 1,
    starCounts: [1, 0, 0, 0, 0],
  });
  const reviews = await stranger.call(endpoints.venueReviews, { params });
  expect(reviews.items).toEqual([posted]);
  expect(JSON.stringify(reviews)).not.toContain(customer.user.phone.slice(2));
});

test('an order is reviewed only once, even by two requests together', async () => {
  const { customer, deliveredOrder } = await assembleCast(server);
  const order = await deliveredOrder();
  const answers = await Promise.all(
    [1, 5].map((stars) => customer.send(endpoints.postReview, draft(order, stars))),
  );
  expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409]);
  expect((await customer.call(endpoints.order, { params: order })).reviewId).not.toBeNull();
});

test('an order that was not delivered cannot be reviewed, nor can a phone stub', async () => {
  const { venue, customer, order } = await assembleCast(server);
  for (const undelivered of [
    await order(),
    await venue.move(await order(), 'accepted'),
    await venue.move(await order(), 'rejected', 'Нет курьера'),
    await customer.call(endpoints.logPhoneOrder, { body: { venueId: venue.id } }),
  ]) {
    expect((await customer.refusal(endpoints.postReview, draft(undelivered))).code).toBe(
      'not_delivered',
    );
  }
});

test('87 stars over 20 reviews is 4.4, and reviews come in pages, newest first', async () => {
  const { venue, customer, deliveredOrder, review } = await assembleCast(server);
  const params = venue.record;
  const orders = await Promise.all(Array.from({ length: 20 }, deliveredOrder));
  await Promise.all(
    orders.map((order, index) =>
      customer.call(endpoints.postReview, draft(order, index < 7 ? 5 : 4)),
    ),
  );
  expect(await stranger.call(endpoints.venue, { params })).toMatchObject({
    ratingAvg: 4.4,
    reviewCount: 20,
  });

  const latest = [];
  while (latest.length < 12) latest.unshift(await review());
  const first = await stranger.call(endpoints.venueReviews, { params });
  const rest = await stranger.call(endpoints.venueReviews, {
    params,
    query: { cursor: first.nextCursor },
  });
  expect(first.items.slice(0, 12)).toEqual(latest);
  expect([...first.items, ...rest.items].map(({ orderId }) => orderId).sort()).toEqual(
    [...orders.map(({ id }) => id), ...latest.map(({ orderId }) => orderId)].sort(),
  );
  expect(rest.nextCursor).toBeNull();
});

test('a hidden review keeps its stars and its place, with the reason in place of its text and author', async () => {
  const { venue, customer, deliveredOrder, review } = await assembleCast(server);
  const params = venue.record;
  const rude = await review();
  const kind = await customer.call(endpoints.postReview, draft(await deliveredOrder(), 4));
  await stranger.call(endpoints.venueReviews, { params });
  const blank = await server.admin.refusal(endpoints.hideReview, {
    params: rude,
    body: { reason: ' ' },
  });
  expect(blank.message).toBe('reason is required');

  await server.admin.call(endpoints.hideReview, { params: rude, body: { reason: 'Оскорбление' } });
  const shown = [
    kind,
    { ...rude, text: null, authorName: null, hidden: true, hiddenReason: 'Оскорбление' },
  ];
  expect((await stranger.call(endpoints.venueReviews, { params })).items).toEqual(shown);
  expect(
    (await server.admin.call(endpoints.allReviews, { query: { venueId: venue.id } })).items,
  ).toMatchObject(shown);
  expect(await stranger.call(endpoints.venue, { params })).toMatchObject({
    ratingAvg: 2.5,
    reviewCount: 2,
  });
});
