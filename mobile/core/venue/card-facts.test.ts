import { dishCards, groupsById, type Dish } from '@yuzhny-stol/contract';
import { groupOf, menuOf } from '@/testing/menu';
import { cardFacts } from './card-facts';

const meat = groupOf('Мясо', [1, 1], { Курица: 90, Говядина: 140 });
const extras = groupOf('Добавки', [0, 2], { Сыр: 60 });

function factsOf(sizes: Partial<Dish>[], forPoints = false) {
  const sketches = sizes.map((size, id) => ({ name: 'Блюдо', id: String(id), ...size }));
  const [card] = dishCards(menuOf({ Меню: sketches })[0]!.dishes);
  return cardFacts(card!, groupsById([meat, extras]), forPoints);
}

test('a dish with nothing to choose is plain, and has one price', () => {
  expect(factsOf([{ price: 450 }])).toMatchObject({
    plain: true,
    price: { amount: 450, from: false },
  });
});

test('sizes start from the cheapest that is in stock', () => {
  const sizes = [{ price: 390, available: false }, { price: 690 }, { price: 490 }];
  expect(factsOf(sizes)).toMatchObject({
    dish: { price: 490 },
    plain: false,
    soldOut: false,
    price: { amount: 490, from: true },
  });
});

test('the price counts a choice that must be paid for, and no extra', () => {
  expect(factsOf([{ price: 290, optionGroupIds: ['Мясо', 'Добавки'] }]).price).toEqual({
    amount: 380,
    from: true,
  });
});

test('for points, paid extras leave nothing to choose, and a paid choice bars the dish', () => {
  const forPoints = (group: string) =>
    factsOf([{ pointsPrice: 600, optionGroupIds: [group] }], true);
  expect(forPoints('Добавки')).toMatchObject({ plain: true, soldOut: false });
  expect(forPoints('Мясо')).toMatchObject({ soldOut: true });
});
