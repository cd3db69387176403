import { endpoints, fromMoscowClock, MINUTE, toIso, type VenueDraft } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { expectSoundBooks } from '../../testing/audit';
import { countStatements } from '../../testing/count-statements';
import { OPENING_SCENE, useTestServer, type Person } from '../../testing/test-server';
import { daily, line, pointsLine, TestVenue } from '../../testing/test-venue';

const server = useTestServer();
let customer: Person;
beforeEach(async () => {
  server.now = OPENING_SCENE;
  customer = await server.person();
});
afterEach(() => expectSoundBooks(server));

const today = (time: string) => fromMoscowClock(`2027-03-03T${time}`);

async function scene(terms?: Partial<VenueDraft>) {
  const venue = await TestVenue.open(server, { deliveryFee: 150, ...terms });
  const dish = await venue.dish(450, { name: 'Хинкали', pointsPrice: 600 });
  const promotion = await venue.promotion({ type: 'percent', value: 10 });
  return { venue, dish, promotion, cart: [line(dish), pointsLine(dish)] };
}
type Scene = Awaited<ReturnType<typeof scene>>;

async function expectNothingWritten() {
  expect((await customer.call(endpoints.orders)).items).toEqual([]);
  expect(await server.balanceOf(customer)).toBe(1000);
}

const priceChanges: [string, (scene: Scene) => unknown, object][] = [
  [
    'a price rises from 450 to 490',
    ({ venue, dish }) => venue.editDish(dish, { price: 490 }),
    { total: 591, lines: [{ priceSnapshot: 490 }, { priceSnapshot: 490 }] },
  ],
  ['a price falls', ({ venue, dish }) => venue.editDish(dish, { price: 400 }), { total: 510 }],
  [
    'a points price changes',
    ({ venue, dish }) => venue.editDish(dish, { pointsPrice: 700 }),
    { pointsSpent: 700 },
  ],
  [
    'a dish is renamed',
    ({ venue, dish }) => venue.editDish(dish, { name: 'Манты' }),
    { lines: [{ nameSnapshot: 'Манты' }, {}] },
  ],
  ['the fee changes', ({ venue }) => venue.edit({ deliveryFee: 200 }), { total: 605 }],
  [
    'the promotion is edited',
    ({ venue, promotion }) => venue.editPromotion(promotion, { value: 20 }),
    { total: 510 },
  ],
  [
    'the promotion is ended',
    ({ venue, promotion }) => venue.editPromotion(promotion, { active: false }),
    { total: 600, promotionId: null },
  ],
  [
    'the promotion runs out',
    ({ promotion }) => (server.now = Date.parse(promotion.endsAt)),
    { total: 600 },
  ],
];

const obstacles: [string, (scene: Scene) => unknown, object][] = [
  [
    'the dish sells out',
    ({ venue, dish }) => venue.editDish(dish, { available: false }),
    { code: 'dish_unavailable', details: { name: 'Хинкали', reason: 'sold_out' } },
  ],
  [
    'the dish stops being sold for points',
    ({ venue, dish }) => venue.editDish(dish, { pointsPrice: null }),
    { code: 'dish_unavailable', details: { reason: 'not_for_points' } },
  ],
  [
    'the dish is removed',
    ({ venue, dish }) => venue.operator.call(endpoints.removeDish, { params: dish }),
    { code: 'dish_unavailable', details: { reason: 'removed' } },
  ],
  [
    'its category is removed',
    ({ venue }) =>
      venue.operator.call(endpoints.removeCategory, { params: { id: venue.categoryId } }),
    { code: 'dish_unavailable', details: { reason: 'removed' } },
  ],
  [
    'the venue is deactivated',
    ({ venue }) => venue.edit({ active: false }),
    { code: 'venue_unavailable' },
  ],
  [
    'its city is retired',
    ({ venue }) =>
      server.admin.call(endpoints.editCity, {
        params: { id: venue.record.cityId },
        body: { active: false },
      }),
    { code: 'venue_unavailable' },
  ],
];

describe('between the quote and the submit', () => {
  test.each(priceChanges)(
    '%s: refused with the new quote, which can be ordered',
    async (_what, change, quote) => {
      const given = await scene();
      const submit = await given.venue.submission(customer, given.cart);
      await change(given);
      const refusal = await customer.refusal(endpoints.placeOrder, submit);
      expect(refusal).toMatchObject({ status: 409, code: 'quote_changed', details: quote });
      await expectNothingWritten();

      const body = { ...submit.body, quoteHash: refusal.details!.quoteHash };
      expect(await customer.call(endpoints.placeOrder, { ...submit, body })).toMatchObject(quote);
    },
  );

  test.each(obstacles)('%s: blocked, with the points untouched', async (_what, change, refusal) => {
    const given = await scene();
    const submit = await given.venue.submission(customer, given.cart);
    await change(given);
    expect(await customer.refusal(endpoints.placeOrder, submit)).toMatchObject({
      status: 422,
      ...refusal,
    });
    await expectNothingWritten();
  });
});

test.each([...priceChanges, ...obstacles])(
  'an order stays as it was, and finishes, after %s',
  async (_what, change) => {
    const given = await scene();
    const placed = await given.venue.order(customer, given.cart);
    await given.venue.move(placed, 'accepted');
    const before = await customer.call(endpoints.order, { params: placed });
    await change(given);
    expect((await customer.call(endpoints.orders)).items).toEqual([before]);
    for (const status of ['cooking', 'on_way', 'delivered'] as const)
      await given.venue.move(placed, status);
    expect(await server.balanceOf(customer)).toBe(1000 - 600 + 27);
  },
);

