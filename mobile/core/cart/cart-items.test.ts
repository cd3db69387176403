import { lineKey, type Blocker } from '@yuzhny-stol/contract';
import { groupOf } from '@/testing/menu';
import { toCartItem, withItem, withLineReplaced, withPaymentSwitched } from './cart-items';
import { pointsLeft, portionsToCover } from './cart-points';
import { stillOnMenu } from './mend-items';

const borscht = { id: 'borscht', name: 'Борщ', portion: null, price: 450, pointsPrice: 300 };
const pie = toCartItem({ id: 'pie', name: 'Пирог', portion: null, price: 200, pointsPrice: null });
const paid = (qty: number) => toCartItem(borscht, qty);
const forPoints = (qty: number) => toCartItem(borscht, qty, true);

test('a line switched whole keeps its place, and one switched in part splits', () => {
  expect(withPaymentSwitched([paid(3), pie], paid(3), 3)).toEqual([forPoints(3), pie]);
  expect(withPaymentSwitched([paid(3), pie], paid(3), 1)).toEqual([paid(2), pie, forPoints(1)]);
});

test('a switched line joins its twin, within the limit', () => {
  expect(withPaymentSwitched([paid(2), forPoints(1)], forPoints(1), 1)).toEqual([paid(3)]);
  expect(withPaymentSwitched([paid(99), forPoints(1)], forPoints(1), 1)).toBe('quantity');
});

test('a second tap on a line that has already moved adds nothing', () => {
  expect(withPaymentSwitched([forPoints(1)], paid(1), 1)).toEqual([forPoints(1)]);
});

test('an overdrawn balance is mended with the fewest portions', () => {
  const items = [forPoints(5), pie];
  expect(pointsLeft(items, 1000)).toBe(-500);
  expect(portionsToCover(items, 500)).toEqual({ item: forPoints(5), qty: 2 });
});

describe('with options', () => {
  const { options } = groupOf('К супу', [0, 2], { Сало: 120, Лук: 45 });
  const full = toCartItem(borscht, 1, false, options);
  const withLard = toCartItem(borscht, 1, false, options.slice(0, 1));

  test('the same picks in another order are one line, and other picks are a second', () => {
    const reversed = toCartItem(borscht, 2, false, [...options].reverse());
    expect(withItem([full], reversed)).toMatchObject([{ qty: 3, price: 615 }]);
    expect(withItem([full], paid(1))).toEqual([full, paid(1)]);
  });

  test('an edited line keeps its place, or joins the line that it has become', () => {
    expect(withLineReplaced([full, pie], full, withLard)).toEqual([withLard, pie]);
    expect(withLineReplaced([full, pie, paid(2)], full, paid(1))).toEqual([pie, paid(3)]);
  });

  test('what is gone leaves the cart: a dish whole, an option from its own line alone', () => {
    const line = { dishId: 'borscht', lineKey: lineKey(full), optionId: 'К супу/Лук', name: null };
    const blockers: Blocker[] = [
      { code: 'option_unavailable', reason: 'removed', ...line },
      { code: 'dish_unavailable', reason: 'sold_out', dishId: 'pie', name: 'Пирог' },
      { code: 'dish_unavailable', reason: 'not_for_points', dishId: 'borscht', name: 'Борщ' },
    ];
    expect(stillOnMenu([full, pie, paid(1), forPoints(2)], blockers)).toEqual([withLard, paid(3)]);
  });
});
