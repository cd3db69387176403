import { promotionTypes } from '@yuzhny-stol/contract';
import fc from 'fast-check';

/** Round figures half of the time, so that ties and exact thresholds do come up. */
const roubles = (least: number, most: number) =>
  fc.oneof(
    fc.integer({ min: least, max: most }),
    fc.integer({ min: Math.ceil(least / 50), max: most / 50 }).map((steps) => steps * 50),
  );
const mostly = fc.nat(5).map((roll) => roll > 0);

/** A venue's terms, menu and promotions, and a cart. Dishes are named by their place in the menu. */
export const randomScene = fc.noBias(
  fc.integer({ min: 1, max: 6 }).chain((menuSize) =>
    fc.record({
      minOrder: fc.oneof(fc.constant(0), roubles(0, 1000)),
      deliveryFee: fc.oneof(fc.constantFrom(0, 150), roubles(0, 300)),
      dishes: fc.array(
        fc.record({ price: roubles(1, 600), pointsPrice: roubles(1, 50), available: mostly }),
        { minLength: menuSize, maxLength: menuSize },
      ),
      promotions: fc.array(
        fc.record({
          type: fc.constantFrom(...promotionTypes),
          value: fc.oneof(fc.constant(10), fc.integer({ min: 1, max: 100 })),
          gift: fc.nat(menuSize - 1),
          minOrder: roubles(0, 2500),
          /** Each lasts three days, so some have ended and some are yet to start. */
          startsInDays: fc.integer({ min: -3, max: 1 }),
        }),
        { maxLength: 6 },
      ),
      lines: fc.array(
        fc.record({
          dish: fc.nat(menuSize - 1),
          qty: fc.integer({ min: 1, max: 4 }),
          paidWithPoints: mostly.map((paid) => !paid),
        }),
        { minLength: 1, maxLength: 5 },
      ),
      declineGift: fc.boolean(),
    }),
  ),
);
export type Scene = typeof randomScene extends fc.Arbitrary<infer Value> ? Value : never;
