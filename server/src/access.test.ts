import { endpoints } from '@yuzhny-stol/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { assembleCast, parts, type Cast } from '../testing/cast';
import { routeTable } from '../testing/route-table';
import { useTestServer } from '../testing/test-server';
import { line } from '../testing/test-venue';

const server = useTestServer();

test('every registered route has a row in testing/route-table.ts, and every row a route', () => {
  // Fastify adds a HEAD to each GET, and CORS adds one OPTIONS for all.
  const registered = server.routes.filter((route) => !/^(HEAD|OPTIONS) /.test(route));
  expect(routeTable.map(({ name }) => name.replace(' ', ' /api')).sort()).toEqual(
    registered.sort(),
  );
});

describe('only those whom the table names may call', () => {
  test.for(routeTable.map((row) => [row.name, row] as const))('%s', async ([, row]) => {
    const { route, who, sample, refusedInside } = row;
    const cast = await assembleCast(server);
    let input = await sample(cast);
    for (const part of parts.filter((part) => !who.includes(part))) {
      const { status } = await cast.people[part].refusal(route, input);
      expect(status, part).toBeOneOf(part === 'stranger' ? [401] : [403, 404]);
      if (route.method !== 'GET') continue;
      const head = await cast.people[part].send({ ...route, method: 'HEAD' as never }, input);
      expect(head.statusCode, part).toBe(status);
    }
    for (const part of who) {
      if (part !== who[0]) input = await sample(cast);
      const response = await cast.people[part].send(route, input);
      const outcome = response.statusCode < 300 ? 'success' : response.json().code;
      expect(outcome, `${part}: ${response.body}`).toBeOneOf([
        'success',
        refusedInside ?? 'success',
      ]);
    }
  });
});

describe("another venue's id inside a body", () => {
  let cast: Cast;
  beforeAll(async () => void (cast = await assembleCast(server)));
  const refusedAs = (field: string) => ({
    details: { problems: [{ field, rule: 'other_venue' }] },
  });

  test('is refused as a category', async () => {
    const { venue, otherVenue } = cast;
    const { categoryId } = otherVenue;
    const body = { categoryId, name: 'Борщ', price: 350, categoryIds: [categoryId] };
    const { operator, record: params } = venue;
    expect(await operator.refusal(endpoints.addDish, { params, body })).toMatchObject(
      refusedAs('categoryId'),
    );
    expect(
      await operator.refusal(endpoints.editDish, { params: await venue.dish(90), body }),
    ).toMatchObject(refusedAs('categoryId'));
    expect(await operator.refusal(endpoints.reorderCategories, { params, body })).toMatchObject(
      refusedAs('categoryIds'),
    );
  });

  test('is refused as a gift', async () => {
    const { venue, otherVenue } = cast;
    const own = await venue.promotion({ type: 'free_delivery' });
    const body = { ...own, type: 'gift_dish', giftDishId: (await otherVenue.dish(90)).id };
    expect(
      await venue.operator.refusal(endpoints.addPromotion, { params: venue.record, body }),
    ).toMatchObject(refusedAs('giftDishId'));
    expect(
      await venue.operator.refusal(endpoints.editPromotion, { params: own, body }),
    ).toMatchObject(refusedAs('giftDishId'));
  });

  test('is refused as a line of a cart', async () => {
    const { venue, otherVenue, customer } = cast;
    const foreign = await otherVenue.dish(90);
    const submit = await venue.submission(customer, [line(await venue.dish(450)), line(foreign)]);
    expect(await customer.refusal(endpoints.placeOrder, submit)).toMatchObject({
      code: 'dish_unavailable',
      details: { dishId: foreign.id },
    });
  });

  test("is ignored as a record's own venue", async () => {
    const { venue, otherVenue } = cast;
    const planted = { venueId: otherVenue.id } as object;
    const dish = await venue.editDish(await venue.dish(90, planted), planted);
    const promotion = await venue.editPromotion(
      await venue.promotion({ type: 'free_delivery', ...planted }),
      planted,
    );
    expect([dish.venueId, promotion.venueId]).toEqual([venue.id, venue.id]);
  });
});

test("lists hold only the caller's own records", async () => {
  const { people, venue, otherVenue, order } = await assembleCast(server);
  await order();
  const query = { cityId: venue.record.cityId };
  for (const list of [
    endpoints.orders,
    endpoints.orderProgress,
    endpoints.orderedVenues,
    endpoints.recentAddresses,
  ]) {
    expect((await people.customer.call(list, { query })).items).toHaveLength(1);
    expect((await people.otherCustomer.call(list, { query })).items).toEqual([]);
  }
  expect((await people.operator.call(endpoints.incomingOrders)).items).toHaveLength(1);
  expect((await people.otherOperator.call(endpoints.incomingOrders)).items).toEqual([]);
  expect((await people.otherOperator.call(endpoints.operatedVenues)).items).toEqual([
    { ...otherVenue.record, takesOrders: true },
  ]);
});

test('a customer cannot give themselves a role, points or another phone', async () => {
  const customer = await server.person();
  const body = {
    role: 'admin',
    pointsBalance: 9000,
    phone: server.newPhone(),
    id: server.admin.user.id,
  };
  expect(await customer.call(endpoints.editMe, { body })).toEqual(customer.user);
});
