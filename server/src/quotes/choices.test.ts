import { endpoints, lineKey, limits, type Quote } from '@yuzhny-stol/contract';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { expectSoundBooks } from '../../testing/audit';
import { useTestServer, type Person } from '../../testing/test-server';
import { line, pointsLine, TestVenue, type TestLine } from '../../testing/test-venue';

const server = useTestServer();
let customer: Person;
beforeEach(async () => void (customer = await server.person()));
afterEach(() => expectSoundBooks(server));

async function pizzeria(minOrder = 0) {
  const venue = await TestVenue.open(server, { minOrder });
  const extras = await venue.group({ Бортик: 120, Халапеньо: 45, 'Без лука': 0 });
  const fields = { name: 'Маргарита', portion: '30 см', pointsPrice: 600 };
  const pizza = await venue.dish(590, { ...fields, optionGroupIds: [extras.id] });
  const { Бортик: crust, Халапеньо: pepper, 'Без лука': noOnion } = extras.named;
  return { venue, extras, pizza, crust, pepper, noOnion };
}

async function noodleBar() {
  const venue = await TestVenue.open(server);
  const bases = await venue.group({ Удон: 0, Фунчоза: 30 }, { name: 'Основа', min: 1, max: 1 });
  const fields = { portion: '350 г', pointsPrice: 400, optionGroupIds: [bases.id] };
  const noodles = await venue.dish(290, fields);
  return { venue, bases, noodles, udon: bases.named.Удон, glass: bases.named.Фунчоза };
}

/** The cart still gets its quote, and its submit is refused with the first blocker. */
async function expectBlocked(venue: TestVenue, cart: TestLine[], ...blockers: object[]) {
  const quote = await venue.quote(customer, cart);
  expect(quote.blockers).toMatchObject(blockers);
  expect(
    await customer.refusal(endpoints.placeOrder, await venue.submission(customer, cart)),
  ).toMatchObject({ status: 422, code: quote.blockers[0]!.code, details: blockers[0] });
  expect((await customer.call(endpoints.orders)).items).toEqual([]);
  return quote;
}

test('two pizzas of 590 with +120 and +45, at 10%, are 755 each, 1510, less 151', async () => {
  const { venue, pizza, crust, pepper } = await pizzeria();
  await venue.promotion({ type: 'percent', value: 10 });
  const order = await venue.order(customer, [line(pizza, 2, [pepper, crust])]);
  expect(order).toMatchObject({ subtotal: 1510, discount: 151, total: 1359 });
  expect(order.lines).toMatchObject([
    { portion: '30 см', priceSnapshot: 755, amount: 1510, optionIds: [crust.id, pepper.id] },
  ]);
  expect(order.lines[0]!.options).toEqual([
    { name: 'Бортик', price: 120 },
    { name: 'Халапеньо', price: 45 },
  ]);
  expect((await venue.move(order, 'accepted')).lines).toEqual(order.lines);
});

test('the same pizza plain is a second line, and the same options in any order are one', async () => {
  const { venue, pizza, crust, pepper } = await pizzeria();
  const cart = [
    line(pizza, 1, [crust, pepper]),
    line(pizza),
    line(pizza, 2, [pepper, crust, pepper]),
    line(pizza, 1, []),
  ];
  expect((await venue.quote(customer, cart)).lines).toMatchObject([
    { priceSnapshot: 755, qty: 3 },
    { priceSnapshot: 590, qty: 2, options: [] },
  ]);
});

test('the limit of quantity holds for a line, however it is split, and not for a dish', async () => {
  const { venue, pizza, crust, pepper } = await pizzeria();
  expect(
    (await venue.quote(customer, [line(pizza, 99), line(pizza, 99, [crust])])).blockers,
  ).toEqual([]);
  const lines = [line(pizza, 99, [crust, pepper]), line(pizza, 1, [pepper, crust])];
  expect(
    await customer.refusal(endpoints.quote, { body: { venueId: venue.id, lines } }),
  ).toMatchObject({
    status: 400,
    message: 'lines.1.qty must be at most 99',
  });
});

