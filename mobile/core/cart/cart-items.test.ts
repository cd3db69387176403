import { toCartItem, withPaymentSwitched } from './cart-items';
import { pointsLeft, portionsToCover } from './cart-points';

const borscht = { id: 'borscht', name: 'Борщ', price: 450, pointsPrice: 300 };
const pie = toCartItem({ id: 'pie', name: 'Пирог', price: 200, pointsPrice: null });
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
