import { describe, expect, test } from 'vitest';
import { workbook } from '../../testing/menu-files';
import { dishesOf, read } from '../../testing/read-menu';

// Every menu here is invented.

const refusalOf = (lines, options) =>
  read(lines, options).then(
    () => 'taken',
    ({ details }) => details,
  );

describe('one menu, however it is laid out', () => {
  const menu = [
    'Супы | Борщ | 350g | 1250',
    'Супы | Уха | 300g | 390',
    'Салаты | Оливье | 200g | 280',
  ];
  const rows = ['Супы;Борщ;350;1250', 'Супы;Уха;300;390', 'Салаты;Оливье;200;280'];
  const header = 'Категория;Название;Вес;Цена';

  test.each([
    ['plain', [header, ...rows]],
    ['with tabs', [header, ...rows].map((row) => row.replaceAll(';', '\t'))],
    [
      "with Excel's mark and separator line",
      ['\uFEFFsep=|', ...[header, ...rows].map((row) => row.replaceAll(';', '|'))],
    ],
    [
      'under a title, with empty rows',
      [
        'Кафе «Выдумка», меню;;;',
        'Цены на 1 марта;тел. офиса',
        '',
        header,
        ';;;',
        rows[0],
        '',
        ...rows.slice(1),
        ';;;',
      ],
    ],
    [
      'in English, in another order and case',
      [
        'SKU,PRICE,weight_g,Item Name,category',
        '1,"1,250.00",350,Борщ,Супы',
        '2,390,300,Уха,Супы',
        '3,280,200,Оливье,Салаты',
      ],
    ],
    ['with a Latin letter in a heading', ['Kатегория;Hазвание;Вeс блюда, г;Ценa', ...rows]],
    [
      'in roubles and kilograms',
      [
        'Раздел;Наименование блюда;Вес, кг;Стоимость, руб.',
        'Супы;Борщ;0,35;1 250,00 ₽',
        'Супы;Уха;0.300;390 р.',
        'Салаты;Оливье;0,2;280.-',
      ],
    ],
    [
      'with three decimals',
      [
        header,
        'Супы;Борщ;350,000;1250,000',
        'Супы;Уха;300,000;390,000',
        'Салаты;Оливье;200,000;280,000',
      ],
    ],
    ['with merged categories', [header, rows[0], ';Уха;300;390', rows[2]]],
    [
      'with categories as rows',
      [
        'Блюдо;Выход;Цена',
        'Супы',
        'Борщ;350 г;1250',
        'Уха;300гр.;390',
        'Салаты:;;',
        'Оливье;200;280',
      ],
    ],
    [
      'with numbered rows and columns',
      [
        '№;Блюдо;Выход;Цена',
        '1;2;3;4',
        'Супы',
        '1;Борщ;350;1250',
        '2;Уха;300;390',
        'Салаты',
        '3;Оливье;200;280',
      ],
    ],
    [
      'with a header under each category',
      [
        'Супы',
        'Блюдо;Вес;Цена',
        'Борщ;350;1250',
        'Уха;300;390',
        '',
        'Салаты',
        'Цена;Блюдо;Вес',
        '280;Оливье;200',
      ],
    ],
    [
      'with units in a second header row',
      [header, ';;кг;руб.', 'Супы;Борщ;0,35;1250', 'Супы;Уха;0,3;390', 'Салаты;Оливье;0,2;280'],
    ],
    ['with a header in two languages', [header, 'category;name;weight;price', ...rows]],
    ['with a header of groups above', ['Блюдо;;Порция;', header, ...rows]],
    [
      'with a cell of several lines',
      ['Категория;"Название\nблюда";Вес;Цена', 'Супы;" Борщ\n";350;1250', ...rows.slice(1)],
    ],
    [
      'beside prices that are not for customers',
      [
        `${header};Старая цена;Себестоимость;Цена со скидкой`,
        ...rows.map((row) => `${row};999;100;`),
      ],
    ],
  ])('%s', async (_, lines) => expect(await dishesOf(lines)).toEqual(menu));

  test('with a sheet for each category, beside sheets that are no menu', async () => {
    const header = ['Название', 'Вес, кг', 'Цена'];
    const file = await workbook(
      {
        Супы: [header, ['Борщ', 0.35, 1250], ['Уха', 0.1 + 0.2, 3.9 * 100]],
        Салаты: [[], header, ['Оливье', 0.2, 280]],
        Пример: [header, ['Образец блюда', 1, 100]],
        Поставщики: [
          ['Фирма', 'Телефон'],
          ['Выдумка', 1234567],
        ],
        Лист5: [[]],
        Лето: [header, ['Окрошка', 0.3, 300]],
      },
      'Лето',
    );
    expect(await dishesOf(file)).toEqual([...menu, ...Array(3).fill('1: skipped_sheet')]);
  });
});

