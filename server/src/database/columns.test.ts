import { expect, test } from 'vitest';
import { promotions } from './tables/promotions';

test.each([
  ['2027-03-09 00:00:00.125+03', '2027-03-08T21:00:00.125Z'],
  ['1900-01-01 02:30:17+02:30:17', '1900-01-01T00:00:00.000Z'],
  ['10000-01-01 02:59:59+03', '9999-12-31T23:59:59.000Z'],
])('%s, from a database that keeps Moscow time, is read as %s', (written, read) => {
  expect(promotions.startsAt.mapFromDriverValue(written)).toBe(read);
});
