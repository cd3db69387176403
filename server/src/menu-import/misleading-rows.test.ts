import { describe, expect, test } from 'vitest';
import { dishesOf, read } from '../../testing/read-menu';

// Every menu here is invented.

describe('a price is for what the file says', () => {
  test.each([
    ['Название;Цена', 'Шашлык;190/100г', 'Шашлык | 100g | 190'],
    ['Название;Цена', 'Шашлык;190 ₽ за 100 гр.', 'Шашлык | 100g | 190'],
    ['Название;Цена', 'Торт;1 200 руб./кг', 'Торт | 1000g | 1200'],
    ['Название;Цена за кг', 'Торт;1200', 'Торт | 1000g | 1200'],
    ['Название;Цена, руб/кг', 'Торт;1200', 'Торт | 1000g | 1200'],
    ['Название;Ед. изм.;Цена', 'Торт;кг;1200', 'Торт | 1000g | 1200'],
    ['Название;Ед. изм.;Цена', 'Шашлык;100 г;190', 'Шашлык | 100g | 190'],
    ['Название;Ед. изм.;Цена', 'Лаваш;шт;40', 'Лаваш | 40'],
    ['Название;Выход;Цена', 'Борщ;1/250;450 RUR', 'Борщ | 250g | 450'],
    ['Название;Выход;Цена, руб. коп.', 'Борщ;300±20 г;450 руб. 00 коп.', 'Борщ | 300g | 450'],
    ['Название;Цена, коп.', 'Борщ;45000', '2: currency'],
    ['name;price_cents', 'Borscht;45000', '2: currency'],
  ])('%s, %s', async (header, row, dish) => expect(await dishesOf([header, row])).toEqual([dish]));

  test('a comma outside quotation marks does not make a weight the price', async () => {
    const lines = ['Название,Вес,Цена', 'Уха,0,35,390', 'Кола 0,5,500,120', 'Борщ,"0,35",450,'];
    expect(await dishesOf(lines)).toEqual([
      'Борщ | 350g | 450',
      '2: stray_comma',
      '3: stray_comma',
    ]);
    await expect(read(lines.slice(0, 2))).rejects.toThrow(/Row 2: .* comma/);
  });

  test('the bonus that a dish earns is not its points price', async () => {
    const { dishes } = await read(['Название;Цена;Бонусы', 'Борщ;450;22']);
    expect(dishes).toMatchObject([{ pointsPrice: undefined }]);
  });

  test.each([
    ['a price', 'Плов;39'.length + 1],
    ['a letter', 'Пл'.length],
  ])('a table that is cut off inside %s is refused', async (_, letters) => {
    const whole = 'Название;Цена;Вес\nБорщ;450;300\nУха;390;300\n';
    const bytes = Buffer.from(whole + 'Плов;390;250'.slice(0, letters)).subarray(0, -1);
    await expect(read(bytes)).rejects.toMatchObject({ details: { cause: 'damaged' } });
  });
});

test.each(['Вок с рисом', 'Тяхан'])('%s is a section above its fillings', async (section) => {
  const lines = ['Название;Цена', 'Вок', 'Удон с уткой;1', section, 'Утка с овощами;2'];
  expect(await dishesOf(lines)).toEqual([
    'Вок | Удон с уткой | 1',
    `${section} | Утка с овощами | 2`,
  ]);
});

