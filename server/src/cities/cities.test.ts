import { endpoints } from '@yuzhny-stol/contract';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { cities } from '../database/tables/cities';

const server = useTestServer();
const region = 'rostov';
const add = (name: string) => server.admin.call(endpoints.addCity, { body: { name, region } });
const refusalOf = async (name: string) =>
  (await server.admin.refusal(endpoints.addCity, { body: { name, region } })).code;

test.each([
  ['Новый Егорлык', 'Новый\u00a0Егорлык'],
  ['Майский', 'Майский'.normalize('NFD')],
  ['Весёлый Хутор', ' веселый  хутор\u2060'],
])('%s typed again in another way already exists', async (name, retyped) => {
  await add(name);
  expect(await refusalOf(retyped)).toBe('already_exists');
});

test('a name that was stored untidied has no twin either, and stored twins can be retired', async () => {
  const stored = (name: string) =>
    server.context.db.insert(cities).values({ name, region }).returning();
  const [odd] = await stored('Красный\u00a0Десант'.normalize('NFD'));
  expect(await refusalOf('Красный Десант')).toBe('already_exists');

  await stored('Красный Десант');
  const retire = { params: odd!, body: { active: false } };
  expect((await server.admin.call(endpoints.editCity, retire)).active).toBe(false);
});

test("a city is renamed for everyone at once, though not to a neighbour's name", async () => {
  const params = await add('Самбеки');
  await server.stranger.call(endpoints.cities);
  for (const name of ['самбек', 'Самбек']) {
    await server.admin.call(endpoints.editCity, { params, body: { name } });
  }
  const { items } = await server.stranger.call(endpoints.cities);
  expect(items.at(-1)).toEqual({ ...params, name: 'Самбек' });

  const taken = await server.admin.refusal(endpoints.editCity, {
    params,
    body: { name: 'таганрог' },
  });
  expect(taken.code).toBe('already_exists');
});