test('noodles that need one base are refused with none, and with two', async () => {
  const { venue, bases, noodles, udon, glass } = await noodleBar();
  const needed = { code: 'choice_needed', dishId: noodles.id, groupId: bases.id, name: 'Основа' };
  await expectBlocked(venue, [line(noodles)], needed);
  const both = { ...line(noodles, 1, [udon, glass]), paidWithPoints: false };
  await expectBlocked(venue, [line(noodles, 1, [udon]), both], {
    ...needed,
    lineKey: lineKey(both),
  });
  expect((await venue.order(customer, [line(noodles, 1, [glass])])).total).toBe(320);
});

test('options count toward the minimum', async () => {
  const { venue, pizza, crust } = await pizzeria(700);
  await expectBlocked(venue, [line(pizza)], { code: 'below_min_order', missing: 110 });
  expect((await venue.order(customer, [line(pizza, 1, [crust])])).total).toBe(710);
});

test('a crust that goes from 120 to 140 before the submit refuses it with the new quote', async () => {
  const { venue, pizza, crust } = await pizzeria();
  const submit = await venue.submission(customer, [line(pizza, 1, [crust])]);
  await venue.editOption(crust, { price: 140 });
  expect(await customer.refusal(endpoints.placeOrder, submit)).toMatchObject({
    status: 409,
    code: 'quote_changed',
    details: { total: 730, lines: [{ options: [{ name: 'Бортик', price: 140 }] }] },
  });
  expect((await customer.call(endpoints.orders)).items).toEqual([]);
});

test('the hash follows all that a line shows, and not the order of the menu', async () => {
  const { venue, extras, pizza, crust, pepper } = await pizzeria();
  const hash = async () =>
    (await venue.quote(customer, [line(pizza, 1, [crust, pepper])])).quoteHash;
  const hashes = [await hash()];
  await venue.editGroup(extras, { options: extras.options.toReversed() });
  expect(await hash()).toBe(hashes[0]);

  await venue.editOption(crust, { price: 100 });
  await venue.editOption(pepper, { price: 65 });
  hashes.push(await hash());
  await venue.editOption(pepper, { name: 'Чили' });
  hashes.push(await hash());
  await venue.editDish(pizza, { portion: '28 см' });
  hashes.push(await hash());
  expect(new Set(hashes).size).toBe(4);
});

test('an order keeps its options when they are renamed, repriced and deleted', async () => {
  const { venue, extras, pizza, crust, pepper } = await pizzeria();
  const order = await venue.order(customer, [line(pizza, 1, [crust]), line(pizza, 1, [pepper])]);
  await venue.editGroup(extras, {
    max: 1,
    options: [{ id: crust.id, name: 'Сырный край', price: 150 }],
  });
  await venue.editDish(pizza, { portion: '28 см' });
  expect(await customer.call(endpoints.order, { params: order })).toEqual(order);

  expect(await venue.quote(customer, order.lines)).toMatchObject({
    lines: [{ portion: '28 см', options: [{ name: 'Сырный край', price: 150 }] }],
    blockers: [{ code: 'option_unavailable', optionId: pepper.id, name: null, reason: 'removed' }],
  });
});

test("a group taken off a dish blocks the cart, naming the option; another venue's is not named", async () => {
  const { venue, pizza, crust } = await pizzeria();
  const cart = [line(pizza, 1, [crust])];
  await venue.quote(customer, cart);
  await venue.editDish(pizza, { optionGroupIds: [] });
  const removed = { code: 'option_unavailable', dishId: pizza.id, reason: 'removed' };
  await expectBlocked(venue, cart, { ...removed, optionId: crust.id, name: 'Бортик' });

  const { udon } = await noodleBar();
  await expectBlocked(venue, [line(pizza, 1, [udon])], {
    ...removed,
    optionId: udon.id,
    name: null,
  });
});

