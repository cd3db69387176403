import { endpoints, limits } from '@yuzhny-stol/contract';
import { sql } from 'drizzle-orm';
import readExcelFile from 'read-excel-file/node';
import { beforeEach, describe, expect, test } from 'vitest';
import { inWindows1251, upload, workbook } from '../../testing/menu-files';
import { photo } from '../../testing/routes/row';
import { useTestServer } from '../../testing/test-server';
import { line, TestVenue } from '../../testing/test-venue';

const server = useTestServer();
let venue: TestVenue;
beforeEach(async () => void (venue = await TestVenue.open(server)));

const request = async (file, query) => ({
  params: venue.record,
  query,
  ...(await upload(Array.isArray(file) ? file.join('\n') : file)),
});
const preview = async (file, query = {}) =>
  venue.operator.call(endpoints.importMenu, await request(file, query));
const apply = (file, query = {}) => preview(file, { ...query, apply: true });
const refusalOf = async (file) =>
  venue.operator.refusal(endpoints.importMenu, await request(file, { apply: true }));
const countsOf = ({ added, changed, unchanged, absent }) => [added, changed, unchanged, absent];
const page = () => server.stranger.call(endpoints.venue, { params: venue.record });
const dishes = async () => (await page()).categories.flatMap((category) => category.dishes);
/** Differs after any write to a dish, even one that stores the same values. */
const rowVersions = () =>
  server.rows(sql`select id, xmin::text from dishes where venue_id = ${venue.id} order by seq`);

const HEADER = 'Категория;Название;Размер;Цена';
const menu = [HEADER, 'Пицца;Маргарита;25 см;450', 'Пицца;Маргарита;30 см;590', 'Супы;Борщ;;350'];

test('a preview writes nothing, and an applied file can be ordered from', async () => {
  const previewed = await preview(menu);
  expect(countsOf(previewed)).toEqual([3, 0, 0, 0]);
  expect(await dishes()).toEqual([]);

  expect(await apply(menu)).toEqual(previewed);
  const [, pizzas, soups] = (await page()).categories;
  expect([pizzas.name, soups.name]).toEqual(['Пицца', 'Супы']);
  expect(pizzas.dishes.map(({ portion }) => portion)).toEqual(['25 см', '30 см']);
  const order = await venue.order(await server.person(), [
    line(pizzas.dishes[1]),
    line(soups.dishes[0]),
  ]);
  expect(order.total).toBe(940);
});

test('the same file again changes nothing, also when it is sent twice at once', async () => {
  const both = await Promise.all([apply(menu), apply(menu)]);
  expect(both.map(countsOf).sort()).toEqual([
    [0, 0, 3, 0],
    [3, 0, 0, 0],
  ]);
  const before = await rowVersions();
  await apply(menu, { markAbsentSoldOut: true });
  expect(await rowVersions()).toEqual(before);
});

test('a dish of the menu whose price is left out is reported, and opens no category', async () => {
  const sheet = (price: string) => [
    'Название;Цена',
    'Сеты',
    'Пир;990',
    `Дуэт;${price}`,
    'Трио;890',
  ];
  await apply(sheet('590'));
  const result = await apply(sheet(''));
  expect(countsOf(result)).toEqual([0, 0, 2, 0]);
  expect(result.problems).toMatchObject([{ row: 4, name: 'Дуэт', reason: 'no_price' }]);
});

test('a dish of the menu may become the category of its own kinds', async () => {
  await apply(['Название;Цена', 'Горячее', 'Пельмени;390']);
  const result = await preview(['Название;Цена', 'Супы', 'Уха;290', 'Пельмени', 'С бараниной;390']);
  expect(result.dishes).toContainEqual(
    expect.objectContaining({ category: 'Пельмени', name: 'С бараниной' }),
  );
});

