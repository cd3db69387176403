import { matchDish, type OptionGroup } from '@yuzhny-stol/contract';
import { expect, test, vi } from 'vitest';
import { chooseOptions, wantedOptions } from './choose-options';

vi.mock('@yuzhny-stol/contract', { spy: true });

let groupsMade = 0;

/** From «Group: Option, Option». Each option costs 10 more than the one before. */
function group(text: string, bounds: Partial<OptionGroup> = {}): OptionGroup {
  const [name, list] = text.split(': ') as [string, string];
  const id = String((groupsMade += 1));
  const options = list.split(', ').map((option, place) => ({
    id: id + option,
    name: option,
    price: 10 * place,
    available: true,
  }));
  return { id, venueId: 'venue', name, min: 0, max: options.length, options, ...bounds };
}

function choose(asked: OptionGroup, ...offered: OptionGroup[]) {
  const ids = asked.options.map(({ id }) => id);
  return chooseOptions(wantedOptions([asked], ids), offered);
}

test.each([
  ['Борт: Сырный', 'Добавки: Сырные бортики', true],
  ['Добавки: Сырный борт', 'Добавки: Бортик с сыром', true],
  ['Выберите тесто: Тонкое', 'Основа: Тонкое тесто', true],
  ['Соусы на выбор: Чесночный', 'Добавки: Соус чесночный', true],
  ['Добавки: Доп. сыр', 'Топпинги: СЫР', true],
  ['Добавки: Грибы', 'Начинка: Шампиньоны', true],
  ['Борт: Сырный', 'Соус: Сырный', false],
  ['Борт: Сырный', 'Добавки: Сыр', false],
  ['Убрать: Без лука', 'Добавки: Лук', false],
  ['Добавки: Бекон', 'Добавки: Ветчина', false],
])('«%s» is «%s»: %s', (asked, offered, same) => {
  expect(choose(group(asked), group(offered)).lacksExtra).toBe(!same);
});

test('a group is never filled past its most', () => {
  const choice = choose(group('Добавки: Бекон, Грибы'), group('Добавки: Грибы, Бекон', { max: 1 }));
  expect(choice).toMatchObject({ options: [{ name: 'Бекон' }], missing: [{ name: 'Грибы' }] });
});

test('a required group is topped up with its cheapest', () => {
  const choice = choose(group('Добавки: Бекон'), group('Начинка: Лук, Грибы, Бекон', { min: 2 }));
  expect(choice.options.map(({ name }) => name)).toEqual(['Бекон', 'Лук']);
  expect(choice.defaults).toMatchObject([{ name: 'Лук' }]);
});

test('a required choice goes to the required group, though an extra has its name', () => {
  const required = group('Соус: Устричный, Терияки', { min: 1, max: 1 });
  const choice = choose(group('Соус: Терияки', { min: 1 }), group('Добавки: Терияки'), required);
  expect(choice.options.map(({ id }) => id)).toEqual([required.options[1]?.id]);
});

test('an option is held only against those that could be the same', () => {
  const asked = group('Добавки: Грибы, Бекон, Ветчина, Лук, Оливки');
  const offered = group('Добавки: Ананас, Курица, Лосось, Креветки, Шампиньоны');
  vi.mocked(matchDish).mockClear();
  expect(choose(asked, offered).options).toMatchObject([{ name: 'Шампиньоны' }]);
  expect(matchDish).toHaveBeenCalledOnce();
});
