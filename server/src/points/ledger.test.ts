import { endpoints, type Order } from '@yuzhny-stol/contract';
import { sql, type SQL } from 'drizzle-orm';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { expectSoundBooks } from '../../testing/audit';
import { useTestServer } from '../../testing/test-server';
import { line, pointsLine, TestVenue } from '../../testing/test-venue';
import { brokenRule } from '../database/queries';

const server = useTestServer();
afterEach(() => expectSoundBooks(server));

async function scene(minOrder = 0) {
  const venue = await TestVenue.open(server, { minOrder, deliveryFee: 150 });
  const dish = await venue.dish(450, { pointsPrice: 600 });
  const customer = await server.person();
  const ledger = async () =>
    (await customer.call(endpoints.ledger)).items.map(
      ({ reason, amount }) => `${reason} ${amount}`,
    );
  return { venue, dish, customer, ledger };
}

test('one dish may have a paid line and a points line, and earning includes the fee', async () => {
  const { venue, dish, customer, ledger } = await scene();
  const order = await venue.order(customer, [line(dish), pointsLine(dish)]);
  expect(order.lines).toMatchObject([
    { amount: 450, points: 0 },
    { amount: 0, points: 600, priceSnapshot: 450 },
  ]);
  expect(await server.balanceOf(customer)).toBe(400);
  await venue.deliver(order);
  expect(await ledger()).toEqual(['earn 30', 'spend -600', 'signup 1000']);
});

test.each(['rejected', 'cancelled'])(
  'a %s order refunds what was spent, whatever the dish costs by then',
  async (end) => {
    const { venue, dish, customer, ledger } = await scene();
    const order = await venue.order(customer, [pointsLine(dish)]);
    await venue.editDish(dish, { pointsPrice: 900 });
    if (end === 'rejected') await venue.move(order, 'rejected', 'Нет курьера');
    else await customer.call(endpoints.cancelOrder, { params: order });
    expect(await ledger()).toEqual(['refund 600', 'spend -600', 'signup 1000']);
  },
);

test('points lines alone pass only where the minimum is 0, and the fee is still due', async () => {
  const open = await scene();
  expect((await open.venue.order(open.customer, [pointsLine(open.dish)])).total).toBe(150);
  const { venue, dish, customer } = await scene(1);
  expect((await venue.quote(customer, [pointsLine(dish)])).blockers).toEqual([
    { code: 'below_min_order', missing: 1 },
  ]);
});

test('the balance has to cover points price × quantity, and may be spent to the last point', async () => {
  const { venue, dish, customer } = await scene();
  expect((await venue.quote(customer, [pointsLine(dish, 2)])).blockers).toEqual([
    { code: 'not_enough_points', missing: 200 },
  ]);
  await venue.editDish(dish, { pointsPrice: 500 });
  await venue.order(customer, [pointsLine(dish, 2)]);
  expect(await server.balanceOf(customer)).toBe(0);
});

test('no entry is 0: an order of 19 roubles leaves the ledger alone, however it ends', async () => {
  const { venue, customer, ledger } = await scene();
  await venue.edit({ deliveryFee: 0 });
  const cart = [line(await venue.dish(19))];
  await venue.deliver(await venue.order(customer, cart));
  await customer.call(endpoints.cancelOrder, { params: await venue.order(customer, cart) });
  expect(await ledger()).toEqual(['signup 1000']);
});

describe('the database itself refuses', () => {
  let spent: Order;
  let paid: Order;
  beforeAll(async () => {
    const { venue, dish, customer } = await scene();
    spent = await venue.order(customer, [pointsLine(dish)]);
    paid = await venue.order(customer, [line(dish)]);
  });

  const entry = (amount: number, reason: string, orderId: string | null) => sql`
    insert into points_entries (user_id, amount, reason, order_id, created_at)
    values (${spent.userId}, ${amount}, ${reason}, ${orderId}, now())`;
  const order = ({ subtotal = 450, discount = 0, fee = 150, total = 600, earned = 30 }) => sql`
    insert into orders (id, user_id, venue_id, channel, status, created_at, updated_at,
      subtotal, discount, delivery_fee, venue_delivery_fee, total, points_earned)
    values (gen_random_uuid(), ${paid.userId}, ${paid.venueId}, 'online', 'submitted', now(), now(),
      ${subtotal}, ${discount}, ${fee}, 150, ${total}, ${earned})`;

  test.each<[string, () => SQL, string]>([
    ['a marked-up total', () => order({ total: 601 }), 'orders_no_markup'],
    ["a fee above the venue's", () => order({ fee: 199, total: 649 }), 'orders_no_markup'],
    [
      'a negative discount',
      () => order({ discount: -49, total: 649 }),
      'orders_no_negative_amount',
    ],
    ['negative earnings', () => order({ earned: -1 }), 'orders_no_negative_amount'],
    [
      'a changed total',
      () => sql`update orders set subtotal = subtotal + 1, total = total + 1`,
      'totals_are_fixed',
    ],
    [
      'a changed line',
      () => sql`update order_lines set name_snapshot = 'Другое'`,
      'lines_are_fixed',
    ],
    ['a negative balance', () => entry(-401, 'spend', paid.id), 'users_balance_not_negative'],
    [
      'a balance set by hand',
      () => sql`update users set points_balance = 5000`,
      'balance_only_from_ledger',
    ],
    [
      'a second entry for an order and reason',
      () => entry(-1, 'spend', spent.id),
      'points_once_per_order_and_reason',
    ],
    ['a second signup bonus', () => entry(1000, 'signup', null), 'points_one_signup'],
    ['an entry of 0', () => entry(0, 'earn', paid.id), 'points_sign_fits_reason'],
    ['earnings without an order', () => entry(5, 'earn', null), 'points_order_fits_reason'],
    [
      'a changed entry',
      () => sql`update points_entries set amount = amount * 2`,
      'ledger_is_append_only',
    ],
    ['a deleted entry', () => sql`delete from points_entries`, 'ledger_is_append_only'],
  ])('%s', async (_what, statement, rule) => {
    expect(await server.rows(statement()).catch(brokenRule)).toBe(rule);
  });
});