describe('sizes become one card', () => {
  const card = ['Пицца | Маргарита | 25 см | 430', 'Пицца | Маргарита | 30 см | 590'];
  test.each([
    [
      'from a column',
      ['Категория;Название;Размер;Цена', 'Пицца;Маргарита;25 см;430', 'Пицца;маргарита;30 см;590'],
    ],
    [
      'from a column of bare numbers',
      ['Категория;Название;Диаметр;Цена', 'Пицца;Маргарита;25;430', 'Пицца;Маргарита;30;590'],
    ],
    [
      'under a merged name',
      ['Категория;Название;Размер;Цена', 'Пицца;Маргарита;25 см;430', ';;30 см;590'],
    ],
    ['from rows under the name', ['Название;Цена', 'Пицца', 'Маргарита', '25 см;430', '30 см;590']],
    [
      'from names',
      ['Категория;Название;Цена', 'Пицца;Маргарита (25 см);430', 'Пицца;Маргарита, 30 см;590'],
    ],
    [
      'from names that a column repeats',
      [
        'Категория;Название;Диаметр;Цена',
        'Пицца;Маргарита 25 см;25см;430',
        'Пицца;Маргарита 30 см;30;590',
      ],
    ],
    [
      "from a shop's variants",
      [
        'Category;Title;Price;Editions',
        'Пицца;Маргарита;;',
        ';Маргарита - 25 см;430;Размер:25 см',
        ';Маргарита - 30 см;590;Размер:30 см',
      ],
    ],
    [
      'from price columns',
      ['Категория;Название;Цена 25 см, руб;Цена (30 см);Цена 40 см', 'Пицца;Маргарита;430;590;—'],
    ],
    ['from columns headed by sizes', ['Название;25 см;30 см;Раздел', 'Маргарита;430;590;Пицца']],
    [
      'from a merged heading',
      ['Категория;Название;Цена, ₽;', ';;25 см;30 см', 'Пицца;Маргарита;430;590'],
    ],
    [
      'from pairs of columns',
      ['Категория;Название;Размер;Цена;Размер;Цена', 'Пицца;Маргарита;25 см;430;30 см;590'],
    ],
    [
      'from lists in two cells',
      ['Категория;Название;Размер;Цена', 'Пицца;Маргарита;25/30 см;430р / 590р'],
    ],
    [
      'from lines in two cells',
      ['Категория;Название;Размер;Цена', 'Пицца;Маргарита;"25 см\n30 см";"430\n590"'],
    ],
    ['from one cell', ['Категория;Название;Цена', 'Пицца;Маргарита;"25 см - 430; 30 см - 590"']],
  ])('%s', async (_, lines) => expect(await dishesOf(lines)).toEqual(card));

  test('each size keeps its own weight', async () => {
    const lines = ['Название;25 см;;30 см;', ';вес;цена;вес;цена', 'Маргарита;400;430;600;590'];
    expect(await dishesOf(lines)).toEqual([
      'Маргарита | 25 см | 400g | 430',
      'Маргарита | 30 см | 600g | 590',
    ]);
  });

  test('each section may have its own sizes', async () => {
    const lines = ['Название;25 см;30 см', 'Маргарита;430;', 'Напитки;0,3 л;0,5 л', 'Морс;90;140'];
    expect(await dishesOf(lines)).toEqual([
      'Маргарита | 25 см | 430',
      'Напитки | Морс | 0,3 л | 90',
      'Напитки | Морс | 0,5 л | 140',
    ]);
  });

  test('words and weights tell sizes apart too, and a lone dish keeps its name', async () => {
    const lines = [
      'Название;Выход;Цена',
      'Шаурма мини;;190',
      'Шаурма (большая);;290',
      'Фри;100;99',
      'Фри;150;139',
      'Кола 0,5 л;;120',
      'Шашлык;250/50;520',
      'Чай;0,5 л;150',
    ];
    expect(await dishesOf(lines)).toEqual([
      'Шаурма | мини | 190',
      'Шаурма | большая | 290',
      'Фри | 100 г | 100g | 99',
      'Фри | 150 г | 150g | 139',
      'Кола 0,5 л | 120',
      'Шашлык | 250/50 г | 300g | 520',
      'Чай | 0,5 л | 150',
    ]);
  });
});

