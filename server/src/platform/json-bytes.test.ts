import { expect, test } from 'vitest';
import { jsonBytes, listJson, listJsonPieces } from './json-bytes';

test.each([0, 1, 63, 64, 65, 200])('a list of %i items is the JSON of those items', (count) => {
  const records = Array.from({ length: count }, (_, index) => ({
    ready: { name: `«Борщ» "${index}" 🍲}` },
    more: [undefined, {}, { note: 'ёж' }][index % 3],
  }));
  const items = records.map(({ ready, more }) => ({ ready: jsonBytes(ready), more }));
  const rest = { after: 'конец' };
  const expected = JSON.stringify({
    items: records.map(({ ready, more }) => ({ ...ready, ...more })),
    ...rest,
  });
  expect(String(listJson(items, rest))).toBe(expected);
  expect(String(Buffer.concat([...listJsonPieces(items, rest)]))).toBe(expected);
});
