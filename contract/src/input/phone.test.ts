import { expect, test } from 'vitest';
import { normalisePhone, phoneField, spellPhone } from './phone';
import { toFieldProblem } from './problems';

test.each([
  '8 (900) 000-00-01',
  '+7 900 000 00 01',
  '79000000001',
  '9000000001',
  '+79000000001',
  ' +7 (900) 000–00–01\n',
  '\u202A+7\u00A0900\u00A0000\u201100\u201101\u202C',
  '8.900.000.00.01',
  '+7\u2060900\u00AD000\uFE0F0001',
])('%j is the number +79000000001', (typed) => {
  expect(normalisePhone(typed)).toBe('+79000000001');
});

test('ten digits that begin with 8 keep their 8', () => {
  expect(normalisePhone('8610000000')).toBe('+78610000000');
  expect(normalisePhone('88610000000')).toBe('+78610000000');
});

test.each(['', '900000000', '+7900000000', '+790000000012', '+19000000001', '900000000l'])(
  '%j is not a Russian number',
  (typed) => expect(normalisePhone(typed)).toBeNull(),
);

test.each(['8 900 000-00-1', '8900000001', '7900000001', '8 (863) 000-00-1', '+7 900 000-00-1'])(
  '%j lacks a digit, and is not taken for another number',
  (typed) => {
    const { error } = phoneField.safeParse(typed);
    expect(toFieldProblem(error!.issues[0]!).rule).toBe('phone_short');
  },
);

test('a number is spelled in groups, and reads back as itself', () => {
  expect(spellPhone('+79000000001')).toBe('+7 900 000-00-01');
  expect(normalisePhone(spellPhone('+78610000000'))).toBe('+78610000000');
});