test('a dish keeps its id and all that the file has no column for, and a new size shares it', async () => {
  await apply(menu);
  const [small] = await dishes();
  await venue.group({ Сыр: 120 }, { dishIds: [small.id] });
  const edited = await venue.editDish(small, {
    photoUrl: photo,
    description: 'Томаты',
    pointsPrice: 700,
    weightG: 400,
    available: false,
  });

  const result = await apply([HEADER, 'пицца;Маргарита;25см;490', 'Пицца;Маргарита;40 см;890']);
  expect(countsOf(result)).toEqual([1, 1, 0, 2]);
  expect(result.dishes[0].changes[0]).toEqual({ field: 'price', from: 450, to: 490 });
  const [repriced, medium, large] = await dishes();
  expect(repriced).toEqual({ ...edited, price: 490, portion: '25см' });
  expect(medium).toMatchObject({ price: 590, available: true });
  const { photoUrl, description, optionGroupIds } = edited;
  expect(optionGroupIds).toHaveLength(1);
  expect(large).toMatchObject({
    photoUrl,
    description,
    optionGroupIds,
    pointsPrice: null,
    available: true,
  });
});

test('absent dishes are sold out only on request, and one whose row was refused is not absent', async () => {
  await apply([...menu, 'Супы;Уха;;390']);
  const file = [HEADER, menu[1], 'Супы;Борщ;;399,50'];
  const available = async () => (await dishes()).map((dish) => dish.available);
  expect(await apply(file)).toMatchObject({
    absent: 2,
    problems: [{ row: 3, message: expect.stringContaining('kopecks') }],
  });
  expect(await available()).toEqual([true, true, true, true]);
  await apply(file, { markAbsentSoldOut: true });
  expect(await available()).toEqual([true, false, true, false]);
});

describe('a dish is known again', () => {
  test.each([
    [
      'with its size moved out of the name',
      ['Пицца;Маргарита 30 см;;590'],
      menu.slice(1, 3),
      [1, 1, 0, 0],
    ],
    [
      'with its size moved into the name',
      menu.slice(1, 3),
      ['Пицца;Маргарита 30 см;;590'],
      [0, 0, 1, 1],
    ],
    ['with its size in other units', ['Бар;Морс;0,5 л;90'], ['Бар;Морс;500 мл;90'], [0, 1, 0, 0]],
    ['with a new weight', ['Супы;Борщ;300 г;350'], ['Супы;Борщ;350 г;350'], [0, 1, 0, 0]],
    ['in a renamed category', ['Супы;Борщ;;350'], ['Первые блюда;Борщ;;350'], [0, 1, 0, 0]],
    ['in a file without categories', ['Супы;Борщ;;350'], [';Борщ;;390'], [0, 1, 0, 0]],
    [
      'but not in another size',
      ['Пицца;Маргарита;25 см;450'],
      ['Пицца;Маргарита;30 см;590'],
      [1, 0, 0, 1],
    ],
    [
      'but not in a namesake of another kind',
      ['Пицца;Диабло;;590'],
      ['Роллы;Диабло;;390'],
      [1, 0, 0, 1],
    ],
    [
      'but not where it could be either of two',
      ['Пицца;Диабло;;590', 'Роллы;Диабло;;390'],
      [';Диабло;;400'],
      [1, 0, 0, 2],
    ],
  ])('%s', async (_, before, after, counts) => {
    await apply([HEADER, ...before]);
    expect(countsOf(await apply([HEADER, ...after]))).toEqual(counts);
    expect(await preview([HEADER, ...after])).toMatchObject({ added: 0, changed: 0 });
  });
});

