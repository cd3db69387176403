import { cashSumsAbove, changeDue } from './cash-sums';

test.each([
  [450, [500, 1000, 2000, 5000]],
  [1000, [2000, 5000]],
  [2300, [2500, 3000, 4000, 5000]],
])('%i may be paid with %j', (total, sums) => {
  expect(cashSumsAbove(total)).toEqual(sums);
});

test('a sum that the total has outgrown is not sent', () => {
  expect([changeDue(1000, 990), changeDue(1000, 1010)]).toEqual([1000, undefined]);
});