test('a quote can be used again, by anyone and later, while its receipt is the same', async () => {
  const { venue, dish } = await scene();
  const { body } = await venue.submission(await server.person(), [line(dish)]);
  await venue.editDish(dish, { description: 'С зеленью' });
  await venue.promotion({ type: 'percent', value: 5 });
  server.now += 90 * MINUTE;
  for (const key of ['first', 'second']) {
    await customer.call(endpoints.placeOrder, { body, headers: { 'idempotency-key': key } });
  }
  expect((await customer.call(endpoints.orders)).items).toMatchObject([
    { total: 555 },
    { total: 555 },
  ]);
});

test('totals, prices and statuses sent by a client are never used', async () => {
  const { venue, dish } = await scene();
  const { headers, body } = await venue.submission(customer, [line(dish)]);
  const lines = [{ ...line(dish), price: 1, priceSnapshot: 1, amount: 1, isGift: true }];
  const claims = { lines, total: 1, discount: 449, pointsEarned: 9999, status: 'delivered' };
  const order = await customer.call(endpoints.placeOrder, {
    headers,
    body: { ...body, ...claims, userId: server.admin.user.id },
  });
  expect(order).toMatchObject({
    userId: customer.user.id,
    status: 'submitted',
    total: 555,
    pointsEarned: 27,
    lines: [{ priceSnapshot: 450, amount: 450, isGift: false }],
  });
});

test('a price that another process has changed, unheard of here as yet, stops the order', async () => {
  const { venue, dish, cart } = await scene();
  const submit = await venue.submission(customer, cart);
  const { changes } = server.context;
  const unheard = vi.spyOn(changes, 'announce').mockReturnValue();
  await server.rows(sql`update dishes set price = 490 where id = ${dish.id}`);
  await changes.caughtUp();
  const topics = unheard.mock.calls.flat();
  unheard.mockRestore();
  vi.spyOn(changes, 'caughtUp').mockImplementationOnce(async () =>
    topics.forEach((topic) => changes.announce(topic)),
  );
  expect((await customer.refusal(endpoints.placeOrder, submit)).code).toBe('quote_changed');
  await expectNothingWritten();
});

test('a replay uses up no order number', async () => {
  const { venue, dish } = await scene();
  const submit = await venue.submission(customer, [line(dish)]);
  const { number } = await customer.call(endpoints.placeOrder, submit);
  await customer.call(endpoints.placeOrder, submit);
  expect(await venue.order(customer, [line(dish)])).toMatchObject({ number: number + 1 });
});

test('the largest cart does not overflow, and takes one statement, as one line does', async () => {
  const venue = await TestVenue.open(server, { deliveryFee: 100_000 });
  await venue.promotion({ type: 'percent', value: 1 });
  const { id, options } = await venue.group({ Икра: 1000 });
  const lines = [];
  while (lines.length < 100)
    lines.push(line(await venue.dish(99_000, { optionGroupIds: [id] }), 99, options));
  const counts = [];
  for (const cart of [lines.slice(0, 1), lines]) {
    const submit = await venue.submission(customer, cart);
    counts.push(await countStatements(() => customer.call(endpoints.placeOrder, submit)));
  }
  expect(counts).toEqual([1, 1]);

  const [largest] = (await customer.call(endpoints.orders)).items;
  expect(await venue.deliver(largest!)).toMatchObject({
    subtotal: 990_000_000,
    total: 980_200_000,
  });
  expect(await server.balanceOf(customer)).toBe(1000 + 49_010_000);
});

describe('opening hours', () => {
  test('at 13:00 a 16:00–23:00 venue refuses ASAP, takes 17:00, and has until 16:10', async () => {
    const { venue, cart } = await scene({ hours: daily('16:00', '23:00') });
    server.now = today('13:00');
    const asap = await venue.submission(customer, cart);
    expect((await customer.refusal(endpoints.placeOrder, asap)).code).toBe('venue_closed');
    const [first] = (await server.stranger.call(endpoints.slots, { params: venue.record })).items;
    expect(first).toBe(toIso(today('17:00')));
    expect(
      await venue.order(customer, cart, { scheduledAt: '2027-03-03T17:00:00+03:00' }),
    ).toMatchObject({
      scheduledAt: first,
      respondBy: toIso(today('16:10')),
    });
  });

  test.each([
    ['too soon', '2027-03-03T20:00'],
    ['off the half hour', '2027-03-03T21:15'],
    ['at closing time', '2027-03-03T23:00'],
    ['past', '2027-03-03T18:00'],
    ['more than 48 hours ahead', '2027-03-05T20:00'],
  ])('at 19:50 a slot that is %s is refused, not moved', async (_why, slot) => {
    const { venue, cart } = await scene({ hours: daily('16:00', '23:00') });
    server.now = today('19:50');
    const submit = await venue.submission(customer, cart, {
      scheduledAt: toIso(fromMoscowClock(slot)),
    });
    expect((await customer.refusal(endpoints.placeOrder, submit)).code).toBe('slot_unavailable');
  });

  test('ASAP works until a midnight closing; at 00:01 it is refused and slots are offered', async () => {
    const { venue, dish } = await scene({ hours: daily('10:00', '00:00') });
    server.now = today('23:59');
    await venue.order(customer, [line(dish)]);
    const submit = await venue.submission(customer, [line(dish)]);
    server.now += 2 * MINUTE;
    expect((await customer.refusal(endpoints.placeOrder, submit)).code).toBe('venue_closed');
    const slots = await server.stranger.call(endpoints.slots, { params: venue.record });
    expect(slots.items[0]).toBe(toIso(fromMoscowClock('2027-03-04T11:00')));
  });
});
