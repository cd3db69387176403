import { expect, test } from 'vitest';
import { cartReadiness, findCheapest, type Readiness } from './cheapest';

function judge(...entries: [Readiness, number][]) {
  const { winners, margin } = findCheapest(
    entries.map(([readiness, total], place) => ({ readiness, total, place })),
  );
  return { places: winners.map(({ place }) => place), margin };
}

test('the margin is the distance to the next that competes', () => {
  expect(judge(['now', 1720], ['stand_ins', 1700], ['now', 1630])).toEqual({
    places: [2],
    margin: 90,
  });
});

test('those that tie win together', () => {
  expect(judge(['now', 500], ['now', 600], ['now', 500])).toEqual({ places: [0, 2], margin: 100 });
  expect(judge(['now', 500], ['now', 500])).toEqual({ places: [0, 1], margin: null });
});

test('closed venues compete only when no open one can', () => {
  expect(judge(['later', 400], ['now', 900])).toEqual({ places: [1], margin: null });
  expect(judge(['later', 400], ['later', 450], ['blocked', 1])).toEqual({
    places: [0],
    margin: 50,
  });
});

test('nobody wins with a stand-in, a blocker or a dish lacking', () => {
  expect(judge(['stand_ins', 1], ['blocked', 1], ['incomplete', 1]).places).toEqual([]);
});

test('a slot mends being closed, and nothing else', () => {
  const closed = { code: 'venue_closed' } as const;
  expect(cartReadiness([closed], true)).toBe('later');
  expect(cartReadiness([closed], false)).toBe('blocked');
  expect(cartReadiness([closed, { code: 'own_venue' }], true)).toBe('blocked');
});
