import { endpoints } from '@yuzhny-stol/contract';
import { expect, test } from 'vitest';
import { useTestServer } from '../testing/test-server';
import { line, pointsLine, TestVenue } from '../testing/test-venue';

const server = useTestServer();

test('a customer registers, orders, earns points and reviews', async () => {
  const venue = await TestVenue.open(server, { deliveryFee: 150 });
  const { cityId } = venue.record;
  const pizza = await venue.dish(600);
  const cake = await venue.dish(300, { pointsPrice: 600 });
  await venue.promotion({ type: 'percent', value: 10, minOrder: 1000 });
  await venue.promotion({ type: 'gift_dish', giftDishId: cake.id, minOrder: 1500 });

  const { stranger } = server;
  const phone = server.newPhone();
  await stranger.call(endpoints.requestCode, { body: { phone, name: 'Вера' } });
  const { user } = await stranger.call(endpoints.verifyCode, {
    body: { phone, code: server.codes.get(phone) },
  });
  expect(user).toMatchObject({ name: 'Вера', pointsBalance: 1000, role: 'customer' });
  const customer = await server.person({ phone });

  expect((await stranger.call(endpoints.venues, { query: { cityId } })).items).toHaveLength(1);
  expect((await stranger.call(endpoints.pointsShelf, { query: { cityId } })).items).toMatchObject([
    cake,
  ]);
  const feed = await stranger.call(endpoints.promotions, { query: { cityId, amount: 1200 } });
  expect(feed.items.map(({ standing }) => standing)).toEqual(['applied', 'needs_more']);
  const compared = await stranger.call(endpoints.compare, {
    query: { venueIds: venue.id, amount: 1200 },
  });
  expect(compared.items[0]!.estimate!.total).toBe(1230);

  const order = await venue.order(customer, [line(pizza, 2), pointsLine(cake)]);
  expect(order).toMatchObject({ discount: 120, total: 1230, pointsSpent: 600, pointsEarned: 61 });
  expect(await customer.call(endpoints.order, { params: order })).toEqual(order);
  expect((await venue.operator.call(endpoints.incomingOrders)).items).toMatchObject([order]);

  await venue.deliver(order);
  expect(await server.balanceOf(customer)).toBe(461);
  expect((await customer.call(endpoints.ledger)).items.map(({ amount }) => amount)).toEqual([
    61, -600, 1000,
  ]);
  expect((await customer.call(endpoints.orderProgress)).items).toMatchObject([
    { status: 'delivered' },
  ]);
  expect((await customer.call(endpoints.recentAddresses, { query: { cityId } })).items).toEqual([
    order.address,
  ]);

  await customer.call(endpoints.postReview, {
    body: { orderId: order.id, stars: 2, text: 'Привезли холодным' },
  });
  expect(await stranger.call(endpoints.venue, { params: venue.record })).toMatchObject({
    ratingAvg: 2,
  });
  await customer.call(endpoints.logPhoneOrder, { body: { venueId: venue.id } });
  expect((await customer.call(endpoints.orders)).items.map(({ status }) => status)).toEqual([
    'logged',
    'delivered',
  ]);

  await customer.call(endpoints.deleteMe);
  const reviews = await stranger.call(endpoints.venueReviews, { params: venue.record });
  expect(reviews.items).toMatchObject([{ authorName: null, stars: 2 }]);
});

test('OpenAPI describes every call of the contract', async () => {
  const { paths } = (await server.app.inject('/api/openapi.json')).json();
  for (const { method, path, summary } of Object.values(endpoints)) {
    expect(paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`][method.toLowerCase()].summary).toBe(
      summary,
    );
  }
});
