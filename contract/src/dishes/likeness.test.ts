import { describe, expect, test } from 'vitest';
import { matchDish, type DishMatch } from './likeness';
import type { DishReading } from './meaning';
import { readDish } from './read-dish';

/** «Category: name», or a name alone. All names in these tests are invented. */
function dish(text: string, weightG?: number): DishReading {
  const [name = '', category] = text.split(': ').reverse();
  return readDish({ name, category, weightG });
}

function likeness(a: string, b: string): string {
  const [there, back] = [matchDish(dish(a), dish(b)), matchDish(dish(b), dish(a))];
  expect(back === null).toBe(there === null);
  expect(back?.likeness === 'similar').toBe(there?.likeness === 'similar');
  return there?.likeness ?? 'none';
}

function best(asked: string, menu: string[]): DishMatch & { name: string } {
  const matches = menu.map((name) => ({ name, ...matchDish(dish(asked), dish(name))! }));
  return matches.sort((a, b) => a.distance - b.distance)[0]!;
}

const pairs = (table: string): string[][] =>
  table
    .trim()
    .split(/\s*\n\s*/)
    .map((line) => line.split(' ~ '));

describe('the rules', () => {
  test.each([
    ['Пицца: Диабло', 'Роллы: Диабло', 'none'],
    ['Пельмени с индейкой', 'Пельмени: Индейка', 'same'],
    ['Пицца три сыра', 'Пиццы: 3 сыра', 'same'],
    ['Спрайт', 'Sprite 0.5л', 'same'],
    ['Лапша с цыплёнком', 'Лапша с говядиной', 'similar'],
    ['Кофе', 'Чай', 'none'],
    ['Пицца Маргарита 30 см', 'Пицца Маргарита 25 см', 'other_size'],
  ])('%s against %s: %s', (asked, offered, expected) => {
    expect(likeness(asked, offered)).toBe(expected);
  });

  test('of a menu, the same filling is picked', () => {
    expect(best('Лапша с цыплёнком', ['Лапша с говядиной', 'Лапша с курицей'])).toMatchObject({
      name: 'Лапша с курицей',
      likeness: 'same',
    });
  });

  test('of the sizes, the nearest is picked', () => {
    const sizes = ['Маргарита 25 см', 'Маргарита', 'Маргарита 30 см', 'Маргарита 40 см'];
    expect(best('Маргарита 30 см', sizes)).toMatchObject({ name: sizes[2], likeness: 'same' });
    expect(best('Маргарита 35 см', [sizes[0]!, sizes[3]!]).name).toBe(sizes[3]);
  });

  test.each([
    ['Манты, 5 шт', 1, 'Манты, 1 шт', 5, 'same'],
    ['Манты, 1 шт', 10, 'Манты, 5 шт', 2, 'same'],
    ['Манты, 1 шт', 1, 'Манты, 5 шт', 1, 'other_size'],
    ['Филадельфия 8 шт', 2, 'Филадельфия 4 шт', 4, 'same'],
    ['Филадельфия 8 шт', 1, 'Филадельфия 6 шт', 1, 'other_size'],
    ['Манты, 5 шт', 30, 'Манты, 1 шт', 99, 'other_size'],
    ['Морс 1 л', 1, 'Морс 0,5 л', 1, 'other_size'],
    ['Маргарита, 8 кусочков', 1, 'Маргарита, 4 кусочка', 1, 'same'],
  ])('%s × %i is %s × %i: %s', (asked, askedQty, offered, qty, expected) => {
    const match = matchDish(dish(asked), dish(offered), askedQty);
    expect(match).toMatchObject({ qty, likeness: expected });
  });

  test.each([
    ['Борщ', 250, 'Борщ', 300, 'same'],
    ['Борщ', 250, 'Борщ', 301, 'other_size'],
    ['Борщ 300 мл', undefined, 'Борщ', 450, 'other_size'],
    ['Хинкали 5 шт', 450, 'Хинкали 1 шт', 90, 'same'],
    ['Филадельфия 8 шт', 200, 'Филадельфия 8 шт', 320, 'other_size'],
    ['Маргарита 30 см', 450, 'Маргарита 30 см', 600, 'same'],
    ['Шаурма мини', undefined, 'Шаурма', undefined, 'other_size'],
    ['Латте большой', undefined, 'Латте маленький', undefined, 'other_size'],
    ['Сет №1', 800, 'Сет №1', 800, 'same'],
  ])('%s of %s g against %s of %s g: %s', (a, aGrams, b, bGrams, expected) => {
    expect(matchDish(dish(a, aGrams), dish(b, bGrams))?.likeness).toBe(expected);
  });
});

