import { groupOf } from '@/testing/menu';
import { afterTapOn, picksOnOtherSize } from './dish-picks';

const base = groupOf('Основа', [1, 1], { Удон: 0, Рис: 0 });
const crust = groupOf('Борт', [0, 1], { Сырный: 120, Мясной: 150 });
const extras = groupOf('Добавки', [0, 2], { Сыр: 60, Лук: 0, Перец: 45 });

test('in a group of one a tap replaces the pick, and undoes it only where none is allowed', () => {
  expect(afterTapOn('Основа/Рис', base, ['Основа/Удон', 'x'])).toEqual(['x', 'Основа/Рис']);
  expect(afterTapOn('Основа/Рис', base, ['Основа/Рис'])).toEqual(['Основа/Рис']);
  expect(afterTapOn('Борт/Сырный', crust, ['Борт/Сырный'])).toEqual([]);
});

test('a full group takes no more until one is unticked', () => {
  const full = ['Добавки/Сыр', 'Добавки/Лук'];
  expect(afterTapOn('Добавки/Перец', extras, full)).toEqual(full);
  expect(afterTapOn('Добавки/Сыр', extras, full)).toEqual(['Добавки/Лук']);
});

test("picks follow to another size's own group, but a free one never turns into a paid one", () => {
  const large = groupOf('Добавки 40', [0, 2], { сыр: 90, Лук: 20, Перец: 70 });
  const picked = ['Борт/Сырный', 'Добавки/Сыр', 'Добавки/Лук'];
  expect(picksOnOtherSize(picked, [crust, extras], [crust, large])).toEqual([
    'Борт/Сырный',
    'Добавки 40/сыр',
  ]);
});
