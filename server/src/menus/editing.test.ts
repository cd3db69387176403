import { endpoints, limits } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { TestVenue } from '../../testing/test-venue';

const server = useTestServer();

async function venueWithCategories(names: string) {
  const venue = await TestVenue.open(server);
  const { operator, record: params } = venue;
  await operator.call(endpoints.removeCategory, { params: { id: venue.categoryId } });
  const ids: Record<string, string> = {};
  for (const name of names)
    ids[name] = (await operator.call(endpoints.addCategory, { params, body: { name } })).id;
  const reorder = (order: string) =>
    operator.call(endpoints.reorderCategories, {
      params,
      body: { categoryIds: [...order].map((name) => ids[name]) },
    });
  const shown = async () =>
    (await operator.call(endpoints.venue, { params })).categories.map(({ name }) => name).join('');
  return { reorder, shown };
}

test('a new category goes last, and one left out of a reordering keeps its place after the rest', async () => {
  const { reorder, shown } = await venueWithCategories('abcd');
  expect(await shown()).toBe('abcd');
  await reorder('db');
  expect(await shown()).toBe('dbac');
});

test('reorderings sent in quick succession all succeed, and one of them stands whole', async () => {
  const { reorder, shown } = await venueWithCategories('abcd');
  const orders = ['dcba', 'abcd', 'cdab', 'badc', 'dabc', 'bcda'];
  await Promise.all(
    orders.map(async (order) => {
      for (let taps = 0; taps < 5; taps += 1) await reorder(order);
    }),
  );
  expect(orders).toContain(await shown());
});

test('a menu holds 1,000 categories', async () => {
  const venue = await TestVenue.open(server);
  await server.rows(sql`insert into menu_categories (venue_id, name, sort)
    select ${venue.id}, 'Раздел ' || n, n from generate_series(3, ${limits.categoriesPerVenue}::int) as n`);
  await venue.category('Последний');
  const oneMore = { params: venue.record, body: { name: 'Лишний' } };
  expect((await venue.operator.refusal(endpoints.addCategory, oneMore)).message).toBe(
    'categories must have at most 1000 items',
  );
});

test('a second category of one name already exists, however it is spelled or was stored', async () => {
  const venue = await TestVenue.open(server);
  const { operator, record: params } = venue;
  await venue.category('Летний чай');
  await server.rows(sql`insert into menu_categories (venue_id, name, sort)
    values (${venue.id}, ${'Горячии\u0306\u00A0 кофе'}, 9)`);
  const exists = { status: 409, code: 'already_exists' };
  for (const name of ['летний\u00A0чай', 'Летнии\u0306 чаи\u0306', 'Горячий кофе']) {
    expect(await operator.refusal(endpoints.addCategory, { params, body: { name } })).toMatchObject(
      exists,
    );
    const rename = { params: { id: venue.categoryId }, body: { name } };
    expect(await operator.refusal(endpoints.editCategory, rename)).toMatchObject(exists);
  }
  await operator.call(endpoints.editCategory, {
    params: { id: venue.categoryId },
    body: { name: 'МЕНЮ' },
  });

  const add = () => operator.send(endpoints.addCategory, { params, body: { name: 'Супы' } });
  const replies = await Promise.all([add(), add(), add()]);
  expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([201, 409, 409]);
});

test('an edit changes only what it names, and null clears a field', async () => {
  const venue = await TestVenue.open(server);
  const dish = await venue.dish(450, { weightG: 300, pointsPrice: 600, available: false });
  expect(await venue.editDish(dish, {})).toEqual(dish);
  expect(await venue.editDish(dish, { pointsPrice: null })).toEqual({ ...dish, pointsPrice: null });
  const promotion = await venue.promotion({
    type: 'percent',
    value: 10,
    minOrder: 900,
    active: false,
  });
  expect(await venue.editPromotion(promotion, { value: 15 })).toEqual({ ...promotion, value: 15 });
});

test('an edited promotion is judged as a whole, and drops what its old type needed', async () => {
  const venue = await TestVenue.open(server);
  const promotion = await venue.promotion({ type: 'percent', value: 10 });
  const refused = async (body: object) =>
    (await venue.operator.refusal(endpoints.editPromotion, { params: promotion, body })).message;
  expect(await refused({ endsAt: promotion.startsAt })).toBe('endsAt must be later than the start');
  expect(await refused({ type: 'gift_dish' })).toBe('giftDishId is required');
  expect((await venue.editPromotion(promotion, { type: 'free_delivery' })).value).toBeNull();
});

test('a promotion can be ended after its gift has left the menu, and whatever its dates', async () => {
  const venue = await TestVenue.open(server);
  const gift = await venue.dish(290);
  const forGood = { startsAt: '1970-01-01T00:00:00.000Z', endsAt: '9999-12-31T23:59:59.000Z' };
  const promotion = await venue.promotion({ type: 'gift_dish', giftDishId: gift.id, ...forGood });
  await venue.operator.call(endpoints.removeDish, { params: gift });
  expect(await venue.editPromotion(promotion, { active: false })).toMatchObject({
    ...forGood,
    active: false,
  });
});
