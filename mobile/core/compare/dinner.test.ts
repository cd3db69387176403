import { dinnerAt, matchWith } from '@/testing/dinners';
import { isAsAsked, withColumnSwap, withDish, withSwap, type Course } from './dinner';

const chicken = { id: 'chicken', name: 'Цезарь с курицей', portion: null };
const prawns = { id: 'prawns', name: 'Цезарь с креветками', portion: '250 г' };
const course: Course = { id: 1, dishId: 'chicken', title: 'Цезарь с курицей', qty: 2 };

test('a dish that is added again becomes one more of it, as far as a cart holds', () => {
  expect(withDish([course], chicken)).toEqual([{ ...course, qty: 3 }]);
  expect(withDish([{ ...course, qty: 99 }], chicken)).toBeNull();
  expect(withDish([course], prawns)?.[1]).toEqual({
    id: 2,
    dishId: 'prawns',
    title: 'Цезарь с креветками, 250\u00a0г',
    qty: 1,
  });
});

test('a swap can be a dish, a refusal, or taken back', () => {
  const swapped = withSwap(withSwap(course, 'a', prawns), 'b', 'none');
  expect(swapped.picks).toEqual({ a: 'prawns', b: null });
  expect(withSwap(swapped, 'a', 'nearest').picks).toEqual({ b: null });
});

test('a row stays about its dish while another column serves it', () => {
  expect(withColumnSwap(course, 'a', prawns, [matchWith({ dishId: 'theirs' }), null])).toEqual({
    ...course,
    picks: { a: 'prawns' },
  });
});

test('a row that no column serves any longer is about the picked dish', () => {
  const theirPrawns = matchWith({ dishId: 'their-prawns', likeness: 'similar', confirmed: true });
  const withOptions = { ...course, optionIds: ['croutons'], picks: { b: 'their-prawns' } };
  expect(withColumnSwap(withOptions, 'a', prawns, [theirPrawns, null])).toEqual({
    id: 1,
    dishId: 'prawns',
    title: 'Цезарь с креветками, 250\u00a0г',
    qty: 2,
    picks: { a: 'prawns', b: 'their-prawns' },
  });
});

test('a dinner is as asked only with the very dishes and options', () => {
  const asked = [{ ...course, optionIds: ['a', 'b'] }];
  const serving = (dishId: string, optionIds: string[]) =>
    isAsAsked(dinnerAt('home', 1, { matches: [matchWith({ dishId, optionIds })] }), asked);
  expect(serving('chicken', ['b', 'a'])).toBe(true);
  expect(serving('chicken', ['a'])).toBe(false);
  expect(serving('twin', ['a', 'b'])).toBe(false);
});
