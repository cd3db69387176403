import type { MenuSection, OptionGroup } from '@yuzhny-stol/contract';
import { dishFormSchema, typedDish, withoutGoneGroups } from './dish-form';
import { groupFormSchema, toGroupDraft, typedGroup } from './group-form';

const id = (digit: number) => `00000000-0000-4000-8000-00000000000${digit}`;
const pizza = { categoryId: id(9), name: 'Маргарита' };
const refused = ({ error }: { error?: { issues: { path: PropertyKey[] }[] } }) =>
  error?.issues.map(({ path }) => path.join('.'));

const sauces = (min: number, max: number): OptionGroup => ({
  id: id(7),
  venueId: id(8),
  name: 'Соусы',
  min,
  max,
  options: [0, 45, 60].map((price, index) => ({
    id: id(index),
    name: `Соус ${index}`,
    price,
    available: false,
  })),
});

test('sizes share the first description that any of them has, and each needs a label', () => {
  const typed = typedDish([
    { ...pizza, id: id(1), price: 490, weightG: 400 },
    { ...pizza, id: id(2), price: 590, description: 'С базиликом' },
  ]);
  expect(typed.description).toBe('С базиликом');
  expect(refused(dishFormSchema.safeParse(typed))).toEqual(['sizes.1.portion']);
  expect(dishFormSchema.parse({ ...typed, sizes: typed.sizes.slice(1) }).sizes).toMatchObject([
    { portion: null },
  ]);
});

test('a group deleted while the form was open is not sent', () => {
  const dish = dishFormSchema.parse(
    typedDish([{ ...pizza, id: id(1), price: 490, optionGroupIds: [id(6), id(7)] }]),
  );
  expect(withoutGoneGroups(dish, [sauces(0, 1)]).sizes[0]!.optionGroupIds).toEqual([id(7)]);
});

test.each([
  [0, 1],
  [0, 3],
  [1, 1],
  [1, 3],
  [3, 3],
])('a group of %i to %i is saved as it was opened, and says nothing of stock', (min, max) => {
  const { name, options } = sauces(min, max);
  expect(groupFormSchema.parse(typedGroup(sauces(min, max), []))).toEqual({
    name,
    min,
    max,
    options: options.map(({ available, ...option }) => option),
    dishIds: [],
  });
});

test('bounds that no choice could meet are refused under their field', () => {
  const typed = typedGroup(sauces(0, 3), []);
  expect(refused(groupFormSchema.safeParse({ ...typed, min: '4' }))).toEqual(['min']);
  expect(refused(groupFormSchema.safeParse({ ...typed, min: '2', max: '1' }))).toEqual(['max']);
});

test('a category is sent whole only when every dish of it is ticked', () => {
  const categories = Object.entries({ pizzas: ['a', 'b'], snacks: ['c', 'd'], empty: [] }).map(
    ([name, dishes]) => ({ id: name, dishes: dishes.map((dish) => ({ id: dish })) }) as MenuSection,
  );
  const group = {
    ...groupFormSchema.parse(typedGroup(sauces(0, 3), [])),
    dishIds: ['a', 'b', 'c'],
  };
  expect(toGroupDraft(group, categories)).toMatchObject({
    categoryIds: ['pizzas'],
    dishIds: ['c'],
  });
});
