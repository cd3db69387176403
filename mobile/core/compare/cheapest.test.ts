import type { Blocker } from '@yuzhny-stol/contract';
import { findCheapest, obstaclesOf, type Bid } from './cheapest';

function bid(totalWithoutGift: number, ...blockers: Blocker[]): Bid {
  return { price: { totalWithoutGift, blockers }, open: true, complete: true };
}

test('the cheapest wins by its distance from the next, not from the dearest', () => {
  expect(findCheapest([bid(1500), bid(1230), bid(1300)])).toEqual({
    outcome: 'cheaper',
    winners: [1],
    total: 1230,
    margin: 70,
  });
});

test('venues that tie win together', () => {
  expect(findCheapest([bid(900), bid(1000), bid(900)])).toMatchObject({
    winners: [0, 2],
    margin: 100,
  });
  expect(findCheapest([bid(900), bid(900)])).toMatchObject({ outcome: 'level', winners: [0, 1] });
});

test.each<[string, Bid]>([
  ['closed', { ...bid(100), open: false }],
  ['short of its minimum', bid(100, { code: 'below_min_order', missing: 700 })],
  ['lacking a dish', { ...bid(100), complete: false }],
  ['lacking every dish', { price: undefined, open: true, complete: false }],
  ['operated by the customer', bid(100, { code: 'own_venue' })],
])('a venue that is %s neither wins nor sets the margin', (_case, barred) => {
  expect(findCheapest([barred, bid(900), bid(950)])).toMatchObject({ winners: [1], margin: 50 });
  expect(findCheapest([barred, bid(900)])).toEqual({ outcome: 'alone', winners: [1], total: 900 });
  expect(findCheapest([barred, barred]).outcome).toBe('nobody');
});

test('a venue that has opened since it was priced is no longer held back', () => {
  expect(obstaclesOf(bid(500, { code: 'venue_closed' }))).toEqual([]);
});
