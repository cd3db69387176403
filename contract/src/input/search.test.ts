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

test.each([
  ['том-ям', 'Том Ям'],
  ['том ям', 'Том-ям'],
  ['томям', 'Том Ям'],
  ['"Цезарь"', 'Салат «Цезарь»'],
  ['0.5', 'Морс 0,5 л'],
  ['0,5л', 'Морс 0.5 л'],
  ['(30', 'Пицца (30 см)'],
  ['ростов на дону', 'Ростов-на-Дону'],
  ['пиц\u00ADца', 'Пицца'],
])('%j finds %j whatever the punctuation', (query, name) => {
  expect(matchesSearch(name, query)).toBe(true);
});

test('a query is text, not a pattern', () => {
  expect(matchesSearch('Пицца', 'с.*')).toBe(false);
  expect(matchesSearch('Морс 0,25 л', '0.5')).toBe(false);
});
