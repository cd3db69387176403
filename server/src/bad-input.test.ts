import { randomUUID } from 'node:crypto';
import { endpoints } from '@yuzhny-stol/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { assembleCast, type Cast } from '../testing/cast';
import { routeTable } from '../testing/route-table';
import type { CallInput } from '../testing/test-client';
import { useTestServer } from '../testing/test-server';
import { line } from '../testing/test-venue';

const server = useTestServer();
let cast: Cast;
beforeAll(async () => void (cast = await assembleCast(server)));

const NUL = 'before\u0000after, long enough';
const badInUrl = [NUL, '9'.repeat(400)];
const badInJson = [NUL, 'half of a pair \uD83D', 'я'.repeat(20_000), 1e300, -1, [[]]];
const brokenBodies: [body: string | Buffer, status: number, cause: string][] = [
  ['{"name": ', 400, 'JSON'],
  ['name=Вера', 400, 'JSON'],
  [Buffer.from([0x7b, 0xff, 0xfe]), 400, ''],
  [JSON.stringify({ filler: 'x'.repeat(100 * 1024) }), 413, '102400'],
];
const notObjects = ['', 'null', '"text"', '1e999', '['.repeat(20_000) + ']'.repeat(20_000)];

/** Each field at any depth, with a way to copy the whole with only that field replaced. */
function* fieldsOf(whole: unknown): Generator<[path: string, replace: (bad: unknown) => object]> {
  if (typeof whole !== 'object' || whole === null) return;
  for (const [key, value] of Object.entries(whole)) {
    const replace = (bad: unknown) => Object.assign(structuredClone(whole), { [key]: bad });
    yield [key, replace];
    for (const [path, inner] of fieldsOf(value))
      yield [`${key}.${path}`, (bad) => replace(inner(bad))];
  }
}

describe('bad input gets a 4xx that names the cause at', () => {
  const withInput = routeTable.filter(({ name }) => !/^POST .*\/(images|menu-import)$/.test(name));
  test.for(withInput.map((row) => [row.name, row] as const))(
    '%s',
    async ([, { route, who, sample }]) => {
      const caller = cast.people[who[0]!];
      const good = await sample(cast);
      const expectRefusal = async (change: CallInput, cause: string, status = 400) =>
        expect(
          await caller.refusal(route, { ...good, ...change }),
          JSON.stringify(change).slice(0, 300),
        ).toMatchObject({ status, message: expect.stringContaining(cause) });

      for (const part of ['query', 'headers'] as const) {
        for (const [field, replace] of fieldsOf(good[part])) {
          for (const bad of badInUrl) await expectRefusal({ [part]: replace(bad) }, field);
        }
      }
      for (const [field, replace] of fieldsOf(good.params)) {
        for (const bad of [NUL, '1', "' or 1=1 --", `${randomUUID()}0`]) {
          await expectRefusal({ params: replace(bad) as never }, field);
        }
        await expectRefusal({ params: replace('9'.repeat(400)) as never }, '');
      }
      if (good.query?.cursor) {
        for (const cursor of ['', 'next', '-1', '1.5', '9'.repeat(19)]) {
          await expectRefusal({ query: { ...good.query, cursor } }, 'cursor');
        }
      }
      for (const [field, replace] of fieldsOf(good.body)) {
        for (const bad of badInJson) await expectRefusal({ body: replace(bad) }, field);
      }
      if (good.body) for (const body of notObjects) await expectRefusal({ body }, 'body');

      if (route.method === 'GET') {
        expect(
          (await caller.send(route, { ...good, query: { ...good.query, unknown: NUL } }))
            .statusCode,
        ).toBeLessThan(500);
      } else {
        for (const [body, status, cause] of brokenBodies)
          await expectRefusal({ body }, cause, status);
      }
    },
  );
});

