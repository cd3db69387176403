import { DAY, promotionTypes, toIso, type Dinner, type DishOption } from '@yuzhny-stol/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareDinner, openStreet } from '../../testing/dinners';
import { useTestServer, type Person } from '../../testing/test-server';
import { daily, line, type TestVenue } from '../../testing/test-venue';

const server = useTestServer();
const SEED = 16;

const repertoire = [
  { name: 'Пицца Маргарита', portion: '30 см' },
  { name: 'Пицца Маргарита', portion: '25 см' },
  { name: 'Пицца Пепперони', portion: '30 см' },
  { name: 'Манты', portion: '5 шт' },
  { name: 'Манты', portion: '1 шт' },
  { name: 'Лапша с курицей' },
  { name: 'Морс', portion: '0,5 л' },
];

const mostly = fc.nat(4).map((roll) => roll > 0);
const price = fc.integer({ min: 60, max: 700 });
const randomVenue = fc.record({
  minOrder: fc.constantFrom(0, 0, 500, 1500),
  deliveryFee: fc.constantFrom(0, 99, 150),
  hours: mostly.map((open) => (open ? daily('00:00', '00:00') : daily('16:00', '23:00'))),
  menu: fc.tuple(
    ...repertoire.map((dish) =>
      fc
        .record({ price, available: mostly, sauced: fc.boolean(), topped: fc.boolean() })
        .map((terms) => ({ ...dish, ...terms })),
    ),
  ),
  sauces: fc.record({ Томатный: fc.nat(40), Сливочный: fc.nat(40) }),
  extras: fc.record({ Сыр: price, Халапеньо: price }, { requiredKeys: ['Сыр'] }),
  promotions: fc.array(
    fc.record({
      type: fc.constantFrom(...promotionTypes),
      value: fc.integer({ min: 1, max: 35 }),
      minOrder: fc.nat(2000),
      startsInDays: fc.integer({ min: -3, max: 1 }),
    }),
    { minLength: 1, maxLength: 5 },
  ),
});
type VenuePlan = typeof randomVenue extends fc.Arbitrary<infer Plan> ? Plan : never;

/** Returns each dish with the options that it can be ordered with. */
async function stock(venue: TestVenue, plan: VenuePlan) {
  const sauces = await venue.group(plan.sauces, { name: 'Соус', min: 1, max: 1 });
  const extras = await venue.group(plan.extras as Record<string, number>);
  const menu = [];
  for (const { price, sauced, topped, ...fields } of plan.menu) {
    const optionGroupIds = [sauced ? sauces.id : [], topped ? extras.id : []].flat();
    const dish = await venue.dish(price, { ...fields, optionGroupIds });
    menu.push({ dish, sauces: sauced ? sauces.options : [], extras: topped ? extras.options : [] });
  }
  const gift = await venue.dish(290, { name: 'Чизкейк' });
  for (const { type, value, minOrder, startsInDays } of plan.promotions) {
    const startsAt = server.now + startsInDays * DAY;
    await venue.promotion({
      type,
      minOrder,
      ...(type === 'percent' && { value }),
      ...(type === 'gift_dish' && { giftDishId: gift.id }),
      startsAt: toIso(startsAt),
      endsAt: toIso(startsAt + 3 * DAY),
    });
  }
  return menu;
}

const randomLines = fc.array(
  fc.record({
    dish: fc.nat(repertoire.length - 1),
    qty: fc.integer({ min: 1, max: 4 }),
    sauce: fc.nat(2),
    extras: fc.nat(2),
  }),
  { minLength: 1, maxLength: 4 },
);

async function expectCheckoutsQuote(customer: Person, venue: TestVenue, dinner: Dinner) {
  const matches = dinner.matches.filter((match) => match !== null);
  const lines = matches.map(({ dishId, qty, optionIds }) => ({ dishId, qty, optionIds }));
  const declineGift = dinner.declinedGift !== null;
  const quote = await venue.quote(customer, lines, { declineGift });
  expect(dinner.quote).toEqual(quote);
  expect(quote.total).toBe(quote.totalWithoutGift);
  expect(matches.reduce((sum, { amount }) => sum + amount, 0)).toBe(quote.subtotal);
  const mendable = ['below_min_order', 'venue_closed'];
  expect(quote.blockers.filter(({ code }) => !mendable.includes(code))).toEqual([]);
}

test("every dinner's quote is the one that checkout gives, and the least of them wins", async () => {
  const plans = fc.sample(fc.noBias(randomVenue), { seed: SEED, numRuns: 8 });
  const street = await openStreet(
    server,
    ...plans.map(({ minOrder, deliveryFee, hours }) => ({ minOrder, deliveryFee, hours })),
  );
  const menus: Awaited<ReturnType<typeof stock>>[] = [];
  for (const [place, venue] of street.entries()) menus.push(await stock(venue, plans[place]!));
  const customer = await server.person();
  const seen = new Set<string>();

  const property = fc.asyncProperty(fc.nat(street.length - 1), randomLines, async (home, asked) => {
    const lines = asked.map(({ dish: place, qty, sauce, extras: count }) => {
      const { dish, sauces, extras } = menus[home]![place]!;
      const options: DishOption[] = [...sauces.slice(sauce, sauce + 1), ...extras.slice(0, count)];
      return line(dish, qty, options);
    });
    const { items, cheapestVenueId } = await compareDinner(customer, lines);

    for (const dinner of items.filter(({ matches }) => matches.some(Boolean))) {
      await expectCheckoutsQuote(
        customer,
        street.find(({ id }) => id === dinner.venue.id)!,
        dinner,
      );
      seen.add(dinner.readiness);
      if (dinner.declinedGift) seen.add('declined gift');
      if (dinner.quote.discount > 0) seen.add('discount');
    }
    const exact = items.filter(({ matches }) => matches.every((one) => one?.likeness === 'same'));
    const blockedBy = (codes: string) =>
      exact.filter(({ quote }) => quote.blockers.map(({ code }) => code).join() === codes);
    const rivals = blockedBy('').length > 0 ? blockedBy('') : blockedBy('venue_closed');
    const winner = rivals.find(({ venue }) => venue.id === cheapestVenueId);
    expect(winner?.quote.total ?? Infinity).toBe(Math.min(...rivals.map((one) => one.quote.total)));
    expect(cheapestVenueId).toBe(rivals.length > 0 ? items[0]?.venue.id : null);
  });
  await fc.assert(property, { seed: SEED, numRuns: 120, unbiased: true });

  // Else the seed would be proving less than it seems to.
  expect([...seen].sort()).toEqual([
    'blocked',
    'declined gift',
    'discount',
    'incomplete',
    'later',
    'now',
    'stand_ins',
  ]);
});
