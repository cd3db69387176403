import { DAY, endpoints, isGiftSoldOut, toIso, type OptionGroup } from '@yuzhny-stol/contract';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { expectSoundBooks } from '../../testing/audit';
import { picksOf, randomScene } from '../../testing/random-carts';
import { useTestServer, type Person } from '../../testing/test-server';
import { line, pointsLine, TestVenue } from '../../testing/test-venue';

const server = useTestServer();
let customer: Person;
beforeEach(async () => void (customer = await server.person()));
afterEach(() => expectSoundBooks(server));

test('a dish priced 450, with no fee and no promotion, costs 450', async () => {
  const venue = await TestVenue.open(server);
  const order = await venue.order(customer, [line(await venue.dish(450))]);
  expect(order).toMatchObject({ subtotal: 450, discount: 0, deliveryFee: 0, total: 450 });
});

describe('1200 of food, a fee of 150 and 10% from 1000', () => {
  async function scene() {
    const venue = await TestVenue.open(server, { deliveryFee: 150 });
    const dish = await venue.dish(300);
    const percent = await venue.promotion({ type: 'percent', value: 10, minOrder: 1000 });
    return { venue, dish, percent, cart: [line(dish, 4)] };
  }

  async function sceneWithGift() {
    const { venue, cart } = await scene();
    const free = await venue.promotion({ type: 'free_delivery', minOrder: 1000 });
    const gift = await venue.dish(290);
    const offer = await venue.promotion({ type: 'gift_dish', giftDishId: gift.id, minOrder: 1200 });
    const byDelivery = {
      promotionId: free.id,
      total: 1200,
      blockers: [],
      lines: [{ isGift: false }],
    };
    return { venue, cart, gift, offer, byDelivery };
  }

  test('give a discount of 120, a total of 1230 and 61 points', async () => {
    const { venue, cart, percent } = await scene();
    expect(await venue.order(customer, cart)).toMatchObject({
      discount: 120,
      total: 1230,
      pointsEarned: 61,
      promotionId: percent.id,
    });
  });

  test('lose to free delivery, which leaves the discount at 0', async () => {
    const { venue, cart } = await scene();
    await venue.promotion({ type: 'free_delivery', minOrder: 1000 });
    expect(await venue.order(customer, cart)).toMatchObject({
      discount: 0,
      deliveryFee: 0,
      venueDeliveryFee: 150,
      total: 1200,
    });
  });

  test('and free delivery both lose to a gift priced 290, and the quote states the trade', async () => {
    const { venue, cart, gift } = await sceneWithGift();
    expect(await venue.quote(customer, cart)).toMatchObject({
      total: 1350,
      totalWithoutGift: 1200,
    });
    expect(await venue.order(customer, cart)).toMatchObject({
      discount: 0,
      total: 1350,
      lines: [{ isGift: false }, { dishId: gift.id, isGift: true, amount: 0, priceSnapshot: 290 }],
    });
  });

  test('fall back to free delivery when the gift is declined, sold out or removed', async () => {
    const { venue, cart, gift, offer, byDelivery } = await sceneWithGift();
    const expectFallback = async (standing: string, declineGift = false) => {
      const quote = await venue.quote(customer, cart, { declineGift });
      expect(quote).toMatchObject(byDelivery);
      expect(quote.offers.at(-1)).toMatchObject({ promotionId: offer.id, standing });
    };
    await expectFallback('gift_declined', true);
    await venue.editDish(gift, { available: false });
    await expectFallback('gift_sold_out');
    await venue.editDish(gift, { available: true });
    await venue.operator.call(endpoints.removeDish, { params: gift });
    await expectFallback('gift_sold_out');
  });

  test.each([
    ['free delivery', -2],
    ['the percent', -0.5],
  ])('tie with free delivery at 1500, and %s wins by starting earlier', async (winner, days) => {
    const { venue, dish, percent } = await scene();
    const startsAt = toIso(server.now + days * DAY);
    const free = await venue.promotion({ type: 'free_delivery', startsAt });
    expect(await venue.quote(customer, [line(dish, 5)])).toMatchObject({
      total: 1500,
      promotionId: (winner === 'free delivery' ? free : percent).id,
    });
  });

  test('beat an older gift of the same worth, because their total is lower', async () => {
    const { venue, cart, percent } = await scene();
    const giftDishId = (await venue.dish(120)).id;
    await venue.promotion({ type: 'gift_dish', giftDishId, startsAt: toIso(server.now - 2 * DAY) });
    expect((await venue.quote(customer, cart)).promotionId).toBe(percent.id);
  });
});

test.each([
  [700, 1, 35, 245],
  [199, 7, 10, 139],
])('%i × %i at %i percent gives a discount of %i', async (price, qty, value, discount) => {
  const venue = await TestVenue.open(server);
  await venue.promotion({ type: 'percent', value });
  const quote = await venue.quote(customer, [line(await venue.dish(price), qty)]);
  expect(quote.discount).toBe(discount);
});

