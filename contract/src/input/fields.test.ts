import { expect, test } from 'vitest';
import type { z } from 'zod';
import { codeField } from '../api/auth';
import { promotionDraftSchema } from '../records/promotion';
import { reviewDraftSchema } from '../records/review';
import { commentField, flatField, instantField, nameField } from './fields';
import { toFieldProblem } from './problems';

function problemWith(schema: z.ZodType, value: unknown) {
  const issue = schema.safeParse(value, { reportInput: true }).error?.issues[0];
  return issue && toFieldProblem(issue);
}

const reviewText = reviewDraftSchema.shape.text;

test.each([
  ['a name', nameField, 120],
  ['a comment', commentField, 500],
  ['a review', reviewText, 1000],
])('%s is limited in code points, so an emoji counts once', (_what, field, limit) => {
  expect(problemWith(field, '🍕'.repeat(limit))).toBeUndefined();
  expect(problemWith(field, 'я'.repeat(limit + 1))).toMatchObject({ rule: 'too_long', limit });
});

test('a review is measured after trimming', () => {
  const tooShort = { rule: 'too_short', limit: 10 };
  expect(problemWith(reviewText, '  123456789 \n')).toMatchObject(tooShort);
  expect(problemWith(reviewText, '🍕'.repeat(5))).toMatchObject(tooShort);
  expect(reviewText.parse('  1234567890 \n')).toBe('1234567890');
});

test.each(['', '   ', '\u200B', '\u200E \u2060', '\u3164', '\uFE0F', '\uFFA0', '\u2800'])(
  '%j is no name',
  (typed) => {
    expect(problemWith(nameField, typed)).toMatchObject({ rule: 'required' });
  },
);

test.each(['a\u0000b', 'a\uD83Db', 'a\u001Bb'])('%j is refused as unprintable', (typed) => {
  expect(problemWith(nameField, typed)).toMatchObject({ rule: 'control_characters' });
});

test('markup, line breaks and joined emoji are kept as typed', () => {
  const typed = '<b>Вкусно</b> & "быстро"\n👨‍👩‍👧 ❤️ 👩🏽‍🍳';
  expect(commentField.parse(typed)).toBe(typed);
});

test.each([
  'Горячий\u00A0Ключ',
  'Горячии\u0306 Ключ',
  ' Горя\u00ADчий  Ключ\uFE0F',
  'Горячий\r\nКлюч',
])('%j is the name that it looks like', (typed) => {
  expect(nameField.parse(typed)).toBe('Горячий Ключ');
});

test('a pile of accents on one letter is cut short, also when hidden characters part it', () => {
  expect(nameField.parse(`ж${'\u0301'.repeat(25_000)}${'\u0316'.repeat(25_000)}`)).toBe(
    `ж${'\u0301'.repeat(4)}`,
  );
  expect(nameField.parse(`ж${'\u0301\u200B'.repeat(50)}`)).toHaveLength(5);
  expect(nameField.parse('Phở bò, за́мок'.normalize('NFD'))).toBe('Phở bò, за́мок');
});

test('blank lines collapse to one', () => {
  expect(reviewText.parse(`Вкусно${' \r\n'.repeat(990)}и быстро`)).toBe('Вкусно\n\nи быстро');
});

test.each([
  ['кв. 8', '8'],
  ['Кв8', '8'],
  ['квартира № 8а', '8а'],
  ['8', '8'],
  ['офис 8', 'офис 8'],
  ['квартал 8', 'квартал 8'],
])('the flat %j is %j', (typed, flat) => expect(flatField.parse(typed)).toBe(flat));

test('a pasted code loses its spaces and dashes', () => {
  expect(codeField.parse(' 123-456 ')).toBe('123456');
  expect(codeField.parse('123 456')).toBe('123456');
});

test('a time with any offset is rewritten in UTC', () => {
  expect(instantField.parse('2027-03-09T00:00:00+03:00')).toBe('2027-03-08T21:00:00.000Z');
});

test.each(['1970-01-01T00:00:00Z', '2000-01-01T00:00:00+03:00', '9999-12-31T23:59:59Z'])(
  '%s is taken, and taken again once stored',
  (given) =>
    expect(Date.parse(instantField.parse(instantField.parse(given)))).toBe(Date.parse(given)),
);

test.each([
  '2027-03-09',
  '2027-03-09T00:00:00',
  '2027-02-30T00:00:00Z',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-05:00',
])('%s is not a time that can be stored', (given) => {
  expect(problemWith(instantField, given)).toMatchObject({ rule: 'invalid' });
});

test.each([
  [{ value: 0 }, { field: 'value', rule: 'too_small', limit: 1 }],
  [{ value: 101 }, { field: 'value', rule: 'too_big', limit: 100 }],
  [{ value: 12.5 }, { field: 'value', rule: 'not_whole' }],
  [{ value: null }, { field: 'value', rule: 'required' }],
  [{ type: 'gift_dish' }, { field: 'giftDishId', rule: 'required' }],
  [{ endsAt: '2027-03-01T03:00:00+03:00' }, { field: 'endsAt', rule: 'ends_before_start' }],
])('a promotion with %j is refused by field', (change, problem) => {
  const draft = {
    title: 'Весна',
    type: 'percent',
    value: 10,
    startsAt: '2027-03-01T00:00:00Z',
    endsAt: '2027-03-09T00:00:00Z',
  };
  expect(problemWith(promotionDraftSchema, { ...draft, ...change })).toMatchObject(problem);
});
