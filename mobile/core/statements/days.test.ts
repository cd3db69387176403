import type { Statement } from '@yuzhny-stol/contract';
import { dailyTotals, rangeProblem } from './days';

test('a day without orders keeps its place in the chart', () => {
  const statement = { days: [{ date: '2027-03-01', total: 900 }] } as Statement;
  expect(dailyTotals(statement, { from: '2027-02-27', to: '2027-03-02' })).toEqual([0, 0, 900, 0]);
});

test.each([
  ['2028-01-01', '2028-12-31', undefined],
  ['2028-01-01', '2029-01-01', 'tooLong'],
  ['2027-03-02', '2027-03-01', 'reversed'],
  ['0002-03-01', '2027-03-01', 'incomplete'],
])('from %s to %s: %s', (from, to, problem) => expect(rangeProblem({ from, to })).toBe(problem));
