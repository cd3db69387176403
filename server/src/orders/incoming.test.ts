import { DAY, endpoints, HOUR, MINUTE, toIso, type Order } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { OPENING_SCENE, useTestServer } from '../../testing/test-server';
import { line, TestVenue } from '../../testing/test-venue';

const server = useTestServer();

async function openKitchen() {
  server.now = OPENING_SCENE;
  const venue = await TestVenue.open(server);
  const customer = await server.person();
  const lines = [line(await venue.dish(450))];
  return { venue, operator: venue.operator, customer, order: () => venue.order(customer, lines) };
}

let kitchen: Awaited<ReturnType<typeof openKitchen>>;
beforeEach(async () => {
  kitchen = await openKitchen();
});

const dueIn = ({ id }: Order, ms: number) => ({
  params: { id },
  body: { dueAt: toIso(server.now + ms) },
});

describe('the poll of live orders', () => {
  const poll = (version: string) =>
    kitchen.operator.send(endpoints.incomingOrders, { headers: { 'if-none-match': version } });

  test('sends nothing while nothing changes, whatever other venues do', async () => {
    await kitchen.order();
    const first = await poll('');
    expect(first.headers).toMatchObject({
      etag: first.json().version,
      'cache-control': 'no-store',
    });

    await (await openKitchen()).order();
    server.now += MINUTE;
    expect(await poll(first.json().version)).toMatchObject({ statusCode: 304, body: '' });
  });

  test('is answered in full after each kind of change', async () => {
    const { venue, operator, customer } = kitchen;
    const [order, other] = [await kitchen.order(), await kitchen.order()];
    const changes = [
      kitchen.order,
      () => venue.move(order, 'accepted'),
      () => operator.call(endpoints.moveDueTime, dueIn(order, 2 * HOUR)),
      () => customer.call(endpoints.cancelOrder, { params: { id: other.id } }),
      () => customer.call(endpoints.editMe, { body: { name: 'Мария' } }),
      () => venue.edit({ name: 'Чайная' }),
      () => (server.now += 15 * MINUTE),
      () => customer.call(endpoints.deleteMe),
    ];
    for (const change of changes) {
      const { version } = await operator.call(endpoints.incomingOrders);
      await change();
      expect((await poll(version)).statusCode, String(change)).toBe(200);
    }
  });

  test('holds 200 orders, and a pile of forgotten ones never hides a new one', async () => {
    const { venue, operator, customer } = kitchen;
    await server.rows(sql`insert into orders (id, user_id, venue_id, channel, status, due_at, created_at, updated_at)
      select gen_random_uuid(), ${customer.user.id}, ${venue.id}, 'online', 'on_way', at, at, at
      from generate_series(1, 230), lateral (select ${toIso(server.now - DAY)}::timestamptz as at) as past`);
    const cooking = await venue.move(await kitchen.order(), 'accepted');
    const fresh = await kitchen.order();

    const first = await operator.call(endpoints.incomingOrders);
    const rest = await operator.call(endpoints.incomingOrders, {
      query: { cursor: first.nextCursor },
    });
    expect(first.items.slice(198)).toMatchObject([{ id: cooking.id }, { id: fresh.id }]);
    expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(232);
    expect(rest.nextCursor).toBeNull();
  });
});

describe('running late', () => {
  test('the customer is given the new time, once, and the order stays as it was', async () => {
    const order = await kitchen.venue.move(await kitchen.order(), 'accepted');
    const request = dueIn(order, 90 * MINUTE);
    const moved = { dueAt: request.body.dueAt, dueMovedAt: toIso(server.now), status: 'accepted' };
    await kitchen.operator.call(endpoints.moveDueTime, request);
    server.now += MINUTE;
    await kitchen.operator.call(endpoints.moveDueTime, request);

    expect(await kitchen.customer.call(endpoints.order, request)).toMatchObject(moved);
    expect((await kitchen.customer.call(endpoints.orderProgress)).items).toMatchObject([moved]);
  });

  test('a time that is past or far off is refused, and so is an ended order', async () => {
    const order = await kitchen.order();
    const refusal = async (ms: number) =>
      (await kitchen.operator.refusal(endpoints.moveDueTime, dueIn(order, ms))).code;
    expect([await refusal(-MINUTE), await refusal(4 * DAY)]).toEqual([
      'invalid_input',
      'invalid_input',
    ]);

    const delivered = await kitchen.venue.deliver(order);
    server.now += MINUTE;
    expect(await refusal(2 * HOUR)).toBe('illegal_move');
    expect(delivered).toMatchObject(await kitchen.customer.call(endpoints.order, dueIn(order, 0)));
  });
});

test('a customer who is linked as operator after ordering cannot handle that order', async () => {
  const { venue, customer } = kitchen;
  const order = await kitchen.order();
  const body = { phone: customer.user.phone };
  await server.admin.call(endpoints.linkOperator, { params: { id: venue.id }, body });

  const params = { id: order.id };
  for (const status of ['accepted', 'cooking', 'on_way', 'delivered'] as const) {
    const refusal = await customer.refusal(endpoints.moveOrder, { params, body: { status } });
    expect(refusal.code).toBe('forbidden');
    if (status !== 'delivered') await venue.move(order, status);
  }
  expect((await customer.refusal(endpoints.moveDueTime, dueIn(order, HOUR))).code).toBe(
    'forbidden',
  );
  expect(await server.balanceOf(customer)).toBe(1000);
});

test('ended orders are found by number, and by the Moscow day on which they ended', async () => {
  const { venue, operator, customer } = kitchen;
  const numbers = async (query = {}) =>
    (await operator.call(endpoints.endedOrders, { params: { id: venue.id }, query })).items.map(
      ({ number }) => number,
    );
  server.now = OPENING_SCENE + 12 * HOUR - MINUTE;
  const [before, after, live] = [
    await kitchen.order(),
    await kitchen.order(),
    await kitchen.order(),
  ];
  await customer.call(endpoints.logPhoneOrder, { body: { venueId: venue.id } });
  await venue.move(before, 'rejected', 'Нет курьера');
  server.now += MINUTE;
  await venue.deliver(after);

  expect(await numbers()).toEqual([after.number, before.number]);
  expect(await numbers({ cursor: after.number })).toEqual([before.number]);
  expect(await numbers({ day: '2027-03-03' })).toEqual([before.number]);
  expect(await numbers({ day: '2027-03-04' })).toEqual([after.number]);
  expect(await numbers({ number: before.number })).toEqual([before.number]);
  expect(await numbers({ number: live.number })).toEqual([]);
});
