import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PricedMenu } from './priced-menu';

const seed = 20270106;
const dish = fc.record({
  id: fc.uuid(),
  name: fc.string({ unit: 'grapheme', maxLength: 120 }),
  price: fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 100_000 })),
  pointsPrice: fc.option(fc.integer({ min: 1, max: 100_000 })),
  available: fc.boolean(),
});
const menus = fc.uniqueArray(dish, { selector: ({ id }) => id, maxLength: 40 });

test('a menu gives back each dish as it was, and no other', () => {
  fc.assert(
    fc.property(menus, (dishes) => {
      const [stranger, ...own] = dishes;
      const menu = new PricedMenu(own);
      expect(own.map(({ id }) => menu.find(id))).toEqual(own);
      if (stranger) expect(menu.find(stranger.id)).toBeUndefined();
    }),
    { seed },
  );
});

test('available dishes come cheapest first, and in menu order at one price', () => {
  fc.assert(
    fc.property(menus, fc.integer({ min: 0, max: 6 }), (dishes, least) => {
      const expected = dishes
        .filter(({ available, price }) => available && price >= least)
        .sort((a, b) => a.price - b.price)
        .map(({ id, price }) => ({ id, price }));
      expect([...new PricedMenu(dishes).availableFrom(least)]).toEqual(expected);
    }),
    { seed },
  );
});

test('an id that spells a name, or straddles two fields, finds no dish', () => {
  const id = '01020304-0506-0708-090a-0b0c0d0e0f10';
  const menu = new PricedMenu([
    { id, name: 'AAAAAAAAAAAAAAAA', price: 17, pointsPrice: null, available: true },
  ]);
  expect(menu.find('41414141-4141-4141-4141-414141414141')).toBeUndefined();
  expect(menu.find('02030405-0607-0809-0a0b-0c0d0e0f1011')).toBeUndefined();
});
