import { endpoints } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { TestVenue } from '../../testing/test-venue';

const server = useTestServer();

const seller = {
  legalName: 'ИП Выдуманный А. А.',
  address: 'Краснодар, Красная, 1',
  ogrn: '300000000000000',
  inn: '000000000000',
};

test("the seller is optional, is shown on the venue's page, and can be taken off", async () => {
  const venue = await TestVenue.open(server);
  const shown = async () =>
    (await server.stranger.call(endpoints.venue, { params: { id: venue.id } })).seller;
  expect(await shown()).toBeNull();

  await venue.edit({ seller: { ...seller, inn: '0000 0000 0000' } });
  await venue.edit({ name: 'Чайная' });
  expect(await shown()).toEqual(seller);

  await venue.edit({ seller: null });
  expect(await shown()).toBeNull();
});

test.each([
  ['ogrn', '30000000000000'],
  ['inn', '00000000000'],
])('a digit missing from the %s is refused', async (field, digits) => {
  const { id } = await TestVenue.open(server);
  const body = { seller: { ...seller, [field]: digits } };
  const { details } = await server.admin.refusal(endpoints.editVenue, { params: { id }, body });
  expect(details).toEqual({ problems: [{ field: `seller.${field}`, rule: field }] });
});

test("the administrator's venues come in pages, and are found by name and city", async () => {
  const { cityId, id } = (await TestVenue.open(server, { name: 'Ёлки-палки' })).record;
  await server.rows(sql`insert into venues (city_id, name, phone, cuisines, min_order, delivery_fee, delivery_minutes, hours)
    select ${cityId}, 'Близнец', '+70000000001', '{pizza}', 0, 0, 30, '{}' from generate_series(1, 120)`);
  const list = (query: object) =>
    server.admin.call(endpoints.allVenues, { query: { cityId, ...query } });

  const first = await list({});
  const second = await list({ cursor: first.nextCursor });
  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([100, 21, null]);
  expect(new Set([...first.items, ...second.items].map((venue) => venue.id)).size).toBe(121);

  expect((await list({ q: 'елки палки город' })).items).toMatchObject([{ id }]);
  expect((await list({ q: 'суши' })).items).toEqual([]);
});

test('a venue has at most 100 operators', async () => {
  const params = { id: (await TestVenue.open(server)).id };
  const link = () => ({ params, body: { phone: server.newPhone() } });
  for (let linked = 1; linked < 100; linked += 1)
    await server.admin.call(endpoints.linkOperator, link());

  const { details } = await server.admin.refusal(endpoints.linkOperator, link());
  expect(details).toEqual({ problems: [{ field: 'operators', rule: 'too_many', limit: 100 }] });
  expect((await server.admin.call(endpoints.venueOperators, { params })).items).toHaveLength(100);
});
