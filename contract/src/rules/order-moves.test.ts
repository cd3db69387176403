import { expect, test } from 'vitest';
import { comesAfter, isLiveStatus, movesOpenTo, orderStatuses, type Mover } from './order-moves';

const allMovesOf = (mover: Mover) =>
  orderStatuses.flatMap((from) => movesOpenTo(mover, from).map((to) => `${from} → ${to}`));

test('an operator accepts or rejects, and then can only carry on to delivery', () => {
  expect(allMovesOf('operator')).toEqual([
    'submitted → accepted',
    'submitted → rejected',
    'accepted → cooking',
    'cooking → on_way',
    'on_way → delivered',
  ]);
});

test('the customer and the deadline act only on an unanswered order', () => {
  expect(allMovesOf('customer')).toEqual(['submitted → cancelled']);
  expect(allMovesOf('deadline')).toEqual(['submitted → rejected']);
});

test('an order is live until it ends, and a phone stub never is', () => {
  expect(orderStatuses.filter(isLiveStatus)).toEqual([
    'submitted',
    'accepted',
    'cooking',
    'on_way',
  ]);
});

test('a late reply can be told from a new one, also when statuses were missed', () => {
  expect(comesAfter('delivered', 'submitted')).toBe(true);
  expect(comesAfter('cancelled', 'submitted')).toBe(true);
  expect(comesAfter('accepted', 'cooking')).toBe(false);
  expect(comesAfter('cooking', 'cooking')).toBe(false);
  expect(comesAfter('rejected', 'accepted')).toBe(false);
});
