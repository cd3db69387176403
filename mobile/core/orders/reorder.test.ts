import type { Dish } from '@yuzhny-stol/contract';
import { itemsOnMenu } from './reorder';

function dish(id: string, fields: Partial<Dish> = {}) {
  return { id, name: id, price: 490, pointsPrice: null, available: true, ...fields } as Dish;
}
const line = (dishId: string, qty: number, paidWithPoints = false) => ({
  dishId,
  qty,
  paidWithPoints,
});

test("dishes come at today's prices, without those that are sold out or gone", () => {
  const menu = [dish('soup'), dish('pie', { available: false })];
  expect(itemsOnMenu([line('soup', 2), line('pie', 1), line('gone', 1)], menu)).toMatchObject([
    { dishId: 'soup', qty: 2, price: 490 },
  ]);
});

test('a points line stays one while points buy the dish, and otherwise joins the paid line', () => {
  const lines = [line('soup', 2), line('soup', 1, true)];
  expect(itemsOnMenu(lines, [dish('soup', { pointsPrice: 600 })])).toMatchObject(lines);
  expect(itemsOnMenu(lines, [dish('soup')])).toMatchObject([line('soup', 3)]);
});
