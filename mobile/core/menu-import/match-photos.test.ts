import type { MenuSection } from '@yuzhny-stol/contract';
import { matchPhotos } from './match-photos';

const section = (name: string, dishes: string[]) =>
  ({
    name,
    dishes: dishes.map((dish, index) => ({
      id: `${name} ${index}`,
      categoryId: name,
      name: dish,
      price: 100,
    })),
  }) as MenuSection;

const menu = [
  section('Пицца', ['Маргарита', 'Маргарита', 'Диабло', '4 сыра', '3 сыра']),
  section('Роллы', ['Филадельфия', 'Диабло', 'Запечённый «Цезарь»']),
  section('Прочее', ['Борщ', 'Кола 0,5 л', 'Хачапури по-аджарски']),
];
const outcomeOf = (...names: string[]) =>
  matchPhotos(
    names.map((name) => ({ name })),
    menu,
  ).map((match) => ('miss' in match ? match.miss : match.dishIds.join()));

test.each([
  ['маргарита.JPG', 'Пицца 0,Пицца 1'],
  ['Маргарита 30 см.jpeg', 'Пицца 0,Пицца 1'],
  ['4 сыра.png', 'Пицца 3'],
  ['07. Борщ (1).heic', 'Прочее 0'],
  ['запеченный_цезарь.webp', 'Роллы 2'],
  ['Запечённый Цезарь.jpg'.normalize('NFD'), 'Роллы 2'],
  ['zapechyonnyj-tsezar.jpg', 'Роллы 2'],
  ['filadelfiya.jpg', 'Роллы 0'],
  ['borsch.jpg', 'Прочее 0'],
  ['khachapuri-po-adzharski.jpg', 'Прочее 2'],
  ['Кола.jpg', 'Прочее 1'],
  ['Роллы - Диабло.jpg', 'Роллы 1'],
  ['Диабло.jpg', 'several_dishes'],
  ['5 сыров.jpg', 'no_dish'],
  ['IMG_0042.jpg', 'no_dish'],
])('%s goes to %s', (name, outcome) => expect(outcomeOf(name)).toEqual([outcome]));

test('of two photos of one dish, the copy is left', () => {
  const photos = [{ name: 'Борщ (2).jpg' }, { name: 'Борщ.jpg' }];
  expect(matchPhotos(photos, menu)).toEqual([
    { photo: photos[1], dishIds: ['Прочее 0'] },
    { photo: photos[0], miss: 'taken' },
  ]);
});
