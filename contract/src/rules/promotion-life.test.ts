import { expect, test } from 'vitest';
import { isPromotionLive, nextPromotionChange, promotionPhase } from './promotion-life';
import { fromMoscowClock, toIso } from './time';

const start = Date.parse('2027-03-01T00:00+03:00');
const end = Date.parse('2027-03-09T00:00+03:00');
const untilEighth = { active: true, startsAt: toIso(start), endsAt: toIso(end) };

test('a promotion is live from its start, inclusive, to its end, exclusive', () => {
  expect([start - 1, start, end - 1, end].map((now) => promotionPhase(untilEighth, now))).toEqual([
    'upcoming',
    'live',
    'live',
    'ended',
  ]);
});

test('"until 8 March" lasts through that day in Moscow', () => {
  expect(isPromotionLive(untilEighth, fromMoscowClock('2027-03-08T23:59'))).toBe(true);
  expect(isPromotionLive(untilEighth, fromMoscowClock('2027-03-09'))).toBe(false);
});

test('an inactive promotion has ended, whatever its dates', () => {
  const stopped = { ...untilEighth, active: false };
  expect(promotionPhase(stopped, start - 1)).toBe('ended');
  expect(promotionPhase(stopped, start)).toBe('ended');
  expect(nextPromotionChange([stopped], start)).toBeNull();
});

test('the next change is the nearest start or end', () => {
  const both = [untilEighth, { ...untilEighth, startsAt: toIso(end - 5), endsAt: toIso(end + 5) }];
  expect(
    [start - 1, start, end - 5, end, end + 5].map((now) => nextPromotionChange(both, now)),
  ).toEqual([start, end - 5, end, end + 5, null]);
});
