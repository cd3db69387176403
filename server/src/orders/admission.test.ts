import { endpoints, MINUTE } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';
import { expectSoundBooks } from '../../testing/audit';
import { useTestServer } from '../../testing/test-server';
import { line, pointsLine, TestVenue } from '../../testing/test-venue';

const server = useTestServer({ waitingOrderLimit: 2 });
afterEach(() => expectSoundBooks(server));

async function scene() {
  const venue = await TestVenue.open(server);
  const customer = await server.person();
  const dish = await venue.dish(450, { pointsPrice: 100 });
  const cart = [line(dish), pointsLine(dish)];
  const submission = () => venue.submission(customer, cart);
  return { venue, customer, cart, submission };
}

test('one order too many is refused, until one is answered, cancelled or overdue', async () => {
  const { venue, customer, cart, submission } = await scene();
  const first = await venue.order(customer, cart);
  const second = await venue.order(customer, cart);
  for (const makeRoom of [
    () => venue.move(first, 'accepted'),
    () => customer.call(endpoints.cancelOrder, { params: second }),
    () => (server.now += 10 * MINUTE),
  ]) {
    const submit = await submission();
    expect(await customer.refusal(endpoints.placeOrder, submit)).toMatchObject({
      status: 429,
      code: 'too_many_waiting_orders',
      details: { limit: 2 },
    });
    await makeRoom();
    expect((await customer.call(endpoints.placeOrder, submit)).status).toBe('submitted');
  }
});

test('of twelve orders sent at once, two are placed and paid for', async () => {
  const { customer, submission } = await scene();
  const submits = await Promise.all(Array.from({ length: 12 }, submission));
  const replies = await Promise.all(
    submits.map((submit) => customer.send(endpoints.placeOrder, submit)),
  );
  expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([
    201,
    201,
    ...Array(10).fill(429),
  ]);
  expect(await server.balanceOf(customer)).toBe(800);
});

test('retries of the order that reaches the limit all get that order', async () => {
  const { venue, customer, cart, submission } = await scene();
  await venue.order(customer, cart);
  const submit = await submission();
  const orders = await Promise.all(
    Array.from({ length: 12 }, () => customer.call(endpoints.placeOrder, submit)),
  );
  expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
});

test('a blocked customer cannot order or log a call, but still learns of an earlier order', async () => {
  const { venue, customer, submission } = await scene();
  const earlier = await submission();
  const order = await customer.call(endpoints.placeOrder, earlier);
  await server.rows(sql`update users set blocked = true where id = ${customer.user.id}`);
  await server.context.changes.caughtUp();

  const blocked = { status: 403, code: 'account_blocked' };
  expect(await customer.refusal(endpoints.placeOrder, await submission())).toMatchObject(blocked);
  expect(
    await customer.refusal(endpoints.logPhoneOrder, { body: { venueId: venue.id } }),
  ).toMatchObject(blocked);
  expect(await customer.call(endpoints.placeOrder, earlier)).toEqual(order);
});