test('a saving of 0 is never applied', async () => {
  const venue = await TestVenue.open(server);
  await venue.promotion({ type: 'free_delivery' });
  await venue.promotion({ type: 'percent', value: 1 });
  expect(await venue.quote(customer, [line(await venue.dish(99))])).toMatchObject({
    promotionId: null,
    offers: [{ standing: 'saves_nothing' }, { standing: 'saves_nothing' }],
  });
});

test('a cart cut from 1200 to 900 loses free delivery, and a points dish does not bring it back', async () => {
  const venue = await TestVenue.open(server, { deliveryFee: 150 });
  const dish = await venue.dish(300, { pointsPrice: 100 });
  await venue.promotion({ type: 'free_delivery', minOrder: 1000 });
  expect((await venue.quote(customer, [line(dish, 4)])).total).toBe(1200);
  expect(await venue.quote(customer, [line(dish, 3), pointsLine(dish)])).toMatchObject({
    total: 1050,
    hint: { missing: 100, saving: 150, total: 1000, additions: [{ qty: 1, total: 1200 }] },
  });
});

test('neither the fee nor a points dish counts toward the minimum, and each venue has its own', async () => {
  const venue = await TestVenue.open(server, { minOrder: 800, deliveryFee: 200 });
  const cart = [
    line(await venue.dish(600)),
    pointsLine(await venue.dish(400, { pointsPrice: 400 })),
  ];
  const short = { code: 'below_min_order', missing: 200 };
  expect(await venue.quote(customer, cart)).toMatchObject({ total: 800, blockers: [short] });
  expect(
    await customer.refusal(endpoints.placeOrder, await venue.submission(customer, cart)),
  ).toMatchObject({ status: 422, code: short.code, details: short });

  const other = await TestVenue.open(server, { minOrder: 500 });
  expect((await other.order(customer, [line(await other.dish(600))])).total).toBe(600);
});

test('the minimum is held against the subtotal before the discount', async () => {
  const venue = await TestVenue.open(server, { minOrder: 1000 });
  await venue.promotion({ type: 'percent', value: 10 });
  expect((await venue.order(customer, [line(await venue.dish(1000))])).total).toBe(900);
});

test('the quote, the order, the feed and the estimate agree on any cart', async () => {
  let placed = 0;
  const agree = fc.asyncProperty(randomScene, async (scene) => {
    const { minOrder, deliveryFee, declineGift } = scene;
    const venue = await TestVenue.open(server, { minOrder, deliveryFee });
    const ids: string[] = [];
    const groups: OptionGroup[] = [];
    for (const { options, ...bounds } of scene.groups) {
      const named = options.map((option, place) => ({ ...option, name: `Вариант ${place}` }));
      groups.push(await venue.group({}, { ...bounds, options: named }));
    }
    for (const dish of scene.dishes) {
      const optionGroupIds = dish.groups.map((place) => groups[place]!.id);
      ids.push((await venue.dish(dish.price, { ...dish, optionGroupIds })).id);
    }
    for (const { startsInDays, gift, ...terms } of scene.promotions) {
      const start = server.now + startsInDays * DAY;
      const dates = { startsAt: toIso(start), endsAt: toIso(start + 3 * DAY) };
      await venue.promotion({ ...terms, ...dates, giftDishId: ids[gift] });
    }
    const buyer = await server.person();
    const lines = scene.lines.map((chosen) => ({
      ...chosen,
      dishId: ids[chosen.dish]!,
      optionIds: picksOf(scene, chosen).map(
        ({ group, option }) => groups[group]!.options[option]!.id,
      ),
    }));
    const quote = await venue.quote(buyer, lines);

    const query = { cityId: venue.record.cityId, venueIds: venue.id, amount: quote.subtotal };
    const feed = await server.stranger.call(endpoints.promotions, { query });
    const listed = quote.offers.filter(({ promotion }) => !isGiftSoldOut(promotion));
    expect(feed.items).toHaveLength(listed.length);
    for (const { promotion, ...offer } of listed) {
      expect(feed.items.find(({ id }) => id === offer.promotionId)).toMatchObject(offer);
    }
    const [column] = (await server.stranger.call(endpoints.compare, { query })).items;
    const { blockers, pointsSpent, ...money } = column!.estimate!;
    expect(quote).toMatchObject(money);
    expect(blockers).toEqual(quote.blockers.filter((blocker) => !('dishId' in blocker)));

    const blockedIds = quote.blockers.map((blocker) => 'dishId' in blocker && blocker.dishId);
    const rest = lines.filter(({ dishId }) => !blockedIds.includes(dishId));
    if (rest.length === 0) return;
    const seen = await venue.quote(buyer, rest, { declineGift });
    if (seen.blockers.length > 0) return;
    const receipt = Object.entries(seen).filter(
      ([field]) => field in endpoints.order.response.shape,
    );
    const order = await venue.order(buyer, rest, { declineGift });
    expect(order).toMatchObject({ ...Object.fromEntries(receipt), declineGift });
    expect(await buyer.call(endpoints.order, { params: order })).toEqual(order);
    placed += 1;
  });
  await fc.assert(agree, { seed: 2027, numRuns: 40, endOnFailure: true });
  expect(placed).toBeGreaterThan(10);
});