test.each([
  [
    'columns',
    [
      'Категория;Подкатегория;Название;Цена',
      'Роллы;Запечённые;Лава;1',
      ';Острые роллы;Дракон;2',
      'Супы;;Мисо;3',
    ],
  ],
  [
    'rows',
    [
      'Название;Цена',
      'РОЛЛЫ',
      'Запечённые',
      'Лава;1',
      'Острые роллы',
      'Дракон;2',
      'СУПЫ',
      'Мисо;3',
    ],
  ],
  [
    'paths',
    [
      'Категории;Имя;Базовая цена',
      'Меню > Роллы > Запечённые;Лава;1',
      'Роллы > Острые роллы;Дракон;2',
      'Меню > Супы;Мисо;3',
    ],
  ],
])('two levels of categories become one, from %s', async (_, lines) => {
  const dishes = (await dishesOf(lines)).map((dish) => dish.toLowerCase());
  expect(dishes).toEqual([
    'роллы: запечённые | лава | 1',
    'острые роллы | дракон | 2',
    'супы | мисо | 3',
  ]);
});

test('descriptions lose their markup, and the other columns are read', async () => {
  const { dishes } = await read([
    'Название;Цена;Описание;Состав;Наличие;Цена в баллах',
    'Борщ;450;"<p>Свёкла &amp; <b>мясо</b></p><ul><li>сметана</li></ul><script>x()</script>";;да;600',
    'Уха;390;"Судак\nлук < 5 г";;Нет в наличии;',
    'Плов;420;;Рис;;0',
  ]);
  expect(dishes).toMatchObject([
    { description: 'Свёкла & мясо\n\n• сметана', available: true, pointsPrice: 600 },
    { description: 'Судак\nлук < 5 г', available: false, pointsPrice: null },
    { description: 'Рис', available: undefined, pointsPrice: null },
  ]);
});

test('numbers are read as a spreadsheet may leave them', async () => {
  const lines = [
    'Название;Вес, г;Цена',
    'Борщ;3,5E+02;4.5E+02',
    'Сет;1.200;１９９０',
    'Уха;#ДЕЛ/0!;390',
    'Щи;300;#Н/Д',
  ];
  expect(await dishesOf(lines)).toEqual([
    'Борщ | 350g | 450',
    'Сет | 1200g | 1990',
    'Уха | 390',
    '5: no_price',
  ]);
});

test('a unit may stand in a column of its own', async () => {
  const lines = [
    'Название;Цена с НДС;Количество;Единицы измерения',
    'Борщ;450;350;грамм',
    'Морс;90;0,5;литр',
    'Манты;300;5;штук',
  ];
  expect(await dishesOf(lines)).toEqual([
    'Борщ | 350g | 450',
    'Морс | 0,5 л | 90',
    'Манты | 5 шт | 300',
  ]);
  const soldByPiece = ['Название;Цена за ед.;Вес;Ед. изм.;Кол-во', 'Борщ;450;350;шт;12'];
  expect(await dishesOf(soldByPiece)).toEqual(['Борщ | 350g | 450']);
});

test('ingredients under a name are its description, and a name may run over two lines', async () => {
  const { dishes } = await read([
    'Наименование и состав;Цена',
    '"Оливье\n(картофель, яйцо, горошек)";280',
    '"Блины\nс творогом";220',
    'Винегрет;150',
    'свёкла, огурцы',
  ]);
  expect(dishes.map(({ name, description }) => [name, description])).toEqual([
    ['Оливье', 'картофель, яйцо, горошек'],
    ['Блины с творогом', undefined],
    ['Винегрет', 'свёкла, огурцы'],
  ]);
});

