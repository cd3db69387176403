import { DAY, endpoints, offerSorts, toIso } from '@yuzhny-stol/contract';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { TestVenue } from '../../testing/test-venue';

const server = useTestServer();
const { stranger } = server;

const feedOf = ({ record: { cityId } }: TestVenue, query: object = {}) =>
  stranger.call(endpoints.promotions, { query: { cityId, ...query } });
const titles = async (venue: TestVenue, query: object) =>
  (await feedOf(venue, query)).items.map(({ title }) => title).join(' ');

test('offers are ranked as checkout ranks them; those out of reach follow, nearest first', async () => {
  const venue = await TestVenue.open(server, { deliveryFee: 150 });
  const free = await TestVenue.open(server, { cityId: venue.record.cityId, minOrder: 300 });
  const ago = (days: number) => toIso(server.now - days * DAY);
  const giftDishId = (await venue.dish(150)).id;
  await venue.promotion({ title: 'gift', type: 'gift_dish', giftDishId, startsAt: ago(3) });
  await venue.promotion({ title: 'younger', type: 'percent', value: 10, minOrder: 100 });
  await venue.promotion({ title: 'elder', type: 'free_delivery', minOrder: 900, startsAt: ago(2) });
  await venue.promotion({ title: 'far', type: 'percent', value: 50, minOrder: 3000 });
  await free.promotion({ title: 'useless', type: 'free_delivery' });
  const endsAt = toIso(server.now + DAY);
  await free.promotion({ title: 'near', type: 'percent', value: 5, minOrder: 1600, endsAt });

  const amount = 1500;
  expect(await titles(venue, { amount })).toBe('elder younger gift near far useless');
  expect(await titles(venue, { amount, sort: 'ending' })).toBe(
    'near elder younger gift far useless',
  );
  for (const query of [{}, { amount, sort: 'threshold' }]) {
    expect(await titles(venue, query)).toBe('gift younger useless elder near far');
  }
  expect((await feedOf(venue, { amount })).items.slice(0, 2)).toMatchObject([
    { standing: 'applied', saving: 150, rival: null },
    { standing: 'saves_less', saving: 150, rival: { type: 'free_delivery', saving: 150 } },
  ]);
});

test('a limit gives the start of the whole feed, and without one it is all there', async () => {
  const venue = await TestVenue.open(server, { deliveryFee: 99 });
  for (let n = 1; n <= 70; n += 1) {
    const endsAt = toIso(server.now + (1 + (n % 5)) * DAY);
    const type = n % 7 ? 'percent' : 'free_delivery';
    await venue.promotion({ type, value: 1 + ((n * 11) % 23), minOrder: (n % 9) * 250, endsAt });
  }
  const counts = { percent: 60, free_delivery: 10, gift_dish: 0 };
  for (const sort of offerSorts) {
    const { items } = await feedOf(venue, { amount: 1234, sort });
    expect(items).toHaveLength(70);
    expect(await feedOf(venue, { amount: 1234, sort, limit: 8 })).toMatchObject({
      items: items.slice(0, 8),
      counts,
    });
  }

  const { items } = await feedOf(venue, { amount: 1234, type: 'free_delivery' });
  const picked = items.slice(2, 5);
  const ids = picked.map(({ id }) => id).join();
  expect(items).toHaveLength(10);
  expect(await feedOf(venue, { amount: 1234, ids })).toMatchObject({ items: picked, counts });
});

test('an offer leaves the feed and "has promotion" while its gift is sold out, or once deleted', async () => {
  const venue = await TestVenue.open(server);
  const gift = await venue.dish(290, { portion: '0,5 л' });
  const { named } = await venue.group({ Лёд: 0 }, { min: 1, dishIds: [gift.id] });
  await venue.promotion({ type: 'gift_dish', giftDishId: gift.id });
  const query = { cityId: venue.record.cityId, hasPromotion: true };
  const listed = async () => {
    const { items, counts } = await feedOf(venue);
    const venues = await stranger.call(endpoints.venues, { query });
    return [items.length, counts.gift_dish, venues.items.length];
  };

  expect((await feedOf(venue)).items).toMatchObject([{ gift: { portion: '0,5 л' } }]);
  for (const setAvailable of [
    (available: boolean) => venue.editDish(gift, { available }),
    (available: boolean) => venue.editOption(named.Лёд, { available }),
  ]) {
    await setAvailable(false);
    expect(await listed()).toEqual([0, 0, 0]);
    await setAvailable(true);
    expect(await listed()).toEqual([1, 1, 1]);
  }
  await venue.operator.call(endpoints.removeDish, { params: gift });
  expect(await listed()).toEqual([0, 0, 0]);
});
