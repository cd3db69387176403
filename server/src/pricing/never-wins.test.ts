import {
  DAY,
  isPromotionLive,
  promotionTypes,
  toIso,
  type PromotionListing,
  type PromotionType,
} from '@yuzhny-stol/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bestDeal } from './best-deal';
import { whyNeverWins } from './never-wins';

const venue = { minOrder: 0, deliveryFee: 150 };

/** `worth` is the percent or the gift's price. Days count from now, which is 0. */
function offer(type: PromotionType, worth: number, threshold: number, from = 0, to = 7) {
  const id = `${type} ${worth} from ${threshold}`;
  const gift = { id, name: 'Морс', portion: null, price: worth, photoUrl: null, available: true };
  return {
    id,
    venueId: 'venue',
    title: id,
    type,
    value: type === 'percent' ? worth : null,
    giftDishId: type === 'gift_dish' ? id : null,
    gift: type === 'gift_dish' ? gift : null,
    minOrder: threshold,
    threshold,
    startsAt: toIso(from * DAY),
    endsAt: toIso(to * DAY),
    active: true,
  } as PromotionListing;
}

const tenPercent = offer('percent', 10, 1000);
const freeDelivery = offer('free_delivery', 0, 1000);

test.each([
  ['has no rivals', tenPercent, []],
  ['is alone below a better one', tenPercent, [offer('percent', 15, 1001)]],
  ['outgrows a fixed saving', tenPercent, [freeDelivery]],
  [
    'wins only just before a better one joins',
    tenPercent,
    [freeDelivery, offer('percent', 20, 1511)],
  ],
  ['outlives a better one', tenPercent, [offer('percent', 15, 0, 0, 6)]],
  ['starts before a better one', tenPercent, [offer('percent', 15, 0, 1, 9)]],
  ['loses only to a gift, which can be declined', freeDelivery, [offer('gift_dish', 400, 0)]],
])('no warning for an offer that %s', (_case, promotion, rivals) => {
  expect(whyNeverWins(venue, promotion, rivals, 0)).toBeNull();
});

test.each([
  ['a greater percent', tenPercent, [offer('percent', 15, 1000)]],
  ['a percent that is worth more at its threshold', freeDelivery, [offer('percent', 20, 500)]],
  ['a dearer gift', offer('gift_dish', 200, 900), [offer('gift_dish', 300, 900)]],
  ['two that share the amounts', tenPercent, [offer('percent', 20, 1400), freeDelivery]],
  [
    'two that share the days',
    tenPercent,
    [offer('percent', 15, 0, 0, 3), offer('percent', 20, 0, 3, 7)],
  ],
])('an offer is always beaten by %s', (_case, promotion, rivals) => {
  expect(whyNeverWins(venue, promotion, rivals, 0)).toEqual({
    code: 'always_beaten',
    rivalTitles: rivals.map(({ title }) => title),
  });
});

test('days that have passed do not count', () => {
  const rival = offer('percent', 15, 0, 1, 9);
  expect(whyNeverWins(venue, tenPercent, [rival], 2 * DAY)?.code).toBe('always_beaten');
  expect(whyNeverWins(venue, tenPercent, [], 7 * DAY)).toEqual({ code: 'already_over' });
});

test('it warns exactly when trying every subtotal on every day finds no win', () => {
  const randomOffer = fc
    .tuple(
      fc.constantFrom(...promotionTypes),
      fc.integer({ min: 2, max: 6 }),
      fc.integer({ min: 1, max: 8 }),
      fc.nat(1),
      fc.integer({ min: 2, max: 3 }),
    )
    .map(([type, worth, threshold, from, to]) =>
      offer(type, worth * (type === 'percent' ? 10 : 50), threshold * 100, from, to),
    );
  const subtotals = Array.from({ length: 1000 }, (_, index) => index);
  const outcomes = new Set<boolean>();

  fc.assert(
    fc.property(randomOffer, fc.array(randomOffer, { maxLength: 5 }), (promotion, rivals) => {
      const wins = [0, 1, 2].some((day) => {
        const promotions = [promotion, ...rivals].filter((one) => isPromotionLive(one, day * DAY));
        return subtotals.some((subtotal) =>
          [false, true].some(
            (declineGift) =>
              bestDeal({ ...venue, promotions }, subtotal, declineGift).promotion === promotion,
          ),
        );
      });
      outcomes.add(wins);
      expect(whyNeverWins(venue, promotion, rivals, 0) === null).toBe(wins);
    }),
    { seed: 4, numRuns: 300 },
  );
  expect(outcomes.size).toBe(2);
});