test('each row that cannot be taken is reported, with its number and the reason', async () => {
  const faulty = {
    kopecks: 'Супы;Уха;199,50',
    no_price: 'Супы;Щи;',
    repeat: 'Супы;борщ ;460',
    no_name: 'Супы;;300',
    bad_price: 'Супы;Харчо;от 300',
    several_prices: 'Супы;Лагман;300/450',
    price_range: 'Супы;Бульон;0',
    currency: 'Супы;Рамен;$8',
    bad_availability: 'Супы;Окрошка;300;летом',
    too_long: `Супы;${'я'.repeat(121)};300`,
    garbled: 'Супы;РЎРѕР»СЏРЅРєР°;300',
    date: 'Супы;2027-03-30;300',
    total: ';Итого;9000',
  };
  const lines = [
    'Супы;Рассольник;300',
    'Категория;Название;Цена;Наличие',
    '',
    'Супы;Борщ;450',
    ...Object.values(faulty),
  ];
  expect(await dishesOf(lines)).toEqual([
    'Супы | Борщ | 450',
    '1: above_header',
    ...Object.keys(faulty).map((reason, index) => `${index + 5}: ${reason}`),
  ]);
});

test.each([
  [
    'a list without categories',
    ['Название;Цена', 'Борщ;450', 'Уха;', 'Плов;390'],
    ['Борщ | 450', 'Плов | 390', '3: no_price'],
  ],
  [
    'a section of its own kind',
    [
      'Название;Цена',
      'Супы',
      'Солянка',
      'Борщ;450',
      'Уха',
      'Харчо;390',
      'Хлеб;0',
      'Холодные супы',
      'Окрошка;300',
    ],
    [
      'Супы | Борщ | 450',
      'Супы | Харчо | 390',
      'Холодные супы | Окрошка | 300',
      '3: no_price',
      '5: no_price',
      '7: price_range',
    ],
  ],
  [
    'a list whose categories are rows',
    ['Название;Цена', 'СУПЫ', 'Борщ;450', 'Уха', 'ВТОРОЕ', 'Плов;390', 'Чай'],
    ['СУПЫ | Борщ | 450', 'ВТОРОЕ | Плов | 390', '4: no_price', '7: no_price'],
  ],
])('a name alone is no category in %s', async (_, lines, expected) => {
  expect(await dishesOf(lines)).toEqual(expected);
});

test.each(['45,000', '1.250', '199 50'])('the price %s is not guessed at', async (price) => {
  expect(await dishesOf(['Название;Цена', `Борщ;${price}`])).toEqual(['2: bad_price']);
});

describe('the columns are asked about', () => {
  const unclear = (details) =>
    details.columns.filter((column) => column.unclear).map(({ key, field }) => `${key}:${field}`);

  test('where two headings fit', async () => {
    const lines = ['Название;Цена в зале;Цена доставки', 'Борщ;450;490'];
    expect(unclear(await refusalOf(lines))).toEqual(['B:price', 'C:ignored']);
    expect(await dishesOf(lines, { columns: ['C:price'] })).toEqual(['Борщ | 490']);
  });

  test.each([
    ['a heading is unknown', ['Яство;Граммаж;Почём', 'Борщ;350;450']],
    ['there is no header', ['Борщ;350;450']],
  ])('where %s', async (_, lines) => {
    expect(unclear(await refusalOf(lines))).toEqual(['A:name', 'C:price']);
    const columns = ['A:name', 'B:weight', 'C:price'];
    expect(await dishesOf(lines, { columns })).toEqual(['Борщ | 350g | 450']);
  });

  test('where two columns could hold the names', async () => {
    const lines = ['English;Russian;Цена', 'Borscht;Борщ;450'];
    expect(unclear(await refusalOf(lines))).toEqual(['A:name']);
  });

  test('but not where only one could, under the heading of each section', async () => {
    const lines = ['Супы;Выход;Цена', 'Борщ;350;450', 'Салаты;Выход;Цена', 'Оливье;200;280'];
    expect(await dishesOf(lines)).toEqual([
      'Супы | Борщ | 350g | 450',
      'Салаты | Оливье | 200g | 280',
    ]);
  });
});

test.each([
  ['five menus side by side', 'side_by_side', ['Блюдо;Цена;'.repeat(5), 'Борщ;450;'.repeat(5)]],
  [
    'menus side by side with no heading of names',
    'side_by_side',
    [';Вес;Цена;;Вес;Цена', 'Борщ;350;450;Уха;300;390'],
  ],
  ['menus side by side with no header', 'side_by_side', ['Борщ;450;;Морс;90', 'Уха;390;;Квас;80']],
  ['a list without prices', 'no_dishes', ['Категория;Название', 'Супы;Борщ']],
  ['a header alone', 'no_dishes', ['Название;Цена']],
  ['an empty file', 'no_dishes', []],
])('%s is refused with the cause', async (_, cause, lines) => {
  expect(await refusalOf(lines)).toMatchObject({ cause });
});
