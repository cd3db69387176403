import { hintedTotal } from './hinted-total';

test.each([
  ['a fall that no dish gives is told as the rise it is', 1400, [1530, 1490], 1490],
  ['a fall is the one that the best dish gives', 1400, [1430, 1530], 1430],
  ['a rise is told at the threshold', 1500, [1620], 1500],
  ['with no dish to suggest, there is only the threshold', 1400, [], 1400],
])('from a total of 1460, %s', (_, total, totals, told) => {
  const additions = totals.map((withDish) => ({ total: withDish }));
  expect(hintedTotal({ total, additions }, 1460)).toBe(told);
});
