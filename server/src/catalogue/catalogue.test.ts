import {
  DAY,
  endpoints,
  HOUR,
  moscowDate,
  SECOND,
  toIso,
  type Endpoint,
} from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { OPENING_SCENE, useTestServer } from '../../testing/test-server';
import { daily, line, TestVenue } from '../../testing/test-venue';
import { readCatalogue } from './catalogue';

const server = useTestServer();
const { stranger } = server;
beforeEach(() => void (server.now = OPENING_SCENE));

test('a new database holds the cities of the three regions, and takes none outside them', async () => {
  const { items } = await stranger.call(endpoints.cities);
  expect(items).toHaveLength(68);
  expect(new Set(items.map(({ region }) => region))).toEqual(
    new Set(['rostov', 'krasnodar', 'stavropol']),
  );
  const add = (body: object) => server.admin.refusal(endpoints.addCity, { body });
  expect((await add({ name: 'Москва', region: 'moscow' })).status).toBe(400);
  expect((await add({ name: 'будённовск', region: 'stavropol' })).code).toBe('already_exists');
});

test('the filters and sorts of the catalogue are read from the query', async () => {
  const first = await TestVenue.open(server, {
    name: 'А',
    cuisines: ['sushi'],
    deliveryFee: 150,
    minOrder: 900,
  });
  const { cityId } = first.record;
  await first.promotion({ type: 'free_delivery', minOrder: 500 });
  const paid = { cityId, deliveryFee: 99, minOrder: 500 };
  await TestVenue.open(server, { cityId, name: 'Б', cuisines: ['asian', 'sushi'] });
  await TestVenue.open(server, { ...paid, name: 'В', cuisines: ['pizza'], deliveryMinutes: 20 });
  await TestVenue.open(server, { ...paid, name: 'Г', hours: daily('18:00', '23:00') });
  await TestVenue.open(server, { ...paid, name: 'Д', active: false });
  const list = async (query: object) =>
    (await stranger.call(endpoints.venues, { query: { cityId, ...query } })).items;
  const shown = async (query: object) => (await list(query)).map(({ name }) => name).join('');

  expect(await shown({ freeDelivery: false, openNow: false, hasPromotion: false })).toBe('АБВГ');
  expect(await shown({ cuisine: 'sushi' })).toBe('АБ');
  expect(await shown({ cuisine: 'asian,pizza' })).toBe('БВ');
  expect(await shown({ freeDelivery: true })).toBe('АБ');
  expect(await shown({ openNow: true })).toBe('АБВ');
  expect(await shown({ maxMinOrder: 0 })).toBe('Б');
  expect(await shown({ minRating: 1 })).toBe('');
  expect(await shown({ sort: 'deliveryMinutes' })).toBe('ВАБГ');
  expect(await shown({ sort: 'minOrder' })).toBe('БВГА');
  expect(await list({ hasPromotion: true })).toMatchObject([
    { name: 'А', promotions: [{ threshold: 900 }] },
  ]);
});

test('the feed filters by type; compare keeps the order asked', async () => {
  const venue = await TestVenue.open(server, { deliveryFee: 150 });
  const { cityId } = venue.record;
  const other = await TestVenue.open(server, { cityId, minOrder: 1500 });
  await other.promotion({ type: 'percent', value: 20 });
  await venue.promotion({ type: 'free_delivery' });
  const feed = async (query: object) =>
    (await stranger.call(endpoints.promotions, { query: { cityId, ...query } })).items;
  expect(await feed({ amount: 1200 })).toMatchObject([
    { type: 'free_delivery', missing: 0, saving: 150, totalWhenReached: 1200 },
    { type: 'percent', missing: 300, saving: 0, savingWhenReached: 300, totalWhenReached: 1200 },
  ]);
  expect(await feed({ type: 'percent' })).toMatchObject([{ venue: { id: other.id } }]);
  const query = { venueIds: [other.id, venue.id], amount: 1200 };
  expect((await stranger.call(endpoints.compare, { query })).items).toMatchObject([
    {
      venue: { id: other.id },
      estimate: { blockers: [{ code: 'below_min_order', missing: 300 }] },
    },
    { venue: { id: venue.id }, estimate: { total: 1200, blockers: [] } },
  ]);
});

test('dishes for points come in pages, fewest points first, with none lost between equals', async () => {
  const venue = await TestVenue.open(server);
  const { cityId } = venue.record;
  await venue.dish(1);
  await venue.dish(1, { pointsPrice: 1, available: false });
  const dishes = [];
  while (dishes.length < 35)
    dishes.push(await venue.dish(1, { pointsPrice: dishes.length % 2 ? 90 : 500 }));
  const first = await stranger.call(endpoints.pointsShelf, { query: { cityId } });
  const rest = await stranger.call(endpoints.pointsShelf, {
    query: { cityId, cursor: first.nextCursor },
  });
  expect([...first.items, ...rest.items]).toMatchObject(
    dishes.sort((a, b) => a.pointsPrice! - b.pointsPrice!),
  );
  expect(rest.nextCursor).toBeNull();
});

