import type { FeedPromotion } from '@yuzhny-stol/contract';
import { markBest, rivalFinder } from './feed-offers';
import { sortOffers, type OfferSort } from './offer-order';

function offer(id: string, threshold: number, endDay: number, fields: object) {
  const endsAt = `2027-03-0${endDay}T21:00:00.000Z`;
  return { id, threshold, endsAt, gift: null, saving: 0, ...fields } as FeedPromotion;
}

const soldOut = offer('sold out', 0, 1, { gift: { available: false }, standing: 'gift_sold_out' });
const useless = offer('useless', 100, 6, { standing: 'saves_nothing' });
const small = offer('small', 500, 5, { saving: 50, standing: 'applied' });
const large = offer('large', 1000, 4, { saving: 150, standing: 'applied' });
const near = offer('near', 1100, 3, { standing: 'needs_more', winnerWhenReached: 'large' });
const far = offer('far', 3000, 2, { standing: 'needs_more', winnerWhenReached: 'far' });
const feed = [soldOut, far, useless, small, near, large];

test.each<[OfferSort, FeedPromotion[]]>([
  ['saving', [large, small, near, far, useless, soldOut]],
  ['threshold', [useless, small, large, near, far, soldOut]],
  ['ending', [far, near, large, small, useless, soldOut]],
])('sorted by %s, with a sold-out gift last', (sort, expected) => {
  expect(sortOffers(feed, sort)).toEqual(expected);
});

test('a rival is the winner when that is another offer', () => {
  expect([near, far, soldOut].map(rivalFinder(feed))).toEqual([large, undefined, undefined]);
});

test('only an offer that applies can be the best, and a tie of all marks none', () => {
  const least = ({ saving }: { saving: number }) => -saving;
  expect(markBest([large, small, far], least)).toEqual([false, true, false]);
  expect(markBest([large, large], least)).toEqual([false, false]);
  expect(markBest([near, far], least)).toEqual([false, false]);
});
