import { randomUUID } from 'node:crypto';
import { endpoints, type EndpointResult, type VenueDraft } from '@yuzhny-stol/contract';
import { describe, expect, test } from 'vitest';
import { countStatements } from '../../testing/count-statements';
import { useTestServer } from '../../testing/test-server';
import { TestVenue } from '../../testing/test-venue';

type Results = EndpointResult<typeof endpoints.searchDishes>;

const server = useTestServer();

async function openCity(...venues: Partial<VenueDraft>[]): Promise<TestVenue[]> {
  const opened: TestVenue[] = [];
  for (const fields of venues) {
    opened.push(await TestVenue.open(server, { ...fields, cityId: opened[0]?.record.cityId }));
  }
  return opened;
}

function search({ record }: TestVenue, q: string, more = {}): Promise<Results> {
  const query = { cityId: record.cityId, q, ...more };
  return server.stranger.call(endpoints.searchDishes, { query });
}

const names = ({ items }: Results): string[] => items.map(({ name }) => name);
const prices = ({ items }: Results): number[] => items.map(({ price }) => price);

describe('equal dishes stand together across venues', () => {
  test('by size, the cheapest first, however each venue writes them', async () => {
    const [a, b, c] = (await openCity({ deliveryFee: 150, minOrder: 800 }, {}, {})) as [
      TestVenue,
      TestVenue,
      TestVenue,
    ];
    const { id: categoryId } = await a.category('Пиццы');
    await a.dish(590, { categoryId, name: 'Маргарита', portion: '30 см', weightG: 500 });
    await a.dish(430, { categoryId, name: 'Маргарита', portion: '25 см' });
    await a.dish(500, { categoryId, name: 'Пепперони', portion: '30 см' });
    await b.dish(620, { name: 'Пицца «Маргарита» 30' });
    await c.dish(610, { name: 'Pizza Margherita (30см)' });

    const found = await search(a, 'маргарита');
    expect(prices(found)).toEqual([590, 610, 620, 430]);
    expect(found.groups).toMatchObject([
      { name: 'Маргарита', size: { centimetres: 30 }, dishCount: 3 },
      { name: 'Маргарита', size: { centimetres: 25 }, dishCount: 1 },
    ]);
    expect(new Set(found.groups.map(({ dishKey }) => dishKey)).size).toBe(1);
    expect(found.items[0]).toMatchObject({
      groupId: found.groups[0]!.id,
      categoryName: 'Пиццы',
      size: { centimetres: 30, grams: 500 },
      unitPrice: { per: '100g', price: 118 },
      venue: { id: a.id, deliveryFee: 150, minOrder: 800, hours: a.record.hours },
    });
    expect(prices(await search(a, 'маргарита 25'))).toEqual([430, 590, 610, 620]);
    expect(prices(await search(a, 'маргарита', { venueId: [c.id, b.id].join() }))).toEqual([
      610, 620,
    ]);
  });

  test('but a slice stands apart from the pizza that it is cut from', async () => {
    const [venue] = (await openCity({})) as [TestVenue];
    await venue.dish(700, { name: 'Маргарита', portion: '40 см' });
    await venue.dish(120, { name: 'Маргарита 40 см', portion: '1 кусочек' });
    const { groups } = await search(venue, 'маргарита 40');
    expect(groups.map(({ size }) => size)).toEqual([{ centimetres: 40 }, { grade: -3 }]);
  });

  test('but not another filling, and not two sets of one name', async () => {
    const [a, b] = (await openCity({}, {})) as [TestVenue, TestVenue];
    await a.dish(300, { name: 'Цезарь с креветками' });
    await a.dish(400, { name: 'Цезарь с курицей' });
    await b.dish(350, { name: 'Салат Цезарь' });
    for (const venue of [a, b]) await venue.dish(900, { name: 'Сет №1' });

    const caesar = await search(a, '"Цезарь"');
    expect(prices(caesar)).toEqual([350, 400, 300]);
    expect(caesar.groups.map(({ dishCount }) => dishCount)).toEqual([2, 1]);
    expect((await search(a, 'сет')).groups).toHaveLength(2);
  });

  test('under a name that needs no heading', async () => {
    const venue = await TestVenue.open(server);
    const { id: categoryId } = await venue.category('Пельмени');
    await venue.dish(300, { categoryId, name: 'Индейка, 10 шт' });
    expect(await search(venue, 'пельмени с индейкой')).toMatchObject({
      groups: [{ name: 'Пельмени: Индейка' }],
      items: [{ unitPrice: { per: 'piece', price: 30 } }],
    });
  });

  test('and a long group gives its cheapest, and the rest when asked', async () => {
    const venue = await TestVenue.open(server);
    for (let price = 135; price > 100; price -= 1) {
      await venue.dish(price, { name: 'Борщ', portion: `${price} г` });
    }
    const found = await search(venue, 'борщ');
    expect(prices(found)).toEqual(Array.from({ length: 30 }, (_, at) => 101 + at));
    expect(found.groups).toMatchObject([{ dishCount: 35 }]);
    expect((await search(venue, 'борщ', { groupId: found.groups[0]!.id })).items).toHaveLength(35);
  });
});

test('finds only what can be had in that city', async () => {
  const [venue, closed] = (await openCity({}, { active: false })) as [TestVenue, TestVenue];
  await (await TestVenue.open(server)).dish(100, { name: 'Удон из другого города' });
  await closed.dish(100, { name: 'Удон закрытого заведения' });
  await venue.dish(100, { name: 'Удон с уткой', available: false });
  const dish = await venue.dish(100, { name: 'Удон с курицей' });
  const { named } = await venue.group({ Терияки: 0 }, { min: 1, max: 1, dishIds: [dish.id] });
  expect((await search(venue, 'удон')).items).toMatchObject([{ id: dish.id, needsChoice: true }]);

  await venue.editOption(named.Терияки, { available: false });
  expect(names(await search(venue, 'удон'))).toEqual([]);
  expect(names(await search(venue, 'удон', { cityId: randomUUID() }))).toEqual([]);
  expect(names(await search(venue, ' ?! '))).toEqual([]);
});

test('an edit shows at once, and only its venue is read again', async () => {
  const [edited, ...others] = (await openCity({}, {}, {}, {}, {})) as [TestVenue, ...TestVenue[]];
  const dish = await edited.dish(300, { name: 'Солянка' });
  for (const venue of others) await venue.dish(400, { name: 'Солянка' });
  const cost = (): Promise<number> => countStatements(() => search(edited, 'солянка'));
  const whole = await cost();
  expect(await cost()).toBe(0);

  await edited.editDish(dish, { name: 'Тыквиллада', price: 350 });
  // The list of venues, and one menu.
  expect(await cost()).toBe(2);
  expect(whole).toBeGreaterThan(5);
  expect(prices(await search(edited, 'солянка'))).toEqual([400, 400, 400, 400]);
  expect(prices(await search(edited, 'тыквил'))).toEqual([350]);

  await edited.edit({ deliveryFee: 90 });
  expect((await search(edited, 'тыквил')).items[0]?.venue.deliveryFee).toBe(90);
  await edited.edit({ active: false });
  expect(names(await search(edited, 'тыквил'))).toEqual([]);
});

test('searches that come together share one reading of the city', async () => {
  const [venue] = (await openCity({}, {}, {})) as [TestVenue];
  const together = (): Promise<unknown> => Promise.all([1, 2, 3].map(() => search(venue, 'суп')));
  expect(await countStatements(together)).toBe(4);
});
