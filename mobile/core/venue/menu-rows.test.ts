import type { Dish } from '@yuzhny-stol/contract';
import { searchMenu, wholeMenu, type MenuRow } from './menu-rows';

const dish = (name: string, rest: Partial<Dish> = {}) =>
  ({ id: name, name, description: null, pointsPrice: null, ...rest }) as Dish;

const categories = [
  {
    id: 'pizza',
    name: 'Пицца',
    dishes: [dish('Маргарита', { pointsPrice: 900 }), dish('Грибная')],
  },
  { id: 'empty', name: 'Сезонное', dishes: [] },
  { id: 'soup', name: 'Супы', dishes: [dish('Борщ', { description: 'Со свёклой' })] },
];
const names = (rows: MenuRow[]) =>
  rows.map((row) => (row.kind === 'heading' ? `# ${row.name}` : row.dish.name));

test('the menu skips empty categories and ends with the dishes for points', () => {
  const { rows, stops } = wholeMenu(categories, 'За баллы');
  expect(names(rows)).toEqual([
    '# Пицца',
    'Маргарита',
    'Грибная',
    '# Супы',
    'Борщ',
    '# За баллы',
    'Маргарита',
  ]);
  expect(stops.map(({ index }) => index)).toEqual([0, 3, 5]);
  expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
});

test.each([
  ['МАРГ пицца', ['# Пицца', 'Маргарита']],
  [' свекл ', ['# Супы', 'Борщ']],
  ['null', []],
])('a search for "%s" finds %j', (search, found) => {
  expect(names(searchMenu(categories, search))).toEqual(found);
});
