import { endpoints, limits } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { TestVenue } from '../../testing/test-venue';

const server = useTestServer();

const groupIdsByDish = async (venue: TestVenue) =>
  (await venue.menu()).dishes.map(({ optionGroupIds }) => optionGroupIds);

const refusalOf = async (venue: TestVenue, { id }: { id: string }, body: object) =>
  (await venue.operator.refusal(endpoints.editOptionGroup, { params: { id }, body })).message;

test('one write puts a group on a category and a dish, and another moves it', async () => {
  const venue = await TestVenue.open(server);
  const first = await venue.group({ Лёд: 0 });
  await venue.dish(100, { optionGroupIds: [first.id] });
  await venue.dish(200);
  const { id: categoryId } = await venue.category('Супы');
  const [soup, broth] = [
    await venue.dish(300, { categoryId }),
    await venue.dish(400, { categoryId }),
  ];

  const { id, named, ...group } = await venue.group(
    { Сыр: 50 },
    { categoryIds: [venue.categoryId], dishIds: [soup.id] },
  );
  expect(await groupIdsByDish(venue)).toEqual([[first.id, id], [id], [id], []]);
  expect((await venue.menu()).optionGroups[1]).toEqual({ id, ...group });
  expect(named.Сыр).toEqual({ id: expect.any(String), name: 'Сыр', price: 50, available: true });

  await venue.editGroup({ id }, { name: 'Сыры' });
  expect(await groupIdsByDish(venue)).toEqual([[first.id, id], [id], [id], []]);
  await venue.editGroup({ id }, { dishIds: [soup.id, broth.id] });
  expect(await groupIdsByDish(venue)).toEqual([[first.id], [], [id], [id]]);
  await venue.operator.call(endpoints.removeOptionGroup, { params: { id } });
  expect(await groupIdsByDish(venue)).toEqual([[first.id], [], [], []]);
  expect((await venue.menu()).optionGroups).toHaveLength(1);
});

test('a new list of options keeps those that it names by id or by name, with their stock', async () => {
  const venue = await TestVenue.open(server);
  const group = await venue.group({ Сыр: 50, Бекон: 70, Лук: 10 });
  const { Сыр: cheese, Бекон: bacon } = group.named;
  await venue.editOption(bacon, { available: false });
  const options = [
    { name: 'Сыр', price: 55 },
    { name: 'бекон', price: 80 },
    { id: cheese.id, name: 'Чеддер', price: 60 },
  ];
  const edited = await venue.editGroup(group, { options });
  expect(edited.options).toEqual([
    { id: expect.not.stringMatching(cheese.id), name: 'Сыр', price: 55, available: true },
    { id: bacon.id, name: 'бекон', price: 80, available: false },
    { id: cheese.id, name: 'Чеддер', price: 60, available: true },
  ]);
  expect(await venue.editGroup(group, { options })).toEqual(edited);
  expect((await venue.menu()).optionGroups).toEqual([edited]);
});

test('bounds that no choice could meet are refused, also when one field is sent alone', async () => {
  const venue = await TestVenue.open(server);
  const group = await venue.group({ Удон: 0, Соба: 0 }, { min: 2, max: 5 });
  expect(await refusalOf(venue, group, { max: 1 })).toBe('max must be at least 2');
  expect(await refusalOf(venue, group, { min: 3 })).toBe('min must be at most 2');
  expect(await refusalOf(venue, group, { options: [{ name: 'Рис', price: 0 }] })).toBe(
    'min must be at most 1',
  );
});

test("another venue's groups, dishes and options cannot be used or changed", async () => {
  const [venue, other] = [await TestVenue.open(server), await TestVenue.open(server)];
  const [own, foreign] = [await venue.group({ Сыр: 50 }), await other.group({ Лук: 10 })];
  const dishIds = [(await other.dish(100)).id];
  expect(await refusalOf(venue, own, { dishIds })).toBe('dishIds must belong to this venue');
  expect(await refusalOf(venue, own, { categoryIds: [other.categoryId] })).toBe(
    'categoryIds must belong to this venue',
  );
  const edit = { params: await venue.dish(100), body: { optionGroupIds: [foreign.id] } };
  expect((await venue.operator.refusal(endpoints.editDish, edit)).message).toBe(
    'optionGroupIds must belong to this venue',
  );

  await venue.editGroup(own, { options: [{ ...foreign.named.Лук, price: 999 }] });
  expect((await other.menu()).optionGroups[0]!.options).toEqual(foreign.options);
});

test('a group takes 60 options, a dish 20 groups and a venue 1,000; one more changes nothing', async () => {
  const venue = await TestVenue.open(server);
  const options = Array.from({ length: 61 }, (_, index) => ({ name: `№${index}`, price: index }));
  const spare = await venue.group({}, { max: 1, options: options.slice(1) });
  expect(await refusalOf(venue, spare, { options })).toBe('options must have at most 60 items');

  const optionGroupIds: string[] = [];
  while (optionGroupIds.length < 20) optionGroupIds.push((await venue.group({ Сыр: 50 })).id);
  const full = await venue.dish(100, { optionGroupIds });
  await venue.dish(200);
  const tooMany = 'optionGroupIds must have at most 20 items';
  expect(await refusalOf(venue, spare, { categoryIds: [venue.categoryId] })).toBe(tooMany);
  const edit = { params: full, body: { optionGroupIds: [...optionGroupIds, spare.id] } };
  expect((await venue.operator.refusal(endpoints.editDish, edit)).message).toBe(tooMany);
  expect(await groupIdsByDish(venue)).toEqual([optionGroupIds, []]);

  await server.rows(sql`insert into option_groups (venue_id, name, min, max)
    select ${venue.id}, 'Группа', 0, 1 from generate_series(22, ${limits.groupsPerVenue}::int)`);
  const add = {
    params: venue.record,
    body: { name: 'Ещё', min: 0, max: 1, options: [options[0]] },
  };
  expect((await venue.operator.refusal(endpoints.addOptionGroup, add)).message).toBe(
    'optionGroups must have at most 1000 items',
  );
});
