import { DAY, endpoints, toIso, type PromotionDraft } from '@yuzhny-stol/contract';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { TestVenue } from '../../testing/test-venue';

const server = useTestServer();

function request(venue: TestVenue, fields: Partial<PromotionDraft>, replaces?: string) {
  const life = { startsAt: toIso(server.now - DAY), endsAt: toIso(server.now + 7 * DAY) };
  return {
    params: { id: venue.id },
    query: { replaces },
    body: { title: 'Черновик', ...life, ...fields },
  };
}

const preview = (...[venue, ...rest]: Parameters<typeof request>) =>
  venue.operator.call(endpoints.previewPromotion, request(venue, ...rest));

test('a preview stores nothing, and is what customers get once it is saved', async () => {
  const venue = await TestVenue.open(server, { minOrder: 1200, deliveryFee: 150 });
  const gift = await venue.dish(290);
  const draft = { title: 'Морс', type: 'gift_dish', giftDishId: gift.id, value: 5 } as const;
  const { promotion, amount, offer, warning } = await preview(venue, draft);
  const feed = () =>
    server.stranger.call(endpoints.promotions, { query: { cityId: venue.record.cityId, amount } });

  expect({ amount, warning }).toEqual({ amount: 1200, warning: null });
  expect((await feed()).items).toEqual([]);

  const { id } = await venue.promotion(draft);
  expect((await feed()).items).toMatchObject([
    { ...promotion, ...offer, id, promotionId: id, winnerWhenReached: id },
  ]);
});

test('it warns of free delivery where delivery is free', async () => {
  const venue = await TestVenue.open(server);
  const { warning } = await preview(venue, { type: 'free_delivery' });
  expect(warning).toEqual({ code: 'delivery_is_free' });
});

test("it warns of a gift that is sold out or off the menu, and refuses another venue's", async () => {
  const venue = await TestVenue.open(server);
  const soldOut = await venue.dish(90, { available: false });
  const removed = await venue.dish(90);
  await venue.operator.call(endpoints.removeDish, { params: { id: removed.id } });
  for (const { id } of [soldOut, removed]) {
    const { warning } = await preview(venue, { type: 'gift_dish', giftDishId: id });
    expect(warning).toEqual({ code: 'gift_sold_out' });
  }

  const other = await TestVenue.open(server);
  const foreign = request(other, { type: 'gift_dish', giftDishId: soldOut.id });
  expect(await other.operator.refusal(endpoints.previewPromotion, foreign)).toMatchObject({
    details: { problems: [{ field: 'giftDishId', rule: 'other_venue' }] },
  });
});

test('a rival is any running promotion but the one that is being edited', async () => {
  const venue = await TestVenue.open(server);
  const stored = await venue.promotion({ title: 'Весна', type: 'percent', value: 15 });
  const beaten = { code: 'always_beaten', rivalTitles: ['Весна'] };
  const lower = { type: 'percent', value: 10 } as const;

  expect((await preview(venue, lower)).warning).toEqual(beaten);
  expect((await preview(venue, { ...lower, value: 15 })).warning).toEqual(beaten);
  expect((await preview(venue, lower, stored.id)).warning).toBeNull();

  await venue.editPromotion(stored, { active: false });
  expect((await preview(venue, lower)).warning).toBeNull();
});
