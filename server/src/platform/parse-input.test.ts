import { cityDraftSchema } from '@yuzhny-stol/contract';
import { expect, test } from 'vitest';
import { parseInput } from './parse-input';

test.each([
  [{ name: 'Тверь', region: 'tver' }, /^region is not valid .*"rostov"/],
  [{ name: 7, region: 'rostov' }, /^name is not valid .*expected string/],
  [{ region: 'rostov' }, /^name is required$/],
  [[], /^body is not valid .*expected object/],
])('the refusal of %j says what was expected', (body, message) => {
  expect(() => parseInput(cityDraftSchema, body, 'body')).toThrow(message);
});