test('a sold-out option blocks its line, and the last of a required group sells the dish out', async () => {
  const { venue, noodles, udon, glass } = await noodleBar();
  await venue.quote(customer, [line(noodles, 1, [glass])]);
  await venue.editOption(glass, { available: false });
  const soldOut = { code: 'option_unavailable', optionId: glass.id, reason: 'sold_out' };
  expect((await expectBlocked(venue, [line(noodles, 1, [glass])], soldOut)).total).toBe(320);

  await venue.editOption(udon, { available: false });
  await expectBlocked(venue, [line(noodles)], { code: 'dish_unavailable', reason: 'sold_out' });
});

test('points buy a dish with its free options only', async () => {
  const { venue, pizza, crust, noOnion } = await pizzeria();
  await expectBlocked(venue, [pointsLine(pizza, 1, [crust, noOnion])], {
    code: 'paid_option_with_points',
    dishId: pizza.id,
  });
  expect(await venue.order(customer, [pointsLine(pizza, 1, [noOnion])])).toMatchObject({
    total: 0,
    pointsSpent: 600,
    lines: [{ options: [{ name: 'Без лука', price: 0 }] }],
  });
});

test('the points shelf has portions, and only what points can buy', async () => {
  const { venue, noodles, udon } = await noodleBar();
  const query = { cityId: venue.record.cityId };
  const shelf = async () => (await customer.call(endpoints.pointsShelf, { query })).items;
  expect(await shelf()).toMatchObject([{ id: noodles.id, portion: '350 г' }]);
  await venue.editOption(udon, { price: 10 });
  expect(await shelf()).toEqual([]);
  await venue.editOption(udon, { price: 0, available: false });
  expect(await shelf()).toEqual([]);
});

test('a gift has its portion and no options, and sells out with its required group', async () => {
  const { venue, bases, noodles } = await noodleBar();
  await venue.promotion({ type: 'gift_dish', giftDishId: noodles.id });
  const cart = [line(await venue.dish(500))];
  const giftOf = ({ lines }: Pick<Quote, 'lines'>) => lines.find(({ isGift }) => isGift);
  expect(giftOf(await venue.order(customer, cart))).toMatchObject({
    portion: '350 г',
    options: [],
  });
  for (const option of bases.options) await venue.editOption(option, { available: false });
  expect(giftOf(await venue.quote(customer, cart))).toBeUndefined();
});

test('a retry is the same order whatever the order of its options, and another with other ones', async () => {
  const { venue, pizza, crust, pepper } = await pizzeria();
  const { headers, body } = await venue.submission(customer, [
    line(pizza),
    line(pizza, 1, [crust, pepper]),
  ]);
  const order = await customer.call(endpoints.placeOrder, { headers, body });
  const retry = (...lines: TestLine[]) => ({ headers, body: { ...body, lines } });
  expect(
    await customer.call(
      endpoints.placeOrder,
      retry(line(pizza, 1, []), line(pizza, 1, [pepper, crust])),
    ),
  ).toEqual(order);
  expect(
    await customer.refusal(endpoints.placeOrder, retry(line(pizza), line(pizza, 1, [crust]))),
  ).toMatchObject({ code: 'idempotency_conflict' });
});

test('options cannot take a cart past the largest amount', async () => {
  const venue = await TestVenue.open(server);
  const prices = Object.fromEntries(
    Array.from({ length: 60 }, (_, index) => [`№${index}`, limits.price]),
  );
  const groups = [await venue.group(prices), await venue.group(prices)];
  const dish = await venue.dish(1, { optionGroupIds: groups.map(({ id }) => id) });
  const lines = [
    line(
      dish,
      99,
      groups.flatMap(({ options }) => options),
    ),
  ];
  expect(
    await customer.refusal(endpoints.quote, { body: { venueId: venue.id, lines } }),
  ).toMatchObject({
    status: 400,
    message: `subtotal must be at most ${limits.amount}`,
  });
});
