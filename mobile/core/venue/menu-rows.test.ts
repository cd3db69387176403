import { menuOf } from '@/testing/menu';
import { findSizes, foundRows, wholeMenu, type MenuRow } from './menu-rows';

const categories = menuOf({
  Пицца: [
    { id: 'large', name: 'Маргарита', portion: '30 см', price: 590 },
    'Грибная',
    { id: 'small', name: 'маргарита', portion: '25 см', price: 430, pointsPrice: 900 },
  ],
  Сезонное: [],
  Супы: ['Борщ'],
});
const words = (rows: MenuRow[]) =>
  rows.map((row) =>
    row.kind === 'heading' ? `# ${row.name}` : row.sizes.map(({ id }) => id).join(),
  );

test('the menu has a card for each dish, no empty category, and ends with what points buy', () => {
  const { rows, stops } = wholeMenu(categories, 'За баллы');
  expect(words(rows)).toEqual([
    '# Пицца',
    'small,large',
    'Грибная',
    '# Супы',
    'Борщ',
    '# За баллы',
    'small',
  ]);
  expect(stops.map(({ index }) => index)).toEqual([0, 3, 5]);
  expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
});

test('what a search found stands best first, each card with all of its sizes', () => {
  const found = ['Борщ', 'Грибная', 'large'].map((id) =>
    findSizes(categories, id)!.find((size) => size.id === id)!,
  );
  expect(words(foundRows(categories, found))).toEqual([
    '# Супы',
    'Борщ',
    '# Пицца',
    'Грибная',
    'small,large',
  ]);
});