describe('a null, a blank or an id of nothing is never a 500 at', () => {
  test.for(routeTable.map((row) => [row.name, row] as const))(
    '%s',
    async ([, { route, who, sample }]) => {
      const good = await sample(cast);
      for (const part of ['params', 'query', 'body'] as const) {
        for (const [, replace] of fieldsOf(good[part])) {
          for (const odd of [null, ' ', 0, randomUUID()]) {
            const response = await cast.people[who[0]!].send(route, {
              ...good,
              [part]: replace(odd),
            });
            expect(response.statusCode, JSON.stringify(replace(odd))).toBeLessThan(500);
          }
        }
      }
      // Some of those were good requests, and may have changed the venue.
      if (route.method !== 'GET' && good.body) cast = await assembleCast(server);
    },
  );
});

test.each(['Bearer', 'Bearer a.b.c', 'Basic YTpi', `Bearer ${'x'.repeat(5000)}`])(
  'a made-up authorization is a 401 (%#)',
  async (authorization) => {
    expect(
      (await server.stranger.refusal(endpoints.me, { headers: { authorization } })).status,
    ).toBe(401);
  },
);

test.each([
  ['/api/venues/%E0%A4%A', 400],
  ['/api/venues?cityId=%E0%A4%A', 400],
  [`/api/venues?cityId=${randomUUID()}&sort=rating&sort=minOrder`, 400],
  ['/api/nothing', 404],
])('a broken address is refused in the usual form (%#)', async (url, status) => {
  const response = await server.app.inject(url);
  expect(response.statusCode).toBe(status);
  expect(response.json()).toMatchObject({ code: expect.any(String), message: expect.any(String) });
});

test('past a limit the refusal names the field and the limit', async () => {
  const { venue, customer } = cast;
  const dish = await venue.dish(1);
  const quote = (lines: object[]) =>
    customer.refusal(endpoints.quote, { body: { venueId: venue.id, lines } });
  const edit = (body: object) => venue.operator.refusal(endpoints.editDish, { params: dish, body });
  const refusals = await Promise.all([
    quote([line(dish, 0)]),
    quote([line(dish, 100)]),
    quote([line(dish, 50), line(dish, 50)]),
    quote(Array(101).fill(line(dish))),
    edit({ price: 199.5 }),
    edit({ price: 100_001 }),
    edit({ pointsPrice: 0 }),
    edit({ name: 'я'.repeat(121) }),
    edit({ description: 'я'.repeat(2501) }),
    customer.refusal(endpoints.compare, { query: { venueIds: Array(4).fill(venue.id) } }),
    customer.refusal(endpoints.placeOrder, {
      body: (await venue.submission(customer, [line(dish)])).body,
    }),
  ]);
  expect(refusals.map(({ message }) => message)).toEqual([
    'lines.0.qty must be at least 1',
    'lines.0.qty must be at most 99',
    'lines.1.qty must be at most 99',
    'lines must have at most 100 items',
    'price must be a whole number',
    'price must be at most 100000',
    'pointsPrice must be at least 1',
    'name must have at most 120 characters',
    'description must have at most 2500 characters',
    'venueIds must have at most 3 items',
    'idempotency-key is required',
  ]);
});

test('markup, quotes and escapes stay text, and are served as JSON', async () => {
  const { venue, customer } = cast;
  const typed = `<img src=x onerror="alert(1)"> '); drop table users; -- \\u0000 $1 {a,b} 🍕`;
  await customer.call(endpoints.editMe, { body: { name: typed } });
  const { headers, body } = await venue.submission(customer, [
    line(await venue.dish(1, { name: typed })),
  ]);
  const address = { street: typed, house: typed, comment: typed };
  const order = await customer.call(endpoints.placeOrder, { headers, body: { ...body, address } });
  expect(await venue.deliver(order)).toMatchObject({ address, lines: [{ nameSnapshot: typed }] });
  await customer.call(endpoints.postReview, { body: { orderId: order.id, stars: 1, text: typed } });
  const reviews = await server.stranger.send(endpoints.venueReviews, { params: venue.record });
  expect(reviews.headers['content-type']).toMatch(/^application\/json/);
  expect(reviews.json().items[0]).toMatchObject({ authorName: typed, text: typed });
});
