import { expect, test } from 'vitest';
import { normalisePhone, spellPhone } from './phone';

test.each([
  '8 (900) 000-00-01',
  '+7 900 000 00 01',
  '79000000001',
  '9000000001',
  '+79000000001',
  ' +7 (900) 000–00–01\n',
  '\u202A+7\u00A0900\u00A0000\u201100\u201101\u202C',
  '8.900.000.00.01',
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

test('a number is spelled in groups, and reads back as itself', () => {
  expect(spellPhone('+79000000001')).toBe('+7 900 000-00-01');
  expect(normalisePhone(spellPhone('+78610000000'))).toBe('+78610000000');
});
