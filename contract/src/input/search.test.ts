import { expect, test } from 'vitest';
import { matchesSearch } from './search';

test.each(['сёмга', 'СЕМГА', 'СЁМГА', 'се\u0308мга', '  гриль   семга ', ''])(
  '%j finds the dish however either is spelled',
  (query) => {
    expect(matchesSearch('Сёмга-гриль', query)).toBe(true);
    expect(matchesSearch('Семга-гриль', query)).toBe(true);
  },
);

test('every word has to occur, and й is not и', () => {
  expect(matchesSearch('Сёмга-гриль', 'семга пар')).toBe(false);
  expect(matchesSearch('Чай', 'чаи')).toBe(false);
});

test('a query is text, not a pattern', () => {
  expect(matchesSearch('Пицца', '.*')).toBe(false);
  expect(matchesSearch('Пицца (30 см)', '(30')).toBe(true);
});
