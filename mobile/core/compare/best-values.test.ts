import { bestValues, differ } from './best-values';

test.each([
  ['the lowest', [800, 0, 600], 'lower', [false, true, false]],
  ['the highest', [4.4, 4.7, 3], 'higher', [false, true, false]],
  ['both of a tie', [150, 99, 99], 'lower', [false, true, true]],
  ['none when all are equal', [45, 45, 45], 'lower', [false, false, false]],
  ['never an unknown value', [null, 500, 400], 'lower', [false, false, true]],
  ['not a value with nothing to beat', [1.2, null, undefined], 'higher', [false, false, false]],
] as const)('marks %s', (_case, values, better, marks) => {
  expect(bestValues(values, better)).toEqual(marks);
});

test('a row differs as soon as one cell does', () => {
  expect(differ(['Суши', 'Суши', 'Суши'])).toBe(false);
  expect(differ(['Суши', 'Суши', 'Пицца'])).toBe(true);
});