describe('a dish is not taken for', () => {
  test('a header', async () => {
    const lines = [
      'Тип;Наименование;Цена',
      'Блюдо;Борщ;450',
      'Блюдо;Стейк;цена по весу',
      'Блюдо;Уха;390',
    ];
    expect(await dishesOf(lines)).toEqual([
      'Блюдо | Борщ | 450',
      'Блюдо | Уха | 390',
      '3: bad_price',
    ]);
  });

  test('a size of the dish above', async () => {
    const lines = [
      'Раздел;Название;Цена',
      'Роллы;Лава;350',
      'Сеты;Мини;590',
      'Сеты;Пир;1990',
      'Сеты;XL;990',
    ];
    expect(await dishesOf(lines)).toEqual([
      'Роллы | Лава | 350',
      'Сеты | Мини | 590',
      'Сеты | Пир | 1990',
      'Сеты | XL | 990',
    ]);
  });

  test.each([
    ['Пицца', 'Маргарита', 'Пепперони', 'Гавайская'],
    ['Горячее', 'Плов', 'Шашлык из свинины', 'Манты'],
    ['Горячее', 'Плов', 'Выдумка с грибами', 'Манты'],
    ['Горячее', 'Плов', 'Выдумка;—', 'Манты'],
    ['ГОРЯЧЕЕ', 'Плов', 'Выдумка', 'Манты'],
    ['Хинкали', 'Хинкали с мясом', 'Хинкали с сыром', 'Хинкали жареные'],
    ['Горячее', 'Плов', 'Стейк из говядины с пюре из репы', 'Стейк рибай'],
    ['Завтраки', 'Омлет', 'Оладьи с ореховым кремом', 'Оладьи с мёдом'],
    ['Напитки', 'Морс', 'Компот', 'Квас'],
    ['Напитки', 'Морс', 'Выдумка 0,5 л', 'Квас'],
  ])('a section, in %s between %s and the priceless %s', async (section, above, row, below) => {
    expect(await dishesOf(['Название;Цена', section, `${above};1`, row, `${below};2`])).toEqual([
      `${section} | ${above} | 1`,
      `${section} | ${below} | 2`,
      '4: no_price',
    ]);
  });

  test.each(['Солянка', 'Ролл с тунцом'])(
    'a section, as %s at the top of a plain list',
    async (name) => {
      expect(await dishesOf(['Название;Цена', name, 'Плов;1', 'Уха;—', 'Морс;2'])).toEqual([
        'Плов | 1',
        'Морс | 2',
        '2: no_price',
        '4: no_price',
      ]);
    },
  );

  test('a section, where sections follow an empty row', async () => {
    const lines = [
      'Название;Цена',
      'Супы',
      'Уха;1',
      '',
      'Осень',
      'Рагу;2',
      'Выдумка',
      'Азу;3',
      '',
      'Чай',
      'Пуэр;4',
    ];
    expect(await dishesOf(lines)).toEqual([
      'Супы | Уха | 1',
      'Осень | Рагу | 2',
      'Осень | Азу | 3',
      'Чай | Пуэр | 4',
      '7: no_price',
    ]);
  });
});

test.each([
  ['Супы', 'Борщ', 'Пицца римская', 'Маргарита'],
  ['Супы', 'Борщ', 'Рыба на мангале', 'Дорадо'],
  ['Супы', 'Борщ', 'Детское меню', 'Каша'],
  ['Супы', 'Борщ', 'Фаст-фуд', 'Хот-дог'],
  ['Сеты', 'Сет Пир', 'Филадельфия', 'Филадельфия лайт'],
  ['Гарниры', 'Рис', 'Хлеб', 'Лаваш'],
  ['Чай зелёный', 'Сенча', 'Чай фруктовый', 'Пунш'],
  ['Супы', 'Борщ', 'Завтраки;с 8 до 12', 'Каша'],
  ['Супы', 'Борщ', 'Пицца;30 см', 'Маргарита'],
])('after %s and its %s, %s is a section', async (section, above, row, below) => {
  const lines = ['Название;Вес;Цена', section, `${above};;1`, row, `${below};;2`];
  expect(await dishesOf(lines)).toEqual([
    `${section} | ${above} | 1`,
    `${row.split(';')[0]} | ${below} | 2`,
  ]);
});

test.each([
  ['Супы', 'Борщ'],
  ['Осень', 'Рагу'],
  ['Баранина', 'Каре'],
  ['Пицца', 'Маргарита'],
  ['Филадельфия', 'Филадельфия лайт'],
])('%s above %s is a section, though the only one', async (section, dish) => {
  expect(await dishesOf(['Название;Цена', section, `${dish};1`])).toEqual([
    `${section} | ${dish} | 1`,
  ]);
});

test('neither a note under a section nor a description under a dish is a section', async () => {
  const { dishes, problems } = await read([
    'Название;Цена',
    'Салаты',
    '* только после 18:00',
    'Оливье;280',
    'Картофель, яйцо',
    'Цезарь;390',
    'Курица и романо',
    'Винегрет;150',
    'Свёкла, огурцы',
  ]);
  expect(dishes.map(({ category, description }) => [category, description])).toEqual([
    ['Салаты', 'Картофель, яйцо'],
    ['Салаты', 'Курица и романо'],
    ['Салаты', 'Свёкла, огурцы'],
  ]);
  expect(problems).toMatchObject([{ row: 3 }]);
});

test('markup in a category is not a path or a list', async () => {
  expect(await dishesOf(['Category,Name,Price', '<b>Чай &amp; кофе</b>,Пуэр,200'])).toEqual([
    'Чай & кофе | Пуэр | 200',
  ]);
});
