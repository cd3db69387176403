import { expect, test } from 'vitest';
import type { OptionGroup } from '../records/options';
import {
  basePrice,
  dishCards,
  isSoldOut,
  pointsCanBuy,
  readChoice,
  unitPrice,
} from './dish-choices';

/** An option is `name:price`, with `!` after it when sold out. */
function group(min: number, max: number, ...written: string[]): OptionGroup {
  const options = written.map((text) => {
    const [name = '', price = ''] = text.split(':');
    return { id: name, name, price: parseInt(price), available: !price.endsWith('!') };
  });
  return { id: written.join(), venueId: 'venue', name: 'Group', min, max, options };
}

test('dishes of one category with one name are one card, cheapest size first', () => {
  const cards = dishCards([
    { categoryId: 'pizza', name: 'Сырный цыплёнок', price: 690 },
    { categoryId: 'pizza', name: 'Маргарита', price: 450 },
    { categoryId: 'rolls', name: 'Сырный цыплёнок', price: 380 },
    { categoryId: 'pizza', name: 'сырныи\u0306\u00A0 цыпленок', price: 490 },
  ]);
  expect(cards.map((sizes) => sizes.map(({ price }) => price))).toEqual([[490, 690], [450], [380]]);
});

test.each([
  [group(0, 1, 'cheese:50!'), false, true],
  [group(1, 1, 'udon:0', 'soba:0!'), false, true],
  [group(1, 1, 'udon:0!', 'glass:30'), false, false],
  [group(2, 2, 'udon:0', 'soba:0!'), true, false],
])('stock and points follow the required groups, case %#', (required, soldOut, forPoints) => {
  const dish = { available: true, pointsPrice: 500 };
  expect([isSoldOut(dish, [required]), pointsCanBuy(dish, [required])]).toEqual([
    soldOut,
    forPoints,
  ]);
});

test("a choice is read in the menu's order, with what is stray and what is unmet", () => {
  const base = group(1, 1, 'udon:0', 'soba:0');
  const extras = group(0, 1, 'egg:40', 'tofu:90');
  const { options, strayIds, unmet } = readChoice(
    [base, extras],
    ['tofu', 'cheese', 'egg', 'tofu'],
  );
  expect([options.map(({ id }) => id), strayIds, unmet]).toEqual([
    ['egg', 'tofu'],
    ['cheese'],
    [base, extras],
  ]);
  expect(unitPrice({ price: 290 }, options)).toBe(420);
  expect(basePrice({ priceSnapshot: 420, options })).toBe(290);
  expect(readChoice([base, extras], ['soba']).unmet).toEqual([]);
});
