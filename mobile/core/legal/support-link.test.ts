import { supportLink } from './support-link';

test.each([
  ['8 (800) 555-35-35', 'tel:+78005553535'],
  ['help@stol.example', 'mailto:help@stol.example'],
  ['https://stol.example/help', 'https://stol.example/help'],
  ['Пишите на help@stol.example', null],
  ['javascript:alert(1)', null],
])('%s leads to %s', (contact, link) => {
  expect(supportLink(contact)).toBe(link);
});
