import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inWindows1251, workbook } from '../../testing/menu-files';
import { Refusal } from '../platform/refusal';
import { readMenuFile } from './read-menu-file';

const csv = 'Название;Цена\r\nБорщ «Ёлка»;1 250,00 ₽\r\n';
const feed = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE yml_catalog SYSTEM "shops.dtd">
<yml_catalog date="2027-03-03 12:00"><shop><name>Выдуманная пиццерия</name>
  <categories>
    <category id="1">Меню</category><category id="2" parentId="1">Пицца</category>
    <category id="3" parentId="1">Роллы</category><category id="4" parentId="3">Запечённые</category>
  </categories>
  <offers>
    <offer id="1" available="true"><name>Маргарита 30см</name><price>590.00</price><currencyId>RUR</currencyId>
      <categoryId>2</categoryId><description><![CDATA[<p>Томаты &amp; сыр</p>]]></description>
      <param name="Диаметр">30см</param><param name="Вес">645.00 гр</param><param name="Белки">12</param></offer>
    <offer id="2" available="false"><name>Маргарита</name><price>790</price><categoryId>2</categoryId>
      <param name="Размер" unit="см">40</param><weight>1.09</weight></offer>
    <offer id="3"><name>&#171;007&#187; &amp; лосось</name><price>350</price><categoryId>4</categoryId>
      <description>Рис,&lt;br/&gt;нори</description><weight>220</weight></offer>
    <offer id="4"><name>1984</name><price>90</price><description>Один <b>и</b> два</description></offer>
    <offer id="5"><name>Лава</name><price>9</price><currencyId>USD</currencyId></offer>
    <offer id="6"><name>Дракон</name></offer>
  </offers>
</shop></yml_catalog>`;
const refusalOf = (bytes, options) =>
  readMenuFile(Buffer.from(bytes), options).catch((error) => error);

test('a feed gives its dishes, sizes and categories, and reports its other offers', async () => {
  const { dishes, problems } = await readMenuFile(Buffer.from(feed));
  const pizza = { category: 'Пицца', name: 'Маргарита', description: 'Томаты & сыр' };
  expect(dishes).toMatchObject([
    { ...pizza, portion: '30см', weightG: 645, price: 590, available: true },
    { ...pizza, portion: '40 см', weightG: 1090, price: 790, available: false },
    {
      category: 'Роллы: Запечённые',
      name: '«007» & лосось',
      description: 'Рис,\nнори',
      weightG: 220,
    },
    { category: null, name: '1984', description: 'Один и два', available: undefined },
  ]);
  expect(problems).toMatchObject([
    { row: 5, name: 'Лава', reason: 'currency' },
    { row: 6, name: 'Дракон', reason: 'no_price' },
  ]);
});

test.each([
  ['Windows-1251', inWindows1251(csv), undefined, 'windows-1251'],
  ['UTF-16', Buffer.from(`\uFEFF${csv}`, 'utf16le'), undefined, 'utf-16le'],
  ['UTF-16', Buffer.from(`\uFEFF${csv}`, 'utf16le'), 'windows-1251', 'utf-16le'],
  ['UTF-8', Buffer.from(csv), 'windows-1251', 'utf-8'],
])(
  'text in %s is refused by that name, and then read (%#)',
  async (name, bytes, tried, encoding) => {
    expect(await refusalOf(bytes, { encoding: tried })).toMatchObject({
      message: expect.stringContaining(name),
      details: { cause: 'encoding', encoding },
    });
    expect((await readMenuFile(bytes, { encoding })).dishes).toMatchObject([
      { name: 'Борщ «Ёлка»', price: 1250 },
    ]);
  },
);

test.each([
  ['DOS', [0x81, 0xae, 0xe0, 0xe9]],
  ['KOI8', [0xe2, 0xcf, 0xd2, 0xdd]],
])('a name in %s, read as Windows-1251, is not taken', async (_, name) => {
  const bytes = Buffer.concat([
    Buffer.from('name;price\n'),
    Buffer.from(name),
    Buffer.from(';450'),
  ]);
  const file = await readMenuFile(bytes, { encoding: 'windows-1251' });
  expect(file).toMatchObject({ dishes: [], problems: [{ row: 2, reason: 'garbled' }] });
});

test('an encoding that does not exist is refused by its field', async () => {
  expect((await refusalOf(csv, { encoding: 'russian' })).message).toBe('encoding is not valid');
});

const sheet = await workbook({
  Меню: [
    ['Название', 'Цена'],
    ['Борщ', 450],
  ],
});

test.each([
  ['a cut-off workbook', 'damaged', sheet.subarray(0, -100)],
  ['a cut-off feed', 'damaged', feed.slice(0, feed.indexOf('<offer id="3"'))],
  ['a table cut inside a cell', 'damaged', `${csv}"Уха по-`],
  [
    'a feed that names a file',
    'damaged',
    feed.replace('SYSTEM "shops.dtd"', '[<!ENTITY x SYSTEM "menu.txt">]'),
  ],
  ['an old workbook', 'old_excel', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  [
    'another archive',
    'format',
    Buffer.from(
      sheet.toString('latin1').replaceAll('xl/workbook.xml', 'word/letter.xml'),
      'latin1',
    ),
  ],
  ['a web page', 'format', '<!doctype html><table></table>'],
  ['a picture', 'format', Buffer.from('89504e470d0a1a0a0000000d', 'hex')],
  ['a PDF', 'format', '%PDF-1.7'],
])('%s is refused as %s', async (_, cause, bytes) => {
  expect(await refusalOf(bytes)).toMatchObject({ code: 'not_a_menu', details: { cause } });
});

test('any jumble of cells is read or refused, and every row with a name and a price is accounted for', async () => {
  const odd = [
    '',
    '-',
    'Название',
    'Цена',
    'Вес',
    'Категория',
    '30 см',
    'СУПЫ',
    'Итого',
    '0',
    '450',
    '1/2',
    '199,50',
    '430/590',
    '"',
  ];
  const row = fc.oneof(fc.array(fc.constantFrom(...odd), { maxLength: 4 }), fc.constant('dish'));
  const property = fc.asyncProperty(fc.array(row, { maxLength: 12 }), async (rows) => {
    const lines = rows.map((cells, index) =>
      cells === 'dish'
        ? `Пирог №${index};450`
        : cells.map((cell) => `"${cell.replace('"', '""')}"`).join(';'),
    );
    const file = await refusalOf(['Название;Цена', 'Борщ;450', ...lines].join('\n'));
    if (file instanceof Error) return void expect(file).toBeInstanceOf(Refusal);
    const accounted = [...file.dishes, ...file.problems].map(({ row }) => row);
    for (const [index, cells] of rows.entries())
      if (cells === 'dish') expect(accounted).toContain(index + 3);
  });
  await fc.assert(property, { seed: 17, numRuns: 1000 });
});
