import {
  cuisines,
  errorCodes,
  fieldRules,
  orderStatuses,
  regions,
  weekdays,
} from '@yuzhny-stol/contract';
import { en } from '@/locales/en';
import { ru } from '@/locales/ru';
import { i18n } from './i18n';

// The rule `too_many` only looks like a plural.
const pluralSuffix = /(?<!\.too)_(one|few|many|other)$/;

function flatten(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

/** Each key without its plural suffix, with the values that it needs besides `count`. */
function outline(locale: object) {
  const lines = flatten(locale).map(([key, text]) => {
    const values = [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name);
    const needed = new Set(values.filter((name) => name !== 'count').sort());
    return [key.replace(pluralSuffix, ''), ...needed].join(' ');
  });
  return [...new Set(lines)].sort();
}

test('both languages have the same keys, with the same values to fill in', () => {
  expect(outline(en)).toEqual(outline(ru));
});

test.each([
  ['Russian', ru, ['one', 'few', 'many', 'other']],
  ['English', en, ['one', 'other']],
])('%s has every form of each plural', (_language, locale, forms) => {
  const keys = flatten(locale).map(([key]) => key);
  const wanted = keys
    .filter((key) => pluralSuffix.test(key))
    .flatMap((key) => forms.map((form) => key.replace(pluralSuffix, `_${form}`)));
  expect(wanted.filter((key) => !keys.includes(key))).toEqual([]);
});

test('every id in the contract has its words', () => {
  const keys = [
    ...errorCodes.map((code) => `errors:${code}`),
    ...fieldRules.map((rule) => `validation:${rule}`),
    ...cuisines.map((cuisine) => `cuisine.${cuisine}`),
    ...regions.map((region) => `region.${region}`),
    ...orderStatuses.map((status) => `status.${status}`),
    ...weekdays.flatMap((day) => [`weekday.${day}`, `weekdayShort.${day}`]),
  ];
  expect(keys.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});
