import { expect, test } from 'vitest';
import { splitPortion } from './measures';
import { readDish } from './read-dish';
import { unitPriceOf } from './sizes';

test.each([
  ['Маргарита 30см', null, { centimetres: 30 }],
  ['Маргарита Ø 30 cм', null, { centimetres: 30 }],
  ['Маргарита 30', null, { centimetres: 30 }],
  ['Маргарита', '30', { centimetres: 30 }],
  ['Маргарита 25/30 см', null, {}],
  ['Маргарита', 'большая', { grade: 1 }],
  ['Филадельфия (8 шт., 240 гр.)', null, { pieces: 8, grams: 240 }],
  ['Филадельфия 1/2 порции', null, { grade: -2 }],
  ['Филадельфия ½', null, { grade: -2 }],
  ['Наггетсы 9', null, { pieces: 9 }],
  ['6 наггетсов', null, { pieces: 6 }],
  ['Сет 3', null, {}],
  ['Морс 0,5', null, { millilitres: 500 }],
  ['Кола 1', null, { millilitres: 1000 }],
  ['Латте 400', null, { millilitres: 400 }],
  ['Вода', '2 × 0.5l', { millilitres: 1000 }],
  ['Шашлык', '250/50 г', { grams: 300 }],
  ['Оливье', '1/150', { grams: 150 }],
  ['Торт 1,2 кг', null, { grams: 1200 }],
  ['Эклер', '70 г / 250 ккал', { grams: 70 }],
  ['Пицца 4 сыра', null, {}],
  ['Кофе 3 в 1', null, {}],
  ['Борщ 0 г', '1 порция', {}],
])('%s, %s has the size %j', (name, portion, size) => {
  expect(readDish({ name, portion }).size).toEqual(size);
});

test('the size is no part of what the dish is', () => {
  const { identity } = readDish({ name: 'Маргарита' }).meaning;
  for (const name of ['Маргарита 30', 'Маргарита XL', 'Маргарита, 1/2', 'Маргарита 450г']) {
    expect(readDish({ name }).meaning.identity).toBe(identity);
  }
});

test.each([
  ['Маргарита (30 см)', 'Маргарита', '30 см'],
  ['Филадельфия, 8 шт. 240 г', 'Филадельфия', '8 шт., 240 г'],
  ['Морс 0,5 л (клюква)', 'Морс (клюква)', '0,5 л'],
  ['Сорбет 5 шариков', 'Сорбет', '5 шариков'],
  ['4 сыра', '4 сыра', null],
  ['30 см', '30 см', null],
])('%s splits into %s and %s', (fullName, name, portion) => {
  expect(splitPortion(fullName)).toEqual({ name, portion });
});

test('a unit price goes by volume, then weight, then pieces', () => {
  expect(unitPriceOf(120, { millilitres: 500, grams: 9 })).toEqual({ per: '100ml', price: 24 });
  expect(unitPriceOf(490, { grams: 240, pieces: 8 })).toEqual({ per: '100g', price: 204 });
  expect(unitPriceOf(450, { pieces: 5 })).toEqual({ per: 'piece', price: 90 });
  expect(unitPriceOf(590, { centimetres: 30 })).toBeNull();
});
