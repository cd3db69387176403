import { expect, test } from 'vitest';
import { priceField } from './fields';
import { toFieldProblem } from './problems';
import { optionalTypedNumber, readTypedNumber, typedNumber } from './typed-number';

test.each([
  '1250',
  '1 250',
  '1\u00A0250',
  '1\u202F250',
  '1,250',
  '1,250.00',
  '1\u2060250',
  '1250,00',
  '1250.0',
  '1250 ₽',
  '₽1250',
  ' 1 250,00 руб. ',
  '1250р',
  '\u200E1250 ₽\u200F',
])('%j is 1250', (typed) => expect(readTypedNumber(typed)).toBe(1250));

test.each([
  ['10 %', 10],
  ['350 г', 350],
  ['45 мин', 45],
  ['600 баллов', 600],
])('%j is read without its unit', (typed, value) => {
  expect(readTypedNumber(typed, 'other')).toBe(value);
});

test('kopecks are named as the cause, and so is any other fraction', () => {
  expect(readTypedNumber('199,50')).toBe('kopecks');
  expect(readTypedNumber('199.5 ₽')).toBe('kopecks');
  expect(readTypedNumber('12,5', 'other')).toBe('not_whole');
});

test.each(['199 50', '1 25 0', '1250 000', '0 350'])(
  'the space in %j is named as the cause',
  (typed) => expect(readTypedNumber(typed)).toBe('stray_space'),
);

test.each(['0,350', 'много', '₽', '1e3', '0x10', '1.000', '1,2,3', '1,5 кг'])(
  '%j is refused rather than guessed at',
  (typed) => expect(readTypedNumber(typed)).toBe('not_a_number'),
);

test.each([
  ['', { rule: 'required' }],
  ['0', { rule: 'too_small', limit: 1 }],
  ['-5', { rule: 'too_small', limit: 1 }],
  ['100 001', { rule: 'too_big', limit: 100_000 }],
])('a price of %j is refused with its rule and limit', (typed, problem) => {
  const { error } = typedNumber(priceField).safeParse(typed);
  expect(toFieldProblem(error!.issues[0]!)).toMatchObject(problem);
});

test('an optional field left blank means none', () => {
  expect(optionalTypedNumber(priceField).parse('  ')).toBeNull();
  expect(optionalTypedNumber(priceField).parse('100 000 ₽')).toBe(100_000);
});
