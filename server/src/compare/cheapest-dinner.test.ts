import { endpoints, fromMoscowClock, limits, toIso } from '@yuzhny-stol/contract';
import { afterEach, expect, test } from 'vitest';
import { compareDinner, margherita, openStreet } from '../../testing/dinners';
import { OPENING_SCENE, useTestServer } from '../../testing/test-server';
import { daily, line } from '../../testing/test-venue';

const server = useTestServer();
const { stranger } = server;
afterEach(() => void (server.now = OPENING_SCENE));

test('the fee and the best promotion decide, not the price on the menu', async () => {
  const [home, dearFee, discounted] = await openStreet(server, {}, { deliveryFee: 200 }, {});
  const pizza = await margherita(home, 600);
  await margherita(dearFee, 520);
  await margherita(discounted, 650);
  const offer = await discounted.promotion({ type: 'percent', value: 20, minOrder: 1000 });
  const totals = async () =>
    (await compareDinner(stranger, [line(pizza, 2)])).items.map(({ quote }) => quote.total);

  expect(await totals()).toEqual([1040, 1200, 1240]);
  await discounted.editPromotion(offer, { active: false });
  expect(await totals()).toEqual([1200, 1240, 1300]);
});

test('a gift is declined only where that lowers the total', async () => {
  const [trade, free] = await openStreet(server, { deliveryFee: 150 }, { deliveryFee: 150 });
  const pizza = await margherita(trade, 1200);
  await margherita(free, 1100);
  for (const venue of [trade, free]) {
    const { id: giftDishId } = await venue.dish(290, { name: 'Морс' });
    await venue.promotion({ type: 'gift_dish', giftDishId });
  }
  await trade.promotion({ type: 'free_delivery' });

  const dinners = await compareDinner(stranger, [line(pizza)]);
  expect(dinners.items).toMatchObject([
    { quote: { total: 1200, lines: [{}] }, declinedGift: { name: 'Морс', total: 1350 } },
    { quote: { total: 1250, lines: [{}, { isGift: true }] }, declinedGift: null },
  ]);
});

test('a closed venue competes only when no open one can, and says when it delivers', async () => {
  const [day, evening, never] = await openStreet(
    server,
    { hours: daily('10:00', '22:00') },
    { hours: daily('16:00', '23:00') },
    { hours: {} },
  );
  const lines = [line(await margherita(day, 600))];
  await margherita(evening, 500);
  await margherita(never, 400);

  const atNoon = await compareDinner(stranger, lines);
  expect(atNoon.cheapestVenueId).toBe(day.id);
  expect(atNoon.items.map(({ readiness }) => readiness)).toEqual(['now', 'later', 'blocked']);

  server.now = fromMoscowClock('2027-03-04T02:00');
  const atNight = await compareDinner(stranger, lines);
  expect(atNight.cheapestVenueId).toBe(evening.id);
  const { firstSlot, quote } = atNight.at(evening);
  expect(firstSlot).toBe(toIso(fromMoscowClock('2027-03-04T17:00')));
  const order = await evening.order(await server.person(), quote.lines, { scheduledAt: firstSlot });
  expect(order.total).toBe(quote.total);
});

test('for a chosen slot, only those that can deliver then compete', async () => {
  const [day, evening] = await openStreet(
    server,
    { hours: daily('10:00', '18:00') },
    { hours: daily('16:00', '23:00') },
  );
  const lines = [line(await margherita(day, 500))];
  await margherita(evening, 600);
  const scheduledAt = toIso(fromMoscowClock('2027-03-03T20:00'));
  const dinners = await compareDinner(stranger, lines, { scheduledAt });
  expect(dinners.cheapestVenueId).toBe(evening.id);
  expect(dinners.at(day).quote.blockers).toEqual([{ code: 'slot_unavailable' }]);
});

test("an operator's own venue never wins for that operator", async () => {
  const [home, own] = await openStreet(server, {}, {});
  const lines = [line(await margherita(home, 600))];
  await margherita(own, 500);
  expect((await compareDinner(stranger, lines)).cheapestVenueId).toBe(own.id);
  const dinners = await compareDinner(own.operator, lines);
  expect(dinners.cheapestVenueId).toBe(home.id);
  expect(dinners.at(own).quote.blockers).toEqual([{ code: 'own_venue' }]);
});

test('a venue short of its minimum, without an operator, or inactive never wins', async () => {
  const [home, short, unstaffed, inactive] = await openStreet(
    server,
    {},
    { minOrder: 800 },
    {},
    {},
  );
  const lines = [line(await margherita(home, 600))];
  for (const venue of [short, unstaffed, inactive]) await margherita(venue, 400);
  await server.admin.call(endpoints.unlinkOperator, {
    params: { id: unstaffed.id, userId: unstaffed.operator.user.id },
  });
  await inactive.edit({ active: false });

  const city = await compareDinner(stranger, lines);
  expect(city.cheapestVenueId).toBe(home.id);
  expect(city.order).not.toContain(inactive.id);
  const asked = await compareDinner(stranger, lines, {
    venueIds: [short.id, unstaffed.id, inactive.id],
  });
  expect(asked.cheapestVenueId).toBeNull();
  expect([short, unstaffed, inactive].map((venue) => asked.at(venue).quote.blockers)).toEqual([
    [{ code: 'below_min_order', missing: 400 }],
    [{ code: 'venue_unavailable' }],
    [{ code: 'venue_unavailable' }],
  ]);
});

test('a home venue that has become inactive is still answered for', async () => {
  const [home, other] = await openStreet(server, {}, {});
  const lines = [line(await margherita(home, 400))];
  await margherita(other, 600);
  await home.edit({ active: false });
  expect(await compareDinner(stranger, lines)).toMatchObject({
    order: [other.id, home.id],
    cheapestVenueId: other.id,
  });
});

test('at one total the home venue stays the cheapest', async () => {
  const [quick, home] = await openStreet(server, { deliveryMinutes: 20 }, {});
  await margherita(quick, 500);
  const dinners = await compareDinner(stranger, [line(await margherita(home, 500))]);
  expect(dinners).toMatchObject({ order: [home.id, quick.id], cheapestVenueId: home.id });
});

test('a large city gives its best twenty, the home venue and any with a swap', async () => {
  const street = await openStreet(
    server,
    ...Array.from({ length: limits.dinners + 3 }, () => ({})),
  );
  const pizzas = [];
  for (const [place, venue] of street.entries()) pizzas.push(await margherita(venue, 400 + place));
  const ids = street.map(({ id }) => id);
  const [, swapped, home] = ids.slice(limits.dinners) as [string, string, string];
  const dinners = await compareDinner(stranger, [
    { ...line(pizzas.at(-1)!), picks: { [swapped]: null } },
  ]);
  expect(dinners.order).toEqual([...ids.slice(0, limits.dinners), home, swapped]);
});
