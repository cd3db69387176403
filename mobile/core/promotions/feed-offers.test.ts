import type { FeedPromotion, Offer } from '@yuzhny-stol/contract';
import { arrangeOffers, markBest } from './feed-offers';
import { whyOutranked } from './rivalry';

function offer(id: string, saving: number, total: number, fields: object = {}) {
  const worth = { saving, savingWhenReached: saving, totalWhenReached: total, missing: 0 };
  const terms = { id, type: 'percent', threshold: 0, standing: 'applied', rival: null };
  return { ...terms, ...worth, ...fields } as FeedPromotion & Offer;
}

const small = offer('small', 150, 1500);
const large = offer('large', 225, 1425, { standing: 'saves_less' });
const gift = offer('gift', 290, 1650, { type: 'gift_dish' });
const far = offer('far', 0, 1400, { missing: 100, savingWhenReached: 400 });

test('an earlier answer is filtered and sorted for a new request; ids keep their own order', () => {
  const feed = [far, small, gift, large];
  expect(arrangeOffers(feed, {})).toEqual([gift, large, small, far]);
  expect(arrangeOffers(feed, { type: 'percent' })).toEqual([large, small, far]);
  expect(arrangeOffers(feed, { ids: ['small', 'ended', 'gift'] })).toEqual([small, gift]);
});

const saving = (one: Offer) => one.saving;
const total = (one: Offer) => -one.totalWhenReached;

test('the trophy is on the best figure, also where a gift would displace that offer', () => {
  expect(markBest([small, large], saving)).toEqual([false, true]);
  expect(markBest([small, large, gift], total)).toEqual([false, true, false]);
});

test('equal offers share the trophy or go without, and no figure has it beside a better one', () => {
  expect(markBest([small, small], saving)).toEqual([false, false]);
  expect(markBest([large, small, large], saving)).toEqual([true, false, true]);
  expect(markBest([small, far], total)).toEqual([false, false]);
});

test.each([
  [null, null],
  [{ saving: 150, total: 1500 }, 'equal'],
  [{ saving: 225, total: 1425 }, 'better'],
  [{ saving: 290, total: 1650 }, 'gift'],
])('an offer that saves 150 ₽ finds the rival %j to be %s', (rival, why) => {
  expect(whyOutranked(offer('own', 150, 1500, { rival }))).toBe(why);
});
