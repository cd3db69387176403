import { randomUUID } from 'node:crypto';
import { DAY, endpoints } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';
import { expectSoundBooks } from '../../testing/audit';
import { tablesHolding } from '../../testing/search-tables';
import { useTestServer } from '../../testing/test-server';
import { line, pointsLine, TestVenue } from '../../testing/test-venue';
import { eraseLingeringAddresses } from './delete-account';

const server = useTestServer();
afterEach(() => expectSoundBooks(server));

async function scene() {
  const venue = await TestVenue.open(server);
  const dish = await venue.dish(450, { pointsPrice: 100 });
  const [name, street] = [`Имя ${randomUUID()}`, `Улица ${randomUUID()}`];
  const customer = await server.person({ name });
  const submission = async () => {
    const { headers, body } = await venue.submission(customer, [line(dish), pointsLine(dish)]);
    return { headers, body: { ...body, address: { street, house: '1' } } };
  };
  const order = async () => customer.call(endpoints.placeOrder, await submission());
  const statuses = async () =>
    (
      await server.rows(
        sql`select status from orders where user_id = ${customer.user.id} order by number`,
      )
    ).map(({ status }) => status);
  return { venue, customer, name, street, submission, order, statuses };
}

test('after a deletion no table holds the name, the phone, a push token or an address', async () => {
  const { venue, customer, name, street, order, statuses } = await scene();
  const { phone } = customer.user;
  const otherDevice = await server.person({ phone });
  await otherDevice.call(endpoints.registerDevice, {
    body: { token: 'push token', platform: 'ios' },
  });
  await server.stranger.call(endpoints.requestCode, { body: { phone, name } });
  const { id: orderId } = await venue.deliver(await order());
  await customer.call(endpoints.postReview, {
    body: { orderId, stars: 2, text: 'Привезли холодным' },
  });
  await venue.move(await order(), 'rejected', 'Нет курьера');
  await order();
  const traces = () =>
    Promise.all(
      [name, phone.slice(2), 'push token', street].map((text) => tablesHolding(server, text)),
    );
  const reviews = async () =>
    (await server.stranger.call(endpoints.venueReviews, { params: venue.record })).items;
  expect(await traces()).toEqual([
    ['sign_in_codes', 'users'],
    ['users'],
    ['device_tokens'],
    ['orders'],
  ]);
  expect(await reviews()).toMatchObject([{ userId: customer.user.id, authorName: name }]);

  await customer.call(endpoints.deleteMe);
  expect(await traces()).toEqual([[], [], [], []]);
  expect(await statuses()).toEqual(['delivered', 'rejected', 'cancelled']);
  expect(await reviews()).toMatchObject([
    { userId: null, authorName: null, stars: 2, text: 'Привезли холодным' },
  ]);
  expect((await otherDevice.refusal(endpoints.orders)).status).toBe(401);
});

test('the answer kept for a retried link loses the operator too', async () => {
  const { venue, customer, name } = await scene();
  const { phone } = customer.user;
  await server.admin.call(endpoints.linkOperator, {
    params: venue.record,
    headers: { 'idempotency-key': randomUUID() },
    body: { phone },
  });
  expect(await tablesHolding(server, phone.slice(2))).toEqual(['idempotency_keys', 'users']);
  await customer.call(endpoints.deleteMe);
  for (const text of [name, phone.slice(2)]) expect(await tablesHolding(server, text)).toEqual([]);
});

test('an accepted order finishes, and loses its address when it ends', async () => {
  const { venue, customer, street, order } = await scene();
  const accepted = await venue.move(await order(), 'accepted');
  await customer.call(endpoints.deleteMe);
  await venue.move(accepted, 'cooking');
  expect(await venue.move(accepted, 'on_way')).toMatchObject({
    customer: null,
    address: { street },
  });
  await venue.move(accepted, 'delivered');
  expect(await tablesHolding(server, street)).toEqual([]);
});

test("an order that never ends loses a deleted customer's address 24 hours after it was due", async () => {
  const [gone, staying] = [await scene(), await scene()];
  const { dueAt } = await gone.venue.move(await gone.order(), 'accepted');
  await staying.venue.move(await staying.order(), 'accepted');
  await gone.customer.call(endpoints.deleteMe);
  server.now = Date.parse(dueAt!) + DAY - 1;
  await eraseLingeringAddresses(server.context);
  expect(await tablesHolding(server, gone.street)).toEqual(['orders']);
  server.now += 1;
  await eraseLingeringAddresses(server.context);
  expect(await tablesHolding(server, gone.street)).toEqual([]);
  expect(await tablesHolding(server, staying.street)).toEqual(['orders']);
});

test('a returning phone starts at 0, with no history and no old rights', async () => {
  const { venue, order } = await scene();
  await order();
  await venue.operator.call(endpoints.deleteMe);
  const returned = await server.person({ phone: venue.operator.user.phone, name: 'Снова' });
  expect(returned.user).toMatchObject({ name: 'Снова', pointsBalance: 0, role: 'customer' });
  expect(returned.user.id).not.toBe(venue.operator.user.id);
  expect((await returned.call(endpoints.ledger)).items).toEqual([]);
});

test('the bonus stays once per number after SECRET has been changed', async () => {
  const customer = await server.person();
  await customer.call(endpoints.deleteMe);
  server.changeSettings({ secret: 'another secret, as long as the first one' });
  expect((await server.person({ phone: customer.user.phone })).user.pointsBalance).toBe(0);
});

test('whatever another device does during a deletion is refused or cleared away', async () => {
  for (let round = 0; round < 12; round += 1) {
    const { customer, name, street, submission, order, statuses } = await scene();
    const [params, submit] = [await order(), await submission()];
    const device = { token: name, platform: 'android' };
    const answers = await Promise.all([
      customer.send(endpoints.deleteMe),
      customer.send(endpoints.placeOrder, submit),
      customer.send(endpoints.cancelOrder, { params }),
      customer.send(endpoints.editMe, { body: { name } }),
      ...Array.from({ length: 6 }, () => customer.send(endpoints.registerDevice, { body: device })),
    ]);
    for (const { statusCode, body } of answers) expect(statusCode, body).toBeLessThan(500);
    expect(new Set(await statuses())).toEqual(new Set(['cancelled']));
    expect([await tablesHolding(server, name), await tablesHolding(server, street)]).toEqual([
      [],
      [],
    ]);
  }
});
