import { createFormat } from './format';
import { i18n } from './i18n';

const now = Date.parse('2027-03-01T23:30:00+03:00');
const ru = createFormat(i18n.getFixedT('ru'), now);
const en = createFormat(i18n.getFixedT('en'), now);
/** In these expectations an underscore stands for a no-break space. */
const shown = (text: string) => text.replaceAll('\u00a0', '_');

test.each([
  [0, '0_₽'],
  [450, '450_₽'],
  [1250, '1_250_₽'],
  [-120, '−120_₽'],
  [-120_000, '−120_000_₽'],
  [990_000_000, '990_000_000_₽'],
])('%d roubles never break across lines', (amount, expected) => {
  expect(shown(ru.roubles(amount))).toBe(expected);
});

test.each([
  [0, '0_баллов', '0_points'],
  [1, '1_балл', '1_point'],
  [11, '11_баллов', '11_points'],
  [21, '21_балл', '21_points'],
  [54, '54_балла', '54_points'],
  [1000, '1_000_баллов', '1_000_points'],
])('%d points take the right plural', (count, russian, english) => {
  expect([ru.points(count), en.points(count)].map(shown)).toEqual([russian, english]);
});

test('a change in the ledger shows its sign', () => {
  expect([54, -600, 0].map(ru.signed)).toEqual(['+54', '−600', '0']);
});

test("fractions use the language's decimal mark", () => {
  expect([ru.rating(4), en.rating(4.4)]).toEqual(['4,0', '4.4']);
  expect([ru.weight(250), ru.weight(1200), en.weight(1250)].map(shown)).toEqual([
    '250_г',
    '1,2_кг',
    '1.25_kg',
  ]);
});

test.each([
  ['2027-03-01T15:30:00Z', 'сегодня 18:30', 'today 18:30'],
  ['2027-03-01T21:00:00Z', 'завтра 00:00', 'tomorrow 00:00'],
  ['2027-02-28T20:59:00Z', 'вчера 23:59', 'yesterday 23:59'],
  ['2027-03-03T09:00:00+07:00', '3_марта 05:00', '3_March 05:00'],
  ['2026-12-31T09:00:00Z', '31_декабря_2026 12:00', '31_December_2026 12:00'],
])('%s is shown by the Moscow calendar', (at, russian, english) => {
  expect([ru.dayAndTime(at), en.dayAndTime(at)].map(shown)).toEqual([russian, english]);
});

test('an end at midnight names the last day, and any other end names its time', () => {
  expect(shown(en.until('2027-03-09T00:00:00+03:00'))).toBe('until 8_March');
  expect(shown(ru.until('2028-01-01T00:00:00+03:00'))).toBe('до 31_декабря');
  expect(shown(ru.until('2027-03-09T15:00:00+03:00'))).toBe('до 9_марта, 15:00');
});
