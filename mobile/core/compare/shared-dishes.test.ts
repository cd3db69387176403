import { menuOf } from '@/testing/menu';
import { sharedDishNames } from './shared-dishes';

test('ideas are the names in stock on more than one menu, without their sizes', () => {
  const venues = [
    menuOf({ Меню: ['Филадельфия', 'Маргарита 30 см', { name: 'Канада', available: false }] }),
    menuOf({ Меню: ['Ролл «Филадельфия»', 'Маргарита 25 см', 'Канада'] }),
    menuOf({ Меню: ['Маргарита', 'Борщ'] }),
  ].map((categories, id) => ({ id: String(id), categories }));
  expect(sharedDishNames(venues)).toEqual(['Маргарита', 'Филадельфия']);
});
