import { endpoints, HOUR, MINUTE, orderStatuses, type Order } from '@yuzhny-stol/contract';
import { pino } from 'pino';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { expectSoundBooks } from '../../testing/audit';
import { OPENING_SCENE, useTestServer } from '../../testing/test-server';
import { daily, line, pointsLine, TestVenue } from '../../testing/test-venue';
import { jobs } from '../jobs/jobs';
import { runJobs } from '../jobs/run-jobs';
import { rejectOverdueOrders } from './move-order';

// The embedded engine runs one transaction at a time. The races bite under `npm run test:postgres`.
const server = useTestServer();
beforeEach(() => void (server.now = OPENING_SCENE));
afterEach(() => expectSoundBooks(server));

/** A cart of 1080 roubles and 600 points. */
async function scene() {
  const venue = await TestVenue.open(server, { hours: daily('10:00', '22:00') });
  const dish = await venue.dish(1080, { pointsPrice: 600 });
  const customer = await server.person();
  const cart = [line(dish), pointsLine(dish)];
  const read = (params: Order) => customer.call(endpoints.order, { params });
  const ledger = async () =>
    (await customer.call(endpoints.ledger)).items.map(({ amount }) => amount);
  const tryMove = (params: Order, status: string) =>
    venue.operator.send(endpoints.moveOrder, { params, body: { status, reason: 'Нет курьера' } });
  return { venue, dish, customer, cart, read, ledger, tryMove };
}

const atOnce = <Result>(times: number, act: () => Promise<Result>) =>
  Promise.all(Array.from({ length: times }, act));
const statusesOf = (responses: { statusCode: number }[]) =>
  responses.map((r) => r.statusCode).sort();

describe('a submit that is repeated', () => {
  test('20 times at once makes one order and one spend', async () => {
    const { venue, customer, cart, ledger } = await scene();
    const submit = await venue.submission(customer, cart);
    const answers = await atOnce(20, () => customer.call(endpoints.placeOrder, submit));
    expect(answers).toEqual(Array(20).fill(answers[0]));
    expect((await customer.call(endpoints.orders)).items).toHaveLength(1);
    expect(await ledger()).toEqual([-600, 1000]);
  });

  test('from a restarted app returns the first order, even after closing time', async () => {
    const { venue, dish, customer, cart } = await scene();
    const submit = await venue.submission(customer, cart);
    const query = { key: submit.headers['idempotency-key'] };
    expect(await customer.call(endpoints.orderByKey, { query })).toEqual({ order: null });
    const order = await customer.call(endpoints.placeOrder, submit);
    await venue.editDish(dish, { available: false });
    server.now += 11 * HOUR;
    const restarted = await server.person(customer.user);
    const body = Object.fromEntries(
      Object.entries({ ...submit.body, scheduledAt: null }).reverse(),
    );
    expect(await restarted.call(endpoints.placeOrder, { ...submit, body })).toEqual(order);
    expect(await restarted.call(endpoints.orderByKey, { query })).toEqual({ order });
  });

  test('with another body is a conflict', async () => {
    const { venue, customer, cart, ledger } = await scene();
    const submit = await venue.submission(customer, cart);
    await customer.call(endpoints.placeOrder, submit);
    const body = { ...submit.body, address: { street: 'Красная', house: '2' } };
    expect(await customer.refusal(endpoints.placeOrder, { ...submit, body })).toMatchObject({
      status: 409,
      code: 'idempotency_conflict',
    });
    expect(await ledger()).toEqual([-600, 1000]);
  });

  test("by another customer makes their own order, and never shows the first one's", async () => {
    const { venue, customer, cart } = await scene();
    const submit = await venue.submission(customer, cart);
    await customer.call(endpoints.placeOrder, submit);
    const other = await server.person();
    const query = { key: submit.headers['idempotency-key'] };
    expect(await other.call(endpoints.orderByKey, { query })).toEqual({ order: null });
    expect((await other.call(endpoints.placeOrder, submit)).userId).toBe(other.user.id);
  });
});

test('of devices that each spend 600 of 1000 at once, one succeeds', async () => {
  const { venue, customer, cart } = await scene();
  const submits = await atOnce(6, () => venue.submission(customer, cart));
  const answers = await Promise.all(
    submits.map((submit) => customer.send(endpoints.placeOrder, submit)),
  );
  expect(statusesOf(answers)).toEqual([201, 422, 422, 422, 422, 422]);
  expect(answers.filter((answer) => answer.json().code === 'not_enough_points')).toHaveLength(5);
  expect(await server.balanceOf(customer)).toBe(400);
});

test('of accept, cancel and the deadline together one wins, with a refund only if accept lost', async () => {
  for (let round = 0; round < 9; round += 1) {
    const { venue, customer, cart, read, tryMove } = await scene();
    const order = await venue.order(customer, cart);
    // Another process, whose clock has already reached the deadline.
    const timer = { ...server.context, clock: () => Date.parse(order.respondBy!) };
    const rivals = [
      () => tryMove(order, 'accepted'),
      () => customer.send(endpoints.cancelOrder, { params: order }),
      () => rejectOverdueOrders(timer),
    ];
    const answers = await Promise.all(rivals.map((_, turn) => rivals[(turn + round) % 3]!()));
    const { status, events } = await read(order);
    expect(events).toHaveLength(2);
    const winners = answers.filter((answer) => answer?.statusCode === 200);
    expect(winners.map((answer) => answer!.json().status)).toEqual(
      status === 'rejected' ? [] : [status],
    );
    expect(answers.filter((answer) => answer?.statusCode === 409)).toHaveLength(2 - winners.length);
    expect(await server.balanceOf(customer)).toBe(status === 'accepted' ? 400 : 1000);
  }
});

