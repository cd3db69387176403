import type { City } from '@yuzhny-stol/contract';
import { cityRows, preselectCity } from './city-choice';

const rostov: City = { id: '1', name: 'Ростов-на-Дону', region: 'rostov', active: true };
const budyonnovsk: City = { id: '2', name: 'Будённовск', region: 'stavropol', active: true };
const cities = [rostov, budyonnovsk];

test.each([
  ['', ['rostov', rostov, 'stavropol', budyonnovsk]],
  ['БУДЕН', ['stavropol', budyonnovsk]],
  [' ростов на дону', ['rostov', rostov]],
  ['Ростов–на–Дону', ['rostov', rostov]],
  ['Москва', []],
])('searching for "%s"', (search, rows) => {
  expect(cityRows(cities, search)).toEqual(rows);
});

test('the last city picked is preselected, wherever the device is from', () => {
  expect(preselectCity(cities, [null, '2'], 'AM')).toBe(budyonnovsk);
});

test('without an active pick, only a Russian device gets the first city', () => {
  expect(preselectCity(cities, ['retired'], 'RU')).toBe(rostov);
  expect(preselectCity(cities, ['retired'], 'AM')).toBeUndefined();
});
