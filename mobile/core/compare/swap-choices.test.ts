import { menuOf } from '@/testing/menu';
import { swapChoices } from './swap-choices';

test('the dish comes first, then its sizes and its section, and nothing that is sold out', () => {
  const categories = menuOf({
    Супы: ['Борщ'],
    Пицца: [
      'Пепперони',
      { name: 'Гавайская', available: false },
      { name: 'Маргарита', id: 'small' },
      { name: 'Маргарита', id: 'large' },
    ],
  });
  const choices = swapChoices({ categories, optionGroups: [] }, 'large');
  expect(choices.map(({ id }) => id)).toEqual(['large', 'small', 'Пепперони', 'Борщ']);
});