describe("the operator's ten minutes", () => {
  test('last to the final millisecond, and do not touch an accepted order', async () => {
    const { venue, customer, cart, read } = await scene();
    const order = await venue.order(customer, cart);
    server.now += 10 * MINUTE - 1;
    await rejectOverdueOrders(server.context);
    await venue.move(order, 'accepted');
    server.now += HOUR;
    await rejectOverdueOrders(server.context);
    expect((await read(order)).status).toBe('accepted');
  });

  test('refuse a late accept and reject the order, though the timer has not run', async () => {
    const { venue, customer, cart, read, ledger, tryMove } = await scene();
    const order = await venue.order(customer, cart);
    server.now += 10 * MINUTE;
    expect((await tryMove(order, 'accepted')).statusCode).toBe(409);
    expect(await read(order)).toMatchObject({
      status: 'rejected',
      rejectReason: 'venue did not respond',
    });
    expect(await ledger()).toEqual([600, -600, 1000]);
  });

  test('that ran out while the server was down end at start-up, once, though two servers start', async () => {
    const { venue, customer, cart, read, ledger } = await scene();
    const order = await venue.order(customer, cart);
    server.now += 30 * MINUTE;
    await atOnce(2, () => runJobs(jobs, server.context, pino({ level: 'error' }))());
    expect((await read(order)).status).toBe('rejected');
    expect(await ledger()).toEqual([600, -600, 1000]);
  });
});

test('"delivered" sent twice on 1080 earns 54, once', async () => {
  const { venue, dish, customer, ledger, tryMove } = await scene();
  const order = await venue.order(customer, [line(dish)]);
  for (const status of ['accepted', 'cooking', 'on_way'] as const) await venue.move(order, status);
  expect(await ledger()).toEqual([1000]);
  expect(statusesOf(await atOnce(2, () => tryMove(order, 'delivered')))).toEqual([200, 409]);
  expect(await ledger()).toEqual([54, 1000]);
});

test('an accepted order has no exit but delivery, one status at a time', async () => {
  const { venue, customer, cart, read, tryMove } = await scene();
  const order = await venue.order(customer, cart);
  expect(await venue.move(order, 'accepted')).toMatchObject({
    customer: { phone: customer.user.phone },
    venue: { phone: venue.record.phone },
  });
  for (const next of ['cooking', 'on_way', 'delivered', null] as const) {
    for (const status of orderStatuses.filter((other) => other !== next)) {
      expect((await tryMove(order, status)).statusCode).toBe(409);
    }
    expect((await customer.refusal(endpoints.cancelOrder, { params: order })).code).toBe(
      'illegal_move',
    );
    if (next) await venue.move(order, next);
  }
  expect((await read(order)).events.map(({ status }) => status).join(' ')).toBe(
    'submitted accepted cooking on_way delivered',
  );
});

test('a rejection needs a reason, which the customer sees', async () => {
  const { venue, customer, cart, read } = await scene();
  const order = await venue.order(customer, cart);
  const blank = { params: order, body: { status: 'rejected', reason: '  ' } };
  expect((await venue.operator.refusal(endpoints.moveOrder, blank)).message).toBe(
    'reason is required',
  );
  await venue.move(order, 'rejected', 'Кончилось тесто');
  expect((await read(order)).rejectReason).toBe('Кончилось тесто');
});

test('a phone stub is in the history, earns nothing, and never reaches the operator', async () => {
  const { venue, customer, ledger, tryMove } = await scene();
  const stub = await customer.call(endpoints.logPhoneOrder, { body: { venueId: venue.id } });
  expect(stub).toMatchObject({ channel: 'phone', status: 'logged', total: 0, pointsEarned: 0 });
  expect((await customer.call(endpoints.orders)).items).toEqual([stub]);
  expect((await venue.operator.call(endpoints.incomingOrders)).items).toEqual([]);
  expect((await tryMove(stub, 'delivered')).statusCode).toBe(409);
  expect(await ledger()).toEqual([1000]);
});

test('history and ledger come newest first in pages that a new order does not shift', async () => {
  const { venue, dish, customer } = await scene();
  const other = await TestVenue.open(server);
  const tea = await other.dish(10, { pointsPrice: 10 });
  const ids = [(await venue.order(customer, [pointsLine(dish)])).id];
  while (ids.length < 35) ids.unshift((await other.order(customer, [pointsLine(tea)])).id);
  const orders = await customer.call(endpoints.orders);
  const entries = await customer.call(endpoints.ledger);
  await other.order(customer, [pointsLine(tea)]);

  const olderOrders = await customer.call(endpoints.orders, {
    query: { cursor: orders.nextCursor },
  });
  const olderEntries = await customer.call(endpoints.ledger, {
    query: { cursor: entries.nextCursor },
  });
  expect([...orders.items, ...olderOrders.items].map(({ id }) => id)).toEqual(ids);
  expect([...entries.items, ...olderEntries.items].map(({ orderId }) => orderId)).toEqual([
    ...ids,
    null,
  ]);
  expect([olderOrders.nextCursor, olderEntries.nextCursor]).toEqual([null, null]);
  const atVenue = await customer.call(endpoints.orders, { query: { venueId: venue.id } });
  expect(atVenue.items).toMatchObject([{ id: ids.at(-1) }]);
});
