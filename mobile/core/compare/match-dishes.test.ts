import { menuOf } from '@/testing/menu';
import { matchDishes } from './match-dishes';

const menu = menuOf({
  Роллы: [
    'Филадельфия с авокадо',
    'Филадельфия',
    'Калифорния',
    'Запечённый с лососем',
    'Маки с огурцом',
    'Маки с угрём',
    { name: 'Канада', available: false },
  ],
  Пицца: ['Маргарита', 'Пепперони', 'Четыре сыра'],
  Горячее: ['Харчо', 'Хачапури по-аджарски', 'Шаурма', 'Баклажаны на гриле', 'Тост', 'Рис'],
  Прочее: ['Булочка с корицей', 'Сырники', 'Капучино', 'Coca-Cola 0,5', 'Салат «Цезарь»'],
});

const found = (text: string, ...others: (typeof menu)[]) =>
  matchDishes([menu, ...others], text)[0]!.map(({ name }) => name);

test.each([
  ['case', 'МАРГАРИТА', 'Маргарита'],
  ['е for ё', 'запеченный', 'Запечённый с лососем'],
  ['word order', 'цезарь салат', 'Салат «Цезарь»'],
  ['an ending', 'филадельфию', 'Филадельфия'],
  ['a singular', 'баклажан', 'Баклажаны на гриле'],
  ['another form of each word', 'аджарские хачапури', 'Хачапури по-аджарски'],
  ['a fleeting vowel', 'маки угорь', 'Маки с угрём'],
  ['a wrong letter', 'маргорита', 'Маргарита'],
  ['a missing letter', 'калифрния', 'Калифорния'],
  ['a letter missing from a short word', 'хачо', 'Харчо'],
  ['swapped letters', 'шуарма', 'Шаурма'],
  ['a doubled letter', 'капуччино', 'Капучино'],
  ['a typo together with an ending', 'филодельфию', 'Филадельфия'],
  ['a regional name', 'шаверму', 'Шаурма'],
  ['a digit for a word', '4 сыра', 'Четыре сыра'],
  ['an unfinished word', 'пепе', 'Пепперони'],
  ["the section's name", 'пица маргарита', 'Маргарита'],
  ['Latin letters and punctuation', ' coca cola! ', 'Coca-Cola 0,5'],
])('forgives %s: «%s»', (_case, text, name) => {
  expect(found(text)[0]).toBe(name);
});

test('two names of one dish find each other, whichever a menu has', () => {
  const other = menuOf({ Всё: ['Шаверма', 'Пицца «4 сыра»', 'Торт «3 шоколада»', '5 сыров'] });
  const texts = ['шаурма', 'четыре сыра', 'три шоколада', 'пять сыров'];
  expect(texts.map((text) => matchDishes([other, menu], text)[0])).toEqual(
    other[0]!.dishes.map((dish) => [dish]),
  );
});

test('the plain dish comes before its variations', () => {
  expect(found('филадельфия')).toEqual(['Филадельфия', 'Филадельфия с авокадо']);
});

test.each([
  'маринара',
  'торт',
  '5 сыров',
  'фри',
  'сырный суп',
  'пицца филадельфия',
  'филадельфия с угрём',
  'хачапури по-мегрельски',
  'канада',
  'с',
  ' ?! ',
  '',
])('finds nothing for «%s»', (text) => {
  expect(found(text)).toEqual([]);
});

test('a word that is on one of the menus is not taken for a typo or a beginning', () => {
  expect(found('курицей', menuOf({ Горячее: ['Вок с курицей'] }))).toEqual([]);
  expect(found('сыр')).toEqual(['Четыре сыра']);
});