async function scene() {
  const venue = await TestVenue.open(server, { deliveryFee: 150, hours: daily('10:00', '22:00') });
  const dish = await venue.dish(450, { pointsPrice: 600 });
  const promotion = await venue.promotion({ type: 'gift_dish', giftDishId: dish.id });
  const customer = await server.person();
  const query = { cityId: venue.record.cityId, venueIds: venue.id, amount: 450 };
  const read = (endpoint: Endpoint, headers?: Record<string, string>) =>
    customer.send(endpoint, {
      params: venue.record,
      query,
      headers,
      body: endpoint.body && { venueId: venue.id, lines: [line(dish)] },
    });
  return { venue, dish, promotion, customer, read };
}
type Scene = Awaited<ReturnType<typeof scene>>;
type Read = keyof typeof endpoints;

const offerReads: Read[] = ['venues', 'venue', 'promotions', 'compare', 'quote'];
const venueReads: Read[] = [...offerReads, 'pointsShelf'];
const editCity = (id: string, body: object) =>
  server.admin.call(endpoints.editCity, { params: { id }, body });

describe('cached answers show it at once when', () => {
  test.each<[string, (scene: Scene) => unknown, Read[]]>([
    ['the fee changes', ({ venue }) => venue.edit({ deliveryFee: 99 }), venueReads],
    ['the hours change', ({ venue }) => venue.edit({ hours: {} }), [...venueReads, 'slots']],
    [
      'the venue is deactivated',
      ({ venue }) => venue.edit({ active: false }),
      [...venueReads, 'slots'],
    ],
    [
      'its city is retired',
      ({ venue }) => editCity(venue.record.cityId, { active: false }),
      [...venueReads, 'cities'],
    ],
    [
      'it moves to another city',
      async ({ venue }) =>
        venue.edit({ cityId: (await stranger.call(endpoints.cities)).items[0]!.id }),
      ['venues', 'venue', 'promotions', 'pointsShelf'],
    ],
    ['a price changes', ({ venue, dish }) => venue.editDish(dish, { price: 490 }), venueReads],
    [
      'a dish sells out',
      ({ venue, dish }) => venue.editDish(dish, { available: false }),
      venueReads,
    ],
    [
      'a dish is removed',
      ({ venue, dish }) => venue.operator.call(endpoints.removeDish, { params: dish }),
      venueReads,
    ],
    [
      'a category is renamed',
      ({ venue }) =>
        venue.operator.call(endpoints.editCategory, {
          params: { id: venue.categoryId },
          body: { name: 'Супы' },
        }),
      ['venue'],
    ],
    ['a promotion is added', ({ venue }) => venue.promotion({ type: 'free_delivery' }), offerReads],
    [
      'a promotion is ended',
      ({ venue, promotion }) => venue.editPromotion(promotion, { active: false }),
      offerReads,
    ],
    [
      'closing time comes',
      () => (server.now += 10 * HOUR),
      ['venues', 'venue', 'compare', 'quote'],
    ],
    [
      'a review is posted',
      async ({ venue, dish, customer }) => {
        const { id: orderId } = await venue.deliver(await venue.order(customer, [line(dish)]));
        await customer.call(endpoints.postReview, {
          body: { orderId, stars: 1, text: 'Привезли холодным' },
        });
      },
      ['venues', 'venue', 'compare', 'venueReviews'],
    ],
  ])('%s', async (_what, change, reads) => {
    const given = await scene();
    const before = await Promise.all(reads.map((name) => given.read(endpoints[name])));
    await change(given);
    for (const [index, name] of reads.entries()) {
      const { headers, body } = before[index]!;
      const after = await given.read(endpoints[name], { 'if-none-match': headers.etag ?? '' });
      expect(after.statusCode, name).toBe(200);
      expect(after.body, name).not.toBe(body);
    }
  });
});

test.each<Read>(['cities', 'venues', 'venue', 'promotions', 'pointsShelf', 'venueReviews'])(
  'an unchanged answer of %s is a 304, also an hour later and after a write that changed nothing',
  async (name) => {
    const { venue, read } = await scene();
    const { etag } = (await read(endpoints[name])).headers;
    await venue.edit({ deliveryFee: 150 });
    server.now += HOUR;
    expect(await read(endpoints[name], { 'if-none-match': etag! })).toMatchObject({
      statusCode: 304,
      body: '',
    });
  },
);

