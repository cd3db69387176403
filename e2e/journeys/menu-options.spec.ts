import type { Page } from '@playwright/test';
import { endpoints } from '@yuzhny-stol/contract';
import { callAsStranger } from '../support/api';
import { newCity, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';
import { button, fillIn } from '../support/staff-steps';

async function pizzeria() {
  const venue = await newVenue(await newCity(), {
    dishes: {
      margherita: { name: 'Маргарита', portion: '25 см', price: 490, category: 'Пицца' },
      pepperoni: { name: 'Пепперони', price: 620, category: 'Пицца' },
      juice: { name: 'Морс', price: 90, category: 'Напитки' },
    },
  });
  const stored = async () => {
    const { categories, optionGroups } = await callAsStranger(endpoints.venue, {
      params: { id: venue.id },
    });
    return { dishes: categories.flatMap(({ dishes }) => dishes), optionGroups };
  };
  return { venue, stored };
}

/** Taps Save, which reaches the server while its reply does not come back. */
async function saveAndLoseReply(page: Page, url: string): Promise<void> {
  await page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Сохранить').click();
  await expect(page.getByRole('alert')).toBeVisible();
}

test.beforeEach(({ browserErrors }) => browserErrors.allow(/ERR_FAILED|409/));

test('a size is added once though a reply is lost, and the sizes are edited and removed together', async ({
  signedInPage,
}) => {
  const { venue, stored } = await pizzeria();
  const page = await signedInPage(venue.operator, '/operator/menu');
  await button(page, /^Маргарита/).click();
  await button(page, 'Добавить размер').click();
  const added = page.getByRole('group', { name: 'Размер 2' });
  await added.getByRole('textbox', { name: 'Цена', exact: true }).fill('590');
  await button(page, 'Сохранить').click();
  await expect(added.getByRole('alert')).toHaveText('Заполните это поле');

  await added.getByRole('textbox', { name: 'Порция' }).fill('25 см');
  await button(page, 'Сохранить').click();
  await expect(added.getByRole('alert')).toContainText('в этом размере уже есть');

  await added.getByRole('textbox', { name: 'Порция' }).fill('30 см');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await saveAndLoseReply(page, '**/dish-card');
  await fillIn(page, { Название: 'Маргарита с базиликом' });
  await button(page, 'Сохранить').click();
  await page.getByRole('switch', { name: 'В наличии: Маргарита с базиликом, 30 см' }).click();
  await expect
    .poll(async () => (await stored()).dishes.filter(({ name }) => name.startsWith('Маргарита')))
    .toMatchObject([
      { name: 'Маргарита с базиликом', portion: '25 см', price: 490, available: true },
      { name: 'Маргарита с базиликом', portion: '30 см', price: 590, available: false },
    ]);

  await button(page, /^Маргарита/).click();
  await button(page, 'Удалить блюдо').click();
  await button(page, 'Удалить').click();
  await expect
    .poll(async () => (await stored()).dishes.map(({ name }) => name))
    .toEqual(['Пепперони', 'Морс']);
});

test('a group is made once for a whole category, and one switch sells an option out', async ({
  signedInPage,
}) => {
  const { venue, stored } = await pizzeria();
  const page = await signedInPage(venue.operator, '/operator/menu');
  await button(page, 'Добавки').click();
  await button(page, 'Добавить группу').click();
  await button(page, /^К каким блюдам/).click();
  await page.getByRole('checkbox', { name: 'Пицца' }).click();
  await button(page, 'Готово').click();
  await fillIn(page, {
    'Название группы': 'Тесто',
    'Вариант 1': 'Тонкое',
    'Сколько нужно выбрать': '1',
  });
  await saveAndLoseReply(page, '**/option-groups');

  await button(page, 'Добавить вариант').click();
  await fillIn(page, { 'Вариант 2': 'Пышное', 'Сколько можно выбрать': '1' });
  await page.getByRole('textbox', { name: 'Доплата' }).last().fill('50 ₽');
  await button(page, 'Сохранить').click();
  await expect(page.getByText('Выбрать 1 · 2 блюда')).toBeVisible();
  const { dishes, optionGroups } = await stored();
  expect(optionGroups).toMatchObject([{ min: 1, max: 1, options: [{ price: 0 }, { price: 50 }] }]);
  expect(dishes.map(({ optionGroupIds }) => optionGroupIds.length)).toEqual([1, 1, 0]);

  await page.getByRole('switch', { name: 'В наличии: Тонкое' }).click();
  await page.getByRole('switch', { name: 'В наличии: Пышное' }).click();
  await expect(page.getByText('эти блюда не заказать')).toBeVisible();
  await expect
    .poll(async () => (await stored()).optionGroups[0]!.options.map(({ available }) => available))
    .toEqual([false, false]);
  await button(page, 'Назад').click();
  await expect(button(page, /^Пепперони/)).toContainText('Закончились обязательные варианты');
});
