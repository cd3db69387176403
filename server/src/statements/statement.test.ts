import {
  DAY,
  endpoints,
  fromMoscowClock,
  MINUTE,
  moscowDate,
  type Order,
  type StatementFigures,
} from '@yuzhny-stol/contract';
import fc from 'fast-check';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { line, pointsLine, TestVenue } from '../../testing/test-venue';

const server = useTestServer();

const MIDNIGHT = fromMoscowClock('2027-03-06');

async function openVenue() {
  server.now = MIDNIGHT - DAY;
  const venue = await TestVenue.open(server, { deliveryFee: 150 });
  const soup = await venue.dish(333);
  const pie = await venue.dish(290, { pointsPrice: 400 });
  await venue.promotion({ type: 'gift_dish', giftDishId: pie.id, minOrder: 900 });
  await venue.promotion({ type: 'free_delivery', minOrder: 600 });
  await venue.promotion({ type: 'percent', value: 20, minOrder: 1500 });
  const over = (from: string, to: string) => ({ params: { id: venue.id }, query: { from, to } });
  return { venue, soup, pie, over };
}

/** Worked out from what the customers were shown, line by line. */
function figuresOf(orders: Order[]): StatementFigures {
  const having = (status: string) => orders.filter((order) => order.status === status);
  const sum = (part: (order: Order) => number) =>
    having('delivered').reduce((total, order) => total + part(order), 0);
  const menuPrices = (kind: 'isGift' | 'paidWithPoints') =>
    sum(({ lines }) =>
      lines.reduce((total, one) => total + (one[kind] ? one.priceSnapshot * one.qty : 0), 0),
    );
  return {
    delivered: having('delivered').length,
    rejected: having('rejected').length,
    cancelled: having('cancelled').length,
    subtotal: sum((order) => order.subtotal),
    discount: sum((order) => order.discount),
    deliveryFee: sum((order) => order.deliveryFee),
    total: sum((order) => order.total),
    cash: sum((order) => (order.payMethod === 'cash' ? order.total : 0)),
    card: sum((order) => (order.payMethod === 'cash' ? 0 : order.total)),
    gifts: menuPrices('isGift'),
    dishesForPoints: menuPrices('paidWithPoints'),
    pointsSpent: sum((order) => order.pointsSpent),
    pointsEarned: sum((order) => order.pointsEarned),
  };
}

const visit = fc.record({
  day: fc.integer({ min: 0, max: 3 }),
  endsAfterMidnight: fc.constantFrom(-1, 0, 5 * MINUTE),
  soups: fc.integer({ min: 1, max: 6 }),
  piesForPoints: fc.integer({ min: 0, max: 2 }),
  payMethod: fc.constantFrom('cash', 'card_on_delivery'),
  fate: fc.constantFrom('delivered', 'delivered', 'delivered', 'rejected', 'cancelled', 'accepted'),
});

test("over any days, the statement's sums are those of the orders that ended on them", async () => {
  const { venue, soup, pie, over } = await openVenue();
  const ended: Order[] = [];
  for (const { day, endsAfterMidnight, soups, piesForPoints, payMethod, fate } of fc.sample(visit, {
    seed: 18,
    numRuns: 60,
  })) {
    server.now = MIDNIGHT + day * DAY - MINUTE;
    const customer = await server.person();
    const lines = [line(soup, soups), ...(piesForPoints ? [pointsLine(pie, piesForPoints)] : [])];
    const { headers, body } = await venue.submission(customer, lines);
    const order = await customer.call(endpoints.placeOrder, {
      headers,
      body: { ...body, payMethod },
    });

    server.now += MINUTE + endsAfterMidnight;
    if (fate === 'accepted') await venue.move(order, fate);
    else if (fate === 'delivered') ended.push(await venue.deliver(order));
    else if (fate === 'rejected') ended.push(await venue.move(order, fate, 'Нет курьера'));
    else ended.push(await customer.call(endpoints.cancelOrder, { params: { id: order.id } }));
  }
  expect(Object.values(figuresOf(ended))).not.toContain(0);
  // Neither a later price nor another venue's order may show.
  await venue.editDish(pie, { price: 999 });
  const other = await TestVenue.open(server);
  await other.deliver(await other.order(await server.person(), [line(await other.dish(100))]));

  const dateOf = ({ events }: Order) => moscowDate(Date.parse(events.at(-1)!.at));
  const date = fc.integer({ min: -2, max: 4 }).map((day) => moscowDate(MIDNIGHT + day * DAY));
  await fc.assert(
    fc.asyncProperty(date, date, async (...dates) => {
      const [from, to] = dates.sort();
      const within = ended.filter((order) => from <= dateOf(order) && dateOf(order) <= to);
      const days = [...new Set(within.map(dateOf))].sort().map((day) => ({
        date: day,
        ...figuresOf(within.filter((order) => dateOf(order) === day)),
      }));
      const statement = await venue.operator.call(endpoints.statement, over(from, to));
      expect(statement).toEqual({ ...figuresOf(within), days });
    }),
    { seed: 18, numRuns: 50 },
  );
});

test('the spreadsheet has a row for each day, and their sums', async () => {
  const { venue, soup, pie, over } = await openVenue();
  for (const now of [MIDNIGHT - 1, MIDNIGHT]) {
    server.now = now;
    await venue.deliver(await venue.order(await server.person(), [line(soup), pointsLine(pie)]));
  }

  const file = await venue.operator.send(endpoints.statementFile, over('2027-03-01', '2027-03-31'));
  const [headings, ...rows] = await readSheet(file.rawPayload);
  expect(headings).toHaveLength(14);
  expect(rows).toEqual([
    ['2027-03-05', 1, 0, 0, 333, 0, 150, 483, 483, 0, 0, 290, 400, 24],
    ['2027-03-06', 1, 0, 0, 333, 0, 150, 483, 483, 0, 0, 290, 400, 24],
    ['Итого', 2, 0, 0, 666, 0, 300, 966, 966, 0, 0, 580, 800, 48],
  ]);
});

test.each([
  ['2027-03-06', '2027-03-05', 'ends_before_start'],
  ['2027-02-01', '2027-02-30', 'invalid'],
])('%s to %s is no range', async (from, to, rule) => {
  const { venue, over } = await openVenue();
  const { details } = await venue.operator.refusal(endpoints.statement, over(from, to));
  expect(details).toEqual({ problems: [{ field: 'to', rule }] });
});
