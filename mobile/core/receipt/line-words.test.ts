import { dishTitle } from './line-words';

test.each([
  ['30 см', 'Пицца, 30\u00a0см'],
  ['большая, 8 шт по 40 г', 'Пицца, большая, 8\u00a0шт по 40\u00a0г'],
  [null, 'Пицца'],
])('the size %s keeps each number with its unit', (portion, title) => {
  expect(dishTitle('Пицца', portion)).toBe(title);
});
