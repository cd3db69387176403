import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstInOrder } from './first-in-order';

test('it gives the start of the sorted list, with equals in the order given', () => {
  const limit = fc.oneof(fc.integer({ min: 1, max: 12 }), fc.constant(Infinity));
  const property = fc.property(fc.array(fc.nat(9), { size: 'medium' }), limit, (ranks, count) => {
    const items = ranks.map((rank, place) => ({ rank, place }));
    const order = (a: { rank: number }, b: { rank: number }) => a.rank - b.rank;
    expect(firstInOrder(items, order, count)).toEqual(items.toSorted(order).slice(0, count));
  });
  fc.assert(property, { seed: 14, numRuns: 300 });
});
