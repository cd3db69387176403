import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isSameLine, mergeLines } from './cart-lines';

const anyLine = fc.record(
  {
    dishId: fc.constantFrom('pizza', 'wok'),
    paidWithPoints: fc.boolean(),
    optionIds: fc.array(fc.constantFrom('cheese', 'bacon'), { maxLength: 3 }),
    qty: fc.integer({ min: 1, max: 9 }),
  },
  { requiredKeys: ['dishId', 'paidWithPoints', 'qty'] },
);

test('two lines are one when dish, way of paying and set of options agree', () => {
  const agree = fc.property(anyLine, anyLine, (a, b) => {
    const sameOptions = ['cheese' as const, 'bacon' as const].every(
      (id) => !!a.optionIds?.includes(id) === !!b.optionIds?.includes(id),
    );
    expect(isSameLine(a, b)).toBe(
      a.dishId === b.dishId && a.paidWithPoints === b.paidWithPoints && sameOptions,
    );
  });
  fc.assert(agree, { seed: 2027, numRuns: 500 });
});

test('merging leaves each line once, where it first stood, with all its quantity', () => {
  const merges = fc.property(fc.array(anyLine), (lines) => {
    const firsts = lines.filter((line) => lines.find((other) => isSameLine(other, line)) === line);
    const total = (line: (typeof lines)[0]) =>
      lines.reduce((sum, other) => sum + (isSameLine(other, line) ? other.qty : 0), 0);
    expect(mergeLines(lines)).toEqual(firsts.map((line) => ({ ...line, qty: total(line) })));
  });
  fc.assert(merges, { seed: 2027 });
});
