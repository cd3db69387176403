import { menuOf } from '@/testing/menu';
import { fillBasket, pricePer100Grams, serveCourse, sharedDishNames, type Course } from './dinner';

const venues = [
  {
    id: 'a',
    categories: menuOf({
      Роллы: ['Филадельфия лайт', 'Филадельфия', { name: 'Канада', available: false }],
      Пицца: ['Маргарита'],
    }),
  },
  { id: 'b', categories: menuOf({ Роллы: ['Ролл Филадельфия', 'Канада'] }) },
];

function baskets(...courses: (Partial<Course> & Pick<Course, 'text'>)[]) {
  const dinner = courses
    .map((course, id) => ({ id, title: course.text, qty: 1, picks: {}, ...course }))
    .map((course) => ({ ...course, servings: serveCourse(venues, course) }));
  return venues.map((_, column) => {
    const { items, complete } = fillBasket(dinner, column);
    return [complete, ...items.map(({ name, qty }) => `${qty} ${name}`)];
  });
}

test('each venue serves its closest match, and one that lacks a course is incomplete', () => {
  expect(baskets({ text: 'филадельфия', qty: 2 }, { text: 'маргарита' })).toEqual([
    [true, '2 Филадельфия', '1 Маргарита'],
    [false, '2 Ролл Филадельфия'],
  ]);
});

test('a pick overrules the match, and so does a refusal', () => {
  expect(baskets({ text: 'филадельфия', picks: { a: 'Филадельфия лайт', b: null } })).toEqual([
    [true, '1 Филадельфия лайт'],
    [false],
  ]);
});

test('a pick that has sold out is not replaced by another dish', () => {
  expect(baskets({ text: 'ролл', picks: { a: 'Канада' } })[0]).toEqual([false]);
});

test('two courses of one dish make one line, as long as a cart can hold it', () => {
  const course = { text: 'маргарита', qty: 40 };
  expect(baskets(course, course)[0]).toEqual([true, '80 Маргарита']);
  expect(baskets(course, course, course)[0]).toEqual([false, '80 Маргарита']);
});

test('the price of 100 g is rounded, and unknown without a weight', () => {
  const [section] = menuOf({ Роллы: [{ name: 'Ролл', price: 590, weightG: 260 }, 'Соус'] });
  expect(section!.dishes.map(pricePer100Grams)).toEqual([227, null]);
});

test('ideas are the available dishes that several venues share, the commonest first', () => {
  const third = { id: 'c', categories: menuOf({ Всё: ['Филадельфия', 'МАРГАРИТА', 'Морс'] }) };
  const fourth = { id: 'd', categories: menuOf({ Всё: ['Маргарита'] }) };
  expect(sharedDishNames([...venues, third, fourth])).toEqual(['Маргарита', 'Филадельфия']);
});

test('a name in quotation marks is the same idea as the bare name', () => {
  const quoting = { id: 'c', categories: menuOf({ Всё: ['Пицца «Маргарита»'] }) };
  expect(sharedDishNames([quoting, ...venues])).toEqual(['Маргарита']);
});