describe('an exported menu', () => {
  const exported = async () =>
    (await venue.operator.send(endpoints.exportMenu, { params: venue.record })).rawPayload;
  const cellsOf = async (file) => (await readExcelFile(file))[0].data;

  test('changes nothing when it is imported, whatever its text, and text stays text', async () => {
    const odd = await venue.category('Хиты; новинки > 2027');
    const awkward = [
      '=1+1',
      '+79000000000',
      '007',
      '30 см',
      'Итого',
      '???',
      '-',
      'Кола 0,5 л',
      'Кола 1 л',
      '<b>Цена</b>',
      '2027-03-03',
      'Борщ',
      'Борщ',
    ];
    for (const name of awkward)
      await venue.dish(100, { name, description: `${name}\n\n&amp; _x0041_`, portion: name });
    await venue.dish(200, {
      name: 'Борщ',
      categoryId: odd.id,
      weightG: 1,
      pointsPrice: 5,
      available: false,
    });
    await venue.dish(300, { name: 'Цена', portion: '1/2', weightG: 1250 });
    await server.rows(
      sql`update dishes set name = 'Как  раньше' || chr(160) || 'писали' where name = '007'`,
    );

    const file = await exported();
    expect((await cellsOf(file))[1].slice(0, 5)).toEqual(['Меню', '=1+1', '=1+1', null, 100]);
    const before = await rowVersions();
    const result = await apply(file, { markAbsentSoldOut: true });
    expect(result).toMatchObject({ unchanged: awkward.length + 2, problems: [] });
    expect(await rowVersions()).toEqual(before);
  });

  test('renames a dish, and takes a copied row as a new one', async () => {
    const { id } = await venue.dish(450, { name: 'Борщ' });
    const tea = await venue.dish(90, { name: 'Чай' });
    const [header, soupRow, teaRow] = await cellsOf(await exported());
    const file = await workbook({
      Меню: [header, soupRow.with(1, 'Борщ кубанский'), teaRow.with(1, 'Морс'), teaRow],
    });
    expect(countsOf(await apply(file))).toEqual([1, 1, 1, 0]);
    expect(await dishes()).toMatchObject([{ id, name: 'Борщ кубанский' }, tea, { name: 'Морс' }]);
    expect(countsOf(await preview(file))).toEqual([0, 0, 3, 0]);
  });
});

test('a file from Russian Excel is refused by its cause, and read when that is named', async () => {
  const file = inWindows1251(menu.join('\r\n'));
  expect(await refusalOf(file)).toMatchObject({
    status: 422,
    message: expect.stringContaining('Windows-1251'),
  });
  expect(await preview(file, { encoding: 'windows-1251' })).toEqual(await preview(menu));
});

test('a write that fails half-way leaves no dish and no category', async () => {
  await server.rows(sql`alter table dishes add constraint not_today check (name <> 'Последнее')`);
  const rows = Array.from({ length: 300 }, (_, index) => `Супы;Суп №${index};;100`);
  const { level } = server.app.log;
  server.app.log.level = 'silent';
  expect((await refusalOf([HEADER, ...rows, 'Супы;Последнее;;100'])).status).toBe(500);
  server.app.log.level = level;
  expect((await page()).categories).toMatchObject([{ name: 'Меню', dishes: [] }]);
});

describe('past a limit nothing is written, and the next file is read', () => {
  const many = (count) => [
    HEADER,
    ...Array.from({ length: count }, (_, index) => `Супы;Суп №${index};;100`),
  ];

  /** The archive's directory says that its first part unpacks to 4 GB. */
  async function bomb() {
    const file = await workbook({ Меню: [['Название', 'Цена']] });
    file.writeUInt32LE(4e9, file.indexOf('PK\x01\x02', 0, 'latin1') + 24);
    return file;
  }
  const manyCategories = () => {
    const rows = Array.from({ length: limits.categoriesPerVenue }, (_, n) => `Супы ${n};Борщ;350`);
    return ['Категория;Название;Цена', ...rows].join('\n');
  };
  /** A few kilobytes, which the library spreads into hundreds of millions of empty cells. */
  const sparse = () =>
    workbook({ Меню: [[...Array(16_000).fill(null), 'край'], ...Array(30_000).fill([]), ['низ']] });

  test.each([
    ['a file over 10 MB', () => Buffer.alloc(limits.menuFileBytes + 1, 'a'), 413, '10485760'],
    ['an archive of gigabytes', bomb, 413, 'unpacks'],
    ['a sheet that exhausts the reader', sparse, 413, 'unpacks'],
    ['too many rows', () => many(20_000), 400, 'rows must have at most 20000'],
    ['too many dishes', () => many(limits.dishesPerVenue + 1), 400, 'at most 3000'],
    ['too many categories', manyCategories, 400, 'categories must have at most 1000'],
    ['too many together with the menu', () => many(limits.dishesPerVenue), 400, 'at most 3000'],
  ])('%s', async (_, file, status, cause) => {
    await venue.dish(450);
    expect(await refusalOf(await file())).toMatchObject({
      status,
      message: expect.stringContaining(cause),
    });
    expect(await dishes()).toHaveLength(1);
    expect((await preview(menu)).added).toBe(3);
  });
});
