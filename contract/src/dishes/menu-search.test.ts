import { expect, test } from 'vitest';
import { DishIndex } from './dish-index';
import { createMenuSearch } from './menu-search';
import { readDish } from './read-dish';

/** Invented, with each trap before the right answer. */
const menu = Object.entries({
  Сеты: ['Сет Филадельфия'],
  Пицца: ['Цезарь', 'Том Ям', 'Маргарита острая', 'Маргарита', 'Супер мясная', 'Гавайская'],
  Роллы: ['Филадельфия с угрём', 'Филадельфия', 'Сяке маки', 'Кракен'],
  Салаты: ['Цезарь с креветками', 'Цезарь с курицей'],
  Супы: ['Том Ям', 'Борщ'],
  Закуски: ['Креветки в кляре', 'Пирожок с картошкой', 'Картофель фри'],
  Десерты: ['Кофейный чизкейк', 'Сырники'],
  'Кофе и чай': ['Чай с чабрецом', 'Капучино'],
  Напитки: ['Морс 1 л', 'Морс 0,5 л', 'Sprite', 'Сок в ассортименте'],
}).map(([category, names]) => ({
  name: category,
  dishes: names.map((name) => ({
    name,
    label: `${category}: ${name}`,
    description: name === 'Кракен' ? 'С чернилами каракатицы' : null,
  })),
}));

const search = createMenuSearch(menu);
const labels = (query: string): string[] => search(query).map(({ label }) => label);

test.each([
  ['маргарита', 'Пицца: Маргарита'],
  ['"Цезарь"', 'Салаты: Цезарь с курицей'],
  ['цезарь с креветкой', 'Салаты: Цезарь с креветками'],
  ['пицца цезарь', 'Пицца: Цезарь'],
  ['том-ям', 'Супы: Том Ям'],
  ['томям', 'Супы: Том Ям'],
  ['филадельфия', 'Роллы: Филадельфия'],
  ['ролл с сёмгой', 'Роллы: Сяке маки'],
  ['пицца с ананасами', 'Пицца: Гавайская'],
  ['кофе', 'Кофе и чай: Капучино'],
  ['кофейный чизкейк', 'Десерты: Кофейный чизкейк'],
  ['картошка', 'Закуски: Картофель фри'],
  ['фри', 'Закуски: Картофель фри'],
  ['креветки', 'Закуски: Креветки в кляре'],
  ['спрайт', 'Напитки: Sprite'],
  ['яблочный сок', 'Напитки: Сок в ассортименте'],
  ['морс 0.5', 'Напитки: Морс 0,5 л'],
  ['0.5', 'Напитки: Морс 0,5 л'],
  ['борщ домашний', 'Супы: Борщ'],
  ['борщ со сметаной', 'Супы: Борщ'],
  ['сет роллов', 'Сеты: Сет Филадельфия'],
  ['том я', 'Супы: Том Ям'],
  ['марг', 'Пицца: Маргарита'],
  ['сырни', 'Десерты: Сырники'],
  ['крак', 'Роллы: Кракен'],
  ['маргорита', 'Пицца: Маргарита'],
  ['филаделфья', 'Роллы: Филадельфия'],
  ['капчуино', 'Кофе и чай: Капучино'],
  ['кракин', 'Роллы: Кракен'],
  ['каракатиц', 'Роллы: Кракен'],
])('%j finds %s first', (query, label) => {
  expect(labels(query)[0]).toBe(label);
});

test.each(['солянка', 'пицца с тунцом', 'шаурма', 'ъъъ'])('%j finds nothing', (query) => {
  expect(labels(query)).toEqual([]);
});

test('what merely mentions the word comes after all that is it', () => {
  expect(labels('суп').slice(-1)).toEqual(['Пицца: Супер мясная']);
});

test('an index forgets a dish, and its words with the last that has them', () => {
  const index = new DishIndex();
  const dishes = ['Ролл Кракен', 'Ролл Кракен', 'Кофейный торт'].map((name) => readDish({ name }));
  const found = (query: string) => index.search(query).hits.flatMap((hit) => hit.dishes);
  for (const dish of dishes) index.add(dish);
  expect(found('кофе')).toEqual([]);

  index.remove(dishes[0]!);
  expect(found('крак')).toEqual([dishes[1]]);
  index.remove(dishes[1]!);
  expect([found('крак'), found('ролл'), found('торт')]).toEqual([[], [], [dishes[2]]]);
});
