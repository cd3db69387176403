import { randomUUID } from 'node:crypto';
import { endpoints, type Endpoint } from '@yuzhny-stol/contract';
import { describe, expect, test } from 'vitest';
import { assembleCast } from '../testing/cast';
import { routeTable } from '../testing/route-table';
import { useTestServer } from '../testing/test-server';

const server = useTestServer();
const newKey = () => ({ 'idempotency-key': randomUUID() });

const staffCreates = Object.values<Endpoint>(endpoints)
  .filter(({ access, status }) => ['operator', 'admin'].includes(access) && status === 201)
  .map(({ method, path }) => `${method} ${path}`);

describe('sent five times at once with one key, one record is made by', () => {
  test.for(staffCreates)('%s', async (call) => {
    const { route, who, sample } = routeTable.find(({ name }) => name === call)!;
    const cast = await assembleCast(server);
    const input = { ...(await sample(cast)), headers: newKey() };
    const replies = await Promise.all(
      Array.from({ length: 5 }, () => cast.people[who[0]!].send(route, input)),
    );
    for (const reply of replies) {
      expect([reply.statusCode, reply.json()]).toEqual([201, replies[0]!.json()]);
    }
  });
});

test('a key that comes back with other values is refused, naming the record that it made', async () => {
  const { venue } = await assembleCast(server);
  const call = { params: venue.record, headers: newKey() };
  const body = { categoryId: venue.categoryId, name: 'Борщ', price: 350 };
  const dish = await venue.operator.call(endpoints.addDish, { ...call, body });
  expect(
    await venue.operator.refusal(endpoints.addDish, { ...call, body: { ...body, price: 390 } }),
  ).toMatchObject({ status: 409, code: 'idempotency_conflict', details: { id: dish.id } });
});

test("a refused call does not use its key up, and one caller's key is not another's", async () => {
  const { venue, otherVenue } = await assembleCast(server);
  const headers = newKey();
  const addDish = (at: typeof venue, categoryId: string) =>
    at.operator.send(endpoints.addDish, {
      params: at.record,
      headers,
      body: { categoryId, name: 'Уха', price: 420 },
    });
  expect((await addDish(venue, otherVenue.categoryId)).statusCode).toBe(400);
  expect((await addDish(venue, venue.categoryId)).statusCode).toBe(201);
  expect((await addDish(otherVenue, otherVenue.categoryId)).json().venueId).toBe(otherVenue.id);
});
