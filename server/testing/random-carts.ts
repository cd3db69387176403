import { promotionTypes } from '@yuzhny-stol/contract';
import fc from 'fast-check';

/** Round figures half of the time, so that ties and exact thresholds do come up. */
const roubles = (least: number, most: number) =>
  fc.oneof(
    fc.integer({ min: least, max: most }),
    fc.integer({ min: Math.ceil(least / 50), max: most / 50 }).map((steps) => steps * 50),
  );
const mostly = fc.nat(5).map((roll) => roll > 0);

const GROUPS = [0, 1];
const OPTIONS = [0, 1, 2];

const randomGroup = fc.record({
  min: fc.constantFrom(0, 0, 1),
  max: fc.constantFrom(1, 3, 3),
  options: fc.array(
    fc.record({ price: fc.oneof(fc.constant(0), roubles(1, 200)), available: mostly }),
    {
      minLength: OPTIONS.length,
      maxLength: OPTIONS.length,
    },
  ),
});

/** A venue's terms, menu and promotions, and a cart. Dishes, groups and options are named by place. */
export const randomScene = fc.noBias(
  fc.integer({ min: 1, max: 6 }).chain((menuSize) =>
    fc.record({
      minOrder: fc.oneof(fc.constant(0), roubles(0, 1000)),
      deliveryFee: fc.oneof(fc.constantFrom(0, 150), roubles(0, 300)),
      groups: fc.tuple(...GROUPS.map(() => randomGroup)),
      dishes: fc.array(
        fc.record({
          price: roubles(1, 600),
          pointsPrice: roubles(1, 50),
          available: mostly,
          groups: fc.subarray(GROUPS),
        }),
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
          /** For each of the venue's groups. `picksOf` leaves those that the line can have. */
          picks: fc.tuple(...GROUPS.map(() => fc.shuffledSubarray(OPTIONS))),
        }),
        { minLength: 1, maxLength: 5 },
      ),
      declineGift: fc.boolean(),
    }),
  ),
);
export type Scene = typeof randomScene extends fc.Arbitrary<infer Value> ? Value : never;

/** The line's options: of its dish's groups only, and free ones only for points. */
export function picksOf(scene: Scene, { dish, picks, paidWithPoints }: Scene['lines'][number]) {
  return scene.dishes[dish]!.groups.flatMap((group) =>
    picks[group]!.map((option) => ({ group, option, ...scene.groups[group]!.options[option]! })),
  ).filter(({ price }) => !paidWithPoints || price === 0);
}

export function isInStock(scene: Scene, place: number): boolean {
  const { available, groups } = scene.dishes[place]!;
  const required = groups.map((group) => scene.groups[group]!).filter(({ min }) => min > 0);
  return available && required.every(({ options }) => options.some((option) => option.available));
}
