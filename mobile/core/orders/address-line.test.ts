import { i18n } from '@/core/i18n/i18n';
import { wordAddress } from './address-line';

test.each([
  ['8', 'Садовая, 1, кв. 8'],
  ['кв. 8', 'Садовая, 1, кв. 8'],
  ['офис 5', 'Садовая, 1, офис 5'],
  [null, 'Садовая, 1'],
])('the flat %j reads «%s»', (flat, line) => {
  expect(wordAddress(i18n.t, { street: 'Садовая', house: '1', flat })).toBe(line);
});