test.each(
  pairs(`
    Роллы: Сяке маки ~ Ролл с сёмгой
    Суши: Филадельфия классик ~ Ролл «Фила» с лососем
    Запечённые роллы: С угрём ~ Ролл с унаги (запечённый)
    Горячие роллы: Эби ~ Ролл темпура с креветками
    Филадельфия: С угрём ~ Филадельфия унаги
    Пицца: Грибная ~ Pizza с шампиньонами
    Пицца «Четыре сыра» ~ Quattro Formaggi
    Пицца: Курица и ананас ~ Гавайская
    Бургеры: Классический ~ Гамбургер с говядиной
    Чикенбургер ~ Бургер с куриной котлетой
    Хачапури: Аджарули ~ Хачапури по-аджарски с яйцом
    Хинкали с сулугуни ~ Хинкали: Сырные
    Мангал: Свиная шейка ~ Шашлык из свинины
    Кебаб из ягнёнка ~ Люля бараний на углях
    Борщ украинский со сметаной ~ Супы: Борщ
    Лапша по-домашнему ~ Куриный суп
    Блины со сгущёнкой ~ Блинчики со сгущённым молоком
    Том-ям ~ Tom Yum с креветками
    Вок: Гречневая с курицей ~ Соба с цыплёнком терияки
    Плов чайханский ~ Плов с говядиной
    Спагетти карбонара ~ Паста: Carbonara с беконом
    Шаверма куриная ~ Шаурма: Классическая
    Стейк из форели ~ Форель на гриле
    Креветки темпура ~ Креветки в кляре
    Пирожки: Картофель ~ Пирожок с картошкой
    Чизкейк «Нью-Йорк» ~ Торты: Чизкейк классический
    Коктейль клубничный ~ Милкшейк с клубникой
    Овсянка с ягодами ~ Каши: Овсяная ягодная
    Салаты и закуски: Крабовый ~ Салат с крабом
    Картошка фри ~ Гарниры: Фри
    Cоca-Cоla ~ Кока-кола
    Цезaрь c курицей ~ Салат ЦЕЗАРЬ
    Темпура: Эби ~ Горячий ролл с креветкой
    Сэндвичи: Чизбургер ~ Бургер с сыром
    Шаурма сырная ~ Шаурма с курицей и сыром
    Чайные напитки: Облепиха ~ Чай облепиховый
    Момо: С курицей ~ Момо с цыплёнком`),
)('%s is the same as %s', (a, b) => {
  expect(likeness(a!, b!)).toBe('same');
});

test.each(
  pairs(`
    Цезарь с курицей ~ Цезарь с креветками
    Цезарь ~ Цезарь с лососем
    Филадельфия ~ Запечённые роллы: Филадельфия
    Филадельфия ~ Филадельфия с угрём
    Филадельфия ~ Филадельфия Ктулху
    Хинкали ~ Хинкали жареные
    Хинкали с сыром ~ Хинкали с говядиной и сыром
    Харчо из говядины ~ Харчо из баранины
    Том ям с креветками ~ Том ям с морепродуктами
    Удон с курицей ~ Соба с курицей
    Шашлык из куриного бедра ~ Шашлык из куриной грудки
    Шашлык из свинины ~ Мангал: Свиные рёбра
    Шаурма с курицей и овощами ~ Шаурма овощная
    Шаурма ~ Шаурма без лука
    Пицца: Овощи и грибы ~ Пицца: Грибная
    Пицца: Цыплёнок барбекю ~ Пицца с курицей
    Пицца «Фирменная» ~ Пицца: Фирменная
    Ролл «Тигровый» ~ Ролл «Атлантический»
    Сет Токио 2 ~ Сеты: Токио 2
    Хачапури по-аджарски ~ Хачапури по-мегрельски
    Картофель фри ~ Картофель по-деревенски
    Кола ~ Кола без сахара
    Вода с газом ~ Вода без газа
    Чай чёрный ~ Чай зелёный
    Холодные напитки: Латте ~ Латте
    Борщ ~ Солянка`),
)('%s is only similar to %s', (a, b) => {
  expect(likeness(a!, b!)).toBe('similar');
});

test.each(
  pairs(`
    Салаты: Цезарь ~ Пицца: Цезарь
    Роллы: Цезарь ~ Бургеры: Цезарь ролл
    Сет Филадельфия ~ Ролл Филадельфия
    Суши с лососем ~ Ролл с лососем
    Соус сырный ~ Пицца: Сырная
    Коктейли: Маргарита ~ Маргарита
    Торт Капучино ~ Капучино
    Десерты: Картошка ~ Гарниры: Картошка
    Добавки: Курица ~ Горячее: Курица
    Темпура: Креветки в кляре ~ Ролл темпура с креветкой
    Рыба по-гречески ~ Греческий`),
)('%s is no match for %s', (a, b) => {
  expect(likeness(a!, b!)).toBe('none');
});

test('the best stand-in shares the name, or else the filling', () => {
  const salads = ['Греческий', 'Салат с креветками', 'Цезарь с курицей'];
  expect(best('Цезарь с креветками', salads).name).toBe(salads[2]);
  expect(best('Цезарь с креветками', salads.slice(0, 2)).name).toBe(salads[1]);
});
