import type { MenuSection } from '@yuzhny-stol/contract';
import { editorRows } from './editor-rows';
import { applyQuickEdit, orderAfterMove } from './quick-edit';

const section = (name: string, ...dishes: string[]) =>
  ({
    id: name,
    name,
    dishes: dishes.map((dish) => ({ id: dish, name: dish, categoryId: name, available: true })),
  }) as MenuSection;

const menu = [section('Супы', 'Борщ', 'Уха'), section('Салаты', 'Свёкла'), section('Напитки')];
const edited = { categories: menu, optionGroups: [] };
const names = (rows: { name: string }[]) => rows.map(({ name }) => name);

test('marking a dish sold out leaves every other dish the same object', () => {
  const [borsch, fishSoup] = menu[0]!.dishes;
  const edit = { ...borsch!, kind: 'dish', available: false } as const;
  const [soups] = applyQuickEdit(edited, edit).categories;
  expect(soups!.dishes[0]!.available).toBe(false);
  expect(soups!.dishes[1]).toBe(fishSoup);
});

test('a category moves one step', () => {
  expect(orderAfterMove(menu, 0, 1)).toEqual(['Салаты', 'Супы', 'Напитки']);
  expect(orderAfterMove(menu, 2, -1)).toEqual(['Супы', 'Напитки', 'Салаты']);
});

test('a new order skips a category removed meanwhile, and keeps one added meanwhile', () => {
  const edit = {
    kind: 'order' as const,
    venueId: 'v',
    categoryIds: ['Напитки', 'Десерты', 'Супы'],
  };
  expect(names(applyQuickEdit(edited, edit).categories)).toEqual(['Напитки', 'Супы', 'Салаты']);
});

test.each([
  ['', ['Супы', 'Борщ', 'Уха', 'Салаты', 'Свёкла', 'Напитки']],
  ['СВЕК', ['Салаты', 'Свёкла']],
  ['суп', ['Супы', 'Борщ', 'Уха']],
  ['пицца', []],
])('a search for "%s" lists %j', (search, rows) => {
  expect(
    names(editorRows(menu, search).map((row) => ('section' in row ? row.section : row[0]))),
  ).toEqual(rows);
});
