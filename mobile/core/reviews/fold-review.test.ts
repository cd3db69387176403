import { foldReview } from './fold-review';

test.each(['Вкусно и быстро', 'слово '.repeat(50).trim(), 'а\nб\nв\nг\nд\nе', '😋'.repeat(200)])(
  'a review with little to hide is shown whole: %#',
  (text) => expect(foldReview(text)).toEqual({ whole: text, start: null }),
);

test('a long review folds between words, and a tall one after five lines', () => {
  expect(foldReview('привезли '.repeat(100)).start).toBe(`${'привезли '.repeat(26).trim()}…`);
  expect(foldReview('да\n'.repeat(300)).start).toBe('да\nда\nда\nда\nда…');
  expect(foldReview('😋'.repeat(400)).start).toBe(`${'😋'.repeat(240)}…`);
});

test('990 stored line breaks leave one blank line', () => {
  expect(foldReview(`Плохо${'\n'.repeat(990)}очень`)).toEqual({
    whole: 'Плохо\n\nочень',
    start: null,
  });
});