test.each(offerReads)(
  'a promotion starts and ends to the millisecond in %s, which says when',
  async (name) => {
    const { venue, read } = await scene();
    const [start, end] = [server.now + 10 * SECOND, server.now + 20 * SECOND];
    const { id } = await venue.promotion({
      type: 'free_delivery',
      startsAt: toIso(start),
      endsAt: toIso(end),
    });
    for (const [now, live, next] of [
      [start - 1, false, start],
      [start, true, end],
      [end - 1, true, end],
      [end, false, OPENING_SCENE + 7 * DAY],
    ] as const) {
      server.now = now;
      const response = await read(endpoints[name]);
      expect([response.body.includes(id), response.json().refreshAt]).toEqual([live, toIso(next)]);
    }
  },
);

test('the catalogue lists open venues first, and follows a pause and a closed date to their end', async () => {
  const hours = daily('10:00', '22:00');
  const first = await TestVenue.open(server, { name: 'А', hours });
  const { cityId } = first.record;
  await TestVenue.open(server, { cityId, name: 'Б' });
  const shown = async (query: object = {}) =>
    (await stranger.call(endpoints.venues, { query: { cityId, ...query } })).items
      .map(({ name }) => name)
      .join('');
  const change = (body: object) =>
    first.operator.call(endpoints.changeSchedule, { params: first.record, body });

  expect(await shown()).toBe('АБ');
  await change({ pausedUntil: toIso(server.now + HOUR) });
  expect([await shown(), await shown({ sort: 'rating' })]).toEqual(['БА', 'АБ']);
  server.now += HOUR;
  expect(await shown()).toBe('АБ');

  await change({ closedDates: [moscowDate(server.now)] });
  expect([await shown(), await shown({ openNow: true })]).toEqual(['БА', 'Б']);
  server.now += DAY;
  expect([await shown(), await shown({ openNow: true })]).toEqual(['АБ', 'АБ']);
});

test('a retired city cannot be picked, and shows no venues', async () => {
  const { venue, customer, read } = await scene();
  const { cityId } = venue.record;
  expect((await customer.call(endpoints.editMe, { body: { cityId } })).cityId).toBe(cityId);
  await editCity(cityId, { active: false });
  expect((await customer.refusal(endpoints.editMe, { body: { cityId } })).code).toBe(
    'city_unavailable',
  );
  for (const list of [endpoints.venues, endpoints.promotions])
    expect((await read(list)).json().items).toEqual([]);
  expect((await read(endpoints.venue)).json().takesOrders).toBe(false);
});

test('a city is put together anew from its changed and its unchanged venues', async () => {
  const first = await TestVenue.open(server, { name: 'А' });
  const { cityId } = first.record;
  const second = await TestVenue.open(server, { cityId, name: 'Б' });
  const third = await TestVenue.open(server, { cityId, name: 'В' });
  await third.promotion({ type: 'percent', value: 5, endsAt: toIso(server.now + SECOND) });
  const elsewhere = await TestVenue.open(server, { name: 'Г' });
  const shown = async () => {
    const { items } = await stranger.call(endpoints.venues, { query: { cityId } });
    return items.map(
      (venue) => `${venue.name}${venue.minOrder}${'%'.repeat(venue.promotions.length)}`,
    );
  };

  expect(await shown()).toEqual(['А0', 'Б0', 'В0%']);
  await first.edit({ name: 'Я' });
  expect(await shown()).toEqual(['Б0', 'В0%', 'Я0']);
  await second.edit({ active: false });
  await elsewhere.edit({ cityId });
  expect(await shown()).toEqual(['В0%', 'Г0', 'Я0']);
  server.now += SECOND;
  expect(await shown()).toEqual(['В0', 'Г0', 'Я0']);

  const { db, changes } = server.context;
  await db.execute(sql`update venues set min_order = 7 where city_id = ${cityId}`);
  await changes.caughtUp();
  expect(await shown()).toEqual(['В7', 'Г7', 'Я7']);
});

test('a venue that opens while the list of open venues is being made is in that list', async () => {
  const { record } = await TestVenue.open(server, { hours: daily('13:00', '22:00') });
  const query = { cityId: record.cityId, openNow: true };
  server.now += HOUR - 1;
  const ticking = { ...server.context, clock: () => server.now++ };
  await readCatalogue(ticking, query).encoded(false);

  server.now += HOUR;
  const { bytes } = await readCatalogue(server.context, query).encoded(false);
  expect(JSON.parse(String(bytes)).items).toMatchObject([{ id: record.id }]);
});
