import { randomUUID } from 'node:crypto';
import { endpoints, limits, type DishCardDraft } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { TestVenue } from '../../testing/test-venue';

const server = useTestServer();

const size = (portion: string, price: number, id: string = randomUUID()) => ({
  id,
  portion,
  price,
});

const card = (venue: TestVenue, fields: Partial<DishCardDraft>) => ({
  params: venue.record,
  body: { categoryId: venue.categoryId, name: 'Маргарита', ...fields },
});

test('sizes are saved together and once, however often the call is repeated', async () => {
  const venue = await TestVenue.open(server);
  const save = card(venue, {
    description: 'С базиликом',
    sizes: [size('25 см', 490), size('30 см', 590)],
  });
  await Promise.all([1, 2, 3].map(() => venue.operator.call(endpoints.saveDishCard, save)));
  const { dishes } = await venue.menu();
  expect(dishes).toMatchObject([
    { name: 'Маргарита', description: 'С базиликом', portion: '25 см', price: 490 },
    { name: 'Маргарита', description: 'С базиликом', portion: '30 см', price: 590 },
  ]);

  const query = { dishIds: dishes.map(({ id }) => id).join() };
  await venue.operator.call(endpoints.removeDishCard, { params: venue.record, query });
  expect((await venue.menu()).dishes).toEqual([]);
});

test('a card is stored as sent, though a colleague has edited one size and deleted another', async () => {
  const venue = await TestVenue.open(server);
  const [small, medium, large] = [
    await venue.dish(490),
    await venue.dish(590),
    await venue.dish(690),
  ];
  await venue.editDish(small, {
    price: 999,
    pointsPrice: 500,
    description: 'Чужое',
    available: false,
  });
  await venue.operator.call(endpoints.removeDish, { params: medium });

  const sizes = [size('25 см', 490, small.id), size('30 см', 590, medium.id)];
  await venue.operator.call(endpoints.saveDishCard, card(venue, { sizes, removedIds: [large.id] }));
  expect((await venue.menu()).dishes).toEqual([
    { ...small, name: 'Маргарита', portion: '25 см' },
    { ...medium, name: 'Маргарита', portion: '30 см' },
  ]);
});

test('a card cannot repeat a size, of its own or of a namesake in its category', async () => {
  const venue = await TestVenue.open(server);
  const refusalOf = (fields: Partial<DishCardDraft>) =>
    venue.operator.refusal(endpoints.saveDishCard, card(venue, fields));
  expect(await refusalOf({ sizes: [size('30 см', 590), size('30СМ', 690)] })).toMatchObject({
    code: 'already_exists',
    details: { size: 1 },
  });

  const stored = await venue.dish(590, { name: 'маргарита', portion: '30 см' });
  expect(await refusalOf({ sizes: [size('30 см', 690)] })).toMatchObject({ details: { size: 0 } });
  expect((await venue.menu()).dishes).toEqual([stored]);

  const sizes = [size('30 см', 690), { ...size('30 см', 790), weightG: 900 }];
  await venue.operator.call(
    endpoints.saveDishCard,
    card(venue, { sizes, removedIds: [stored.id] }),
  );
  expect((await venue.menu()).dishes.map(({ price }) => price)).toEqual([690, 790]);
});

test('twins added one by one, as the first release allowed, stay and block no other card', async () => {
  const venue = await TestVenue.open(server);
  await venue.dish(300, { name: 'Борщ' });
  await venue.dish(450, { name: 'Борщ' });
  await venue.operator.call(endpoints.saveDishCard, card(venue, { sizes: [size('30 см', 590)] }));
  expect((await venue.menu()).dishes.map(({ price }) => price)).toEqual([300, 450, 590]);
});

test("a card that names another venue's dish changes neither menu", async () => {
  const [venue, other] = [await TestVenue.open(server), await TestVenue.open(server)];
  const foreign = await other.dish(100);
  const save = card(venue, { sizes: [size('25 см', 490), size('30 см', 590, foreign.id)] });
  expect((await venue.operator.refusal(endpoints.saveDishCard, save)).message).toBe(
    'sizes.1.id must belong to this venue',
  );
  expect((await venue.menu()).dishes).toEqual([]);

  await venue.operator.call(endpoints.removeDishCard, {
    params: venue.record,
    query: { dishIds: foreign.id },
  });
  expect((await other.menu()).dishes).toEqual([foreign]);
});

test('a description takes 2,500 characters and a portion 40, and an empty portion is none', async () => {
  const venue = await TestVenue.open(server);
  const dish = await venue.dish(100, { description: 'я'.repeat(2500), portion: 'я'.repeat(40) });
  const body = { description: 'я'.repeat(2501), portion: 'я'.repeat(41) };
  expect((await venue.operator.refusal(endpoints.editDish, { params: dish, body })).message).toBe(
    'description must have at most 2500 characters; portion must have at most 40 characters',
  );
  expect((await venue.editDish(dish, { price: 110 })).portion).toBe(dish.portion);
  expect((await venue.editDish(dish, { portion: ' ' })).portion).toBeNull();
});

test('a menu holds 3,000 dishes, also when the last ones are added at once', async () => {
  const venue = await TestVenue.open(server);
  await server.rows(sql`insert into dishes (venue_id, category_id, name, price)
    select ${venue.id}, ${venue.categoryId}, 'Блюдо ' || n, 100 from generate_series(2, ${limits.dishesPerVenue}::int) as n`);
  const two = card(venue, { sizes: [size('25 см', 490), size('30 см', 590)] });
  expect((await venue.operator.refusal(endpoints.saveDishCard, two)).message).toBe(
    'dishes must have at most 3000 items',
  );

  const add = {
    params: venue.record,
    body: { categoryId: venue.categoryId, name: 'Чай', price: 50 },
  };
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => venue.operator.send(endpoints.addDish, add)),
  );
  expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([201, 400, 400, 400]);
});
