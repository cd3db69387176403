import {
  demoSignIn,
  dishCards,
  endpoints,
  HOUR,
  isOpenAt,
  promotionTypes,
  toIso,
  type VenuePage,
} from '@yuzhny-stol/contract';
import { eq, sum } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { useTestServer, type Person } from '../../testing/test-server';
import { pointsEntries } from '../database/tables/points';
import { users } from '../database/tables/users';
import { seedDemo } from './seed-demo';

const server = useTestServer();
const byCity: Record<string, VenuePage[]> = {};
let venues: VenuePage[];
let customer: Person;
let operator: Person;

const dishesOf = (venue: VenuePage) => venue.categories.flatMap(({ dishes }) => dishes);

beforeAll(async () => {
  await seedDemo(server.context);
  customer = await server.person({ phone: demoSignIn.phones.customer });
  operator = await server.person({ phone: demoSignIn.phones.operator });
  for (const city of (await customer.call(endpoints.cities)).items) {
    const { items } = await customer.call(endpoints.venues, { query: { cityId: city.id } });
    for (const params of items) {
      (byCity[city.name] ??= []).push(await customer.call(endpoints.venue, { params }));
    }
  }
  venues = Object.values(byCity).flat();
});

test('three cities have venues, and two of the five in Stavropol serve sushi', () => {
  const counts = Object.entries(byCity).map(([city, { length }]) => [city, length]);
  expect(Object.fromEntries(counts)).toEqual({
    Краснодар: 12,
    'Ростов-на-Дону': 12,
    Ставрополь: 5,
  });
  expect(byCity.Ставрополь!.filter(({ cuisines }) => cuisines.includes('sushi'))).toHaveLength(2);
});

test('every venue has an unreal phone, a logo of its own and a full menu', () => {
  expect(new Set(venues.map(({ logoUrl }) => logoUrl)).size).toBe(venues.length);
  for (const venue of venues) {
    expect(venue.phone).toMatch(/^\+7000\d{7}$/);
    expect(dishesOf(venue).length).toBeGreaterThanOrEqual(20);
    expect(venue.categories.every(({ dishes }) => dishes.length > 0)).toBe(true);
    expect(dishesOf(venue).some(({ pointsPrice }) => pointsPrice && pointsPrice <= 1000)).toBe(
      true,
    );
  }
});

test('every picture is served', async () => {
  const urls = venues.flatMap((venue) => [
    venue.logoUrl,
    ...dishesOf(venue).flatMap(({ photoUrl }) => photoUrl ?? []),
  ]);
  for (const url of new Set(urls)) {
    expect((await server.app.inject(`${url}?size=small`)).statusCode).toBe(200);
  }
});

test('each city has three venues open at any hour, every kind of promotion and dishes to compare', () => {
  for (const inCity of Object.values(byCity)) {
    for (let hour = 0; hour < 7 * 24; hour += 1) {
      const open = inCity.filter((venue) => isOpenAt(venue, server.now + hour * HOUR));
      expect(open.length).toBeGreaterThanOrEqual(3);
    }
    const types = inCity.flatMap(({ promotions }) => promotions.map(({ type }) => type));
    expect(new Set(types)).toEqual(new Set(promotionTypes));
    for (const dish of [/Филадельфия/, /Маргарита/]) {
      const serving = inCity.filter((venue) => dishesOf(venue).some(({ name }) => dish.test(name)));
      expect(serving.length).toBeGreaterThanOrEqual(2);
    }
  }
});

test('the unusual cases are there to be tried', async () => {
  expect(venues.filter(({ minOrder }) => minOrder === 0)).toHaveLength(1);
  expect(venues.filter(({ reviewCount }) => reviewCount === 0)).toHaveLength(1);
  const live = venues.flatMap(({ promotions }) => promotions);
  expect(live.filter(({ gift }) => gift?.available === false)).toHaveLength(1);

  const lists = venues.map((params) => operator.call(endpoints.venuePromotions, { params }));
  const all = (await Promise.all(lists)).flatMap(({ items }) => items);
  expect(all.filter(({ startsAt }) => startsAt > toIso(server.now))).toHaveLength(1);
  expect(all.filter(({ endsAt }) => endsAt <= toIso(server.now))).toHaveLength(1);
});

test('menus have sizes, pieces, litres, choices and extras, and one has no photos', async () => {
  for (const inCity of Object.values(byCity)) {
    const dishes = inCity.flatMap(dishesOf);
    for (const unit of [/ см$/, / шт$/, / л$/]) {
      expect(dishes.some(({ portion }) => unit.test(portion ?? ''))).toBe(true);
    }
    const margheritas = dishCards(dishes).filter(([{ name }]) => name.includes('Маргарита'));
    expect(margheritas.every((sizes) => sizes.length > 1)).toBe(true);
    const groups = inCity.flatMap(({ optionGroups }) => optionGroups);
    expect(new Set(groups.map(({ min }) => min))).toEqual(new Set([0, 1]));
  }
  expect(venues.filter((venue) => dishesOf(venue).every((dish) => !dish.photoUrl))).toHaveLength(1);
  const { items } = await customer.call(endpoints.orders);
  expect(items.flatMap(({ lines }) => lines).some(({ options }) => options.length > 0)).toBe(true);
});

test('reviews are good and bad, newest first, and fill more than a page', async () => {
  const params = venues.find(({ reviewCount }) => reviewCount > 30)!;
  const { items, nextCursor } = await customer.call(endpoints.venueReviews, { params });
  expect(nextCursor).not.toBeNull();
  expect(new Set(items.map(({ stars }) => stars))).toEqual(new Set([1, 2, 3, 4, 5]));
  expect(items.filter(({ hidden }) => hidden)).toHaveLength(1);
  const times = items.map(({ createdAt }) => createdAt);
  expect(times).toEqual(times.toSorted().toReversed());
  expect(times[0]! < toIso(server.now)).toBe(true);
});

test('the fixed users have a city, a history and every venue, and no order is live', async () => {
  expect(customer.user.cityId).toBe(byCity.Краснодар![0]!.cityId);
  expect(customer.user.pointsBalance).toBeGreaterThan(1000);
  const { items } = await customer.call(endpoints.orders);
  expect(new Set(items.map(({ status }) => status))).toEqual(
    new Set(['delivered', 'rejected', 'cancelled', 'logged']),
  );
  expect(operator.user.operatedVenueIds).toHaveLength(venues.length);
  expect((await operator.call(endpoints.incomingOrders)).items).toEqual([]);
});

test('every balance equals its ledger', async () => {
  const rows = await server.context.db
    .select({ balance: users.pointsBalance, ledger: sum(pointsEntries.amount).mapWith(Number) })
    .from(users)
    .innerJoin(pointsEntries, eq(pointsEntries.userId, users.id))
    .groupBy(users.id);
  expect(rows.length).toBeGreaterThan(20);
  expect(rows.filter(({ balance, ledger }) => balance !== ledger)).toEqual([]);
});
