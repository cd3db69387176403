import { DAY, toIso } from '@yuzhny-stol/contract';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { line, TestVenue } from '../../testing/test-venue';

const server = useTestServer();

/** 15% from 1,000 ₽, and a gift worth 290 ₽ from 1,600 ₽. */
async function discountThenGift(giftPrice = 290) {
  const venue = await TestVenue.open(server, { deliveryFee: 150 });
  const [hundred, cake] = [await venue.dish(100), await venue.dish(giftPrice)];
  const discount = await venue.promotion({ type: 'percent', value: 15, minOrder: 1000 });
  const gift = await venue.promotion({ type: 'gift_dish', giftDishId: cake.id, minOrder: 1600 });
  const customer = await server.person();
  const quote = (subtotal: number, declineGift = false) =>
    venue.quote(customer, [line(hundred, subtotal / 100)], { declineGift });
  return { venue, hundred, cake, discount, gift, quote };
}

test('a hint for a gift that displaces a discount states the true gain and the higher total', async () => {
  const { gift, hundred, quote } = await discountThenGift();
  const { total, hint } = await quote(1500);
  expect(total).toBe(1425);
  expect(hint).toMatchObject({ promotionId: gift.id, missing: 100, gain: 65, total: 1425 + 325 });
  expect(hint?.additions[0]).toMatchObject({ dishId: hundred.id, price: 100, total: 1750 });
  expect((await quote(1600)).total).toBe(1750);
});

test('a hint adds no dish that needs a choice, and a gift comes without its options', async () => {
  const { venue, hundred, cake, quote } = await discountThenGift();
  await venue.group({ Мёд: 0, Орех: 50 }, { min: 1, dishIds: [cake.id] });
  expect((await quote(1500)).hint?.additions).toMatchObject([{ dishId: hundred.id }]);
  expect(await quote(1600)).toMatchObject({
    blockers: [],
    lines: [{ isGift: false }, { isGift: true, priceSnapshot: 290, options: [] }],
  });
});

test('a declined gift is explained by the refusal, reached or not, and by no rival', async () => {
  const { quote } = await discountThenGift();
  for (const subtotal of [1500, 1600]) {
    expect(await quote(subtotal, true)).toMatchObject({
      hint: null,
      offers: [{ standing: 'applied' }, { standing: 'gift_declined', rival: null }],
    });
  }
  expect((await quote(1600)).offers).toMatchObject([
    { standing: 'saves_less', rival: { type: 'gift_dish', saving: 290, total: 1750 } },
    { standing: 'applied', rival: null },
  ]);
});

test('a gift that would lose anyway is not blamed on the refusal', async () => {
  const { quote } = await discountThenGift(120);
  expect((await quote(1600, true)).offers[1]).toMatchObject({
    standing: 'saves_less',
    rival: { type: 'percent', saving: 240 },
  });
});

test("a quote carries the terms that it was priced by, with the checkout's threshold", async () => {
  const { venue, discount, gift, quote } = await discountThenGift();
  await quote(1500);
  await venue.editPromotion(discount, { value: 20 });
  await venue.editPromotion(gift, { startsAt: toIso(server.now + DAY) });
  await venue.edit({ minOrder: 1200 });
  expect((await quote(1500)).offers).toMatchObject([
    { saving: 300, promotion: { value: 20, minOrder: 1000, threshold: 1200 } },
  ]);
});
