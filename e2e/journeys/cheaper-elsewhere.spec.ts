import type { Page } from '@playwright/test';
import { endpoints } from '@yuzhny-stol/contract';
import { cell, compareTray, expectColumns } from '../support/compare';
import { expect, test } from '../support/fixtures';
import { checkOut, fillCart, openCheckout, receiptRow } from '../support/ordering';
import { pizzaStreet } from '../support/pizza-street';

const card = (page: Page, { name }: { name: string }) =>
  page.getByRole('group', { name, exact: true });
const ask = (page: Page) => page.getByRole('button', { name: /дешевле/i }).click();

test('one tap finds the same dinner for less, and one more orders it at that total', async ({
  signedInPage,
}) => {
  const { customer, gull, stove, stall, bakery } = await pizzaStreet();
  const page = await signedInPage(customer);
  const { pizza, roll, gift } = gull.dishes;
  await fillCart(page, gull, [
    { dish: pizza },
    { dish: roll, qty: 2 },
    { dish: gift, paidWithPoints: true },
  ]);
  await ask(page);

  await expect(page.getByRole('heading', { name: 'Дешевле на 146 ₽' })).toBeVisible();
  await expect(page.getByText('Блюда за баллы не сравниваем и не переносим: Морс')).toBeVisible();
  await expect(page.getByRole('link').first()).toContainText(stove.name);
  await expect(card(page, stove)).toContainText(/30 см.*Выбрали самое недорогое: Тонкое/);
  await card(page, stall).scrollIntoViewIfNeeded();
  await expect(card(page, stall)).toContainText('Другой размер');
  await card(page, bakery).scrollIntoViewIfNeeded();
  await expect(card(page, bakery)).toContainText('Нет такого блюда');

  const order = page.getByRole('button', { name: /^Заказать выгоднее .*Печь$/ });
  await expect(order).toContainText('1 654 ₽');
  await order.click();
  const undo = page.getByRole('button', { name: 'Вернуть', exact: true });
  await expect(undo).toBeInViewport();
  await undo.click();
  await expect(receiptRow(page, 'Итого')).toContainText('1 950 ₽');

  await ask(page);
  await order.click();
  await expect(undo).toBeVisible();
  await openCheckout(page);
  await page.goBack();
  await expect(receiptRow(page, 'Итого')).toContainText('1 654 ₽');
  await expect(undo).toBeHidden();

  const placed = await customer.call(endpoints.order, { params: { id: await checkOut(page) } });
  expect(placed).toMatchObject({ venueId: stove.id, total: 1654 });
});

test('a cart that is the cheapest says so, until a stand-in is accepted; any three make a table', async ({
  signedInPage,
}) => {
  const { customer, gull, stove, stall } = await pizzaStreet();
  const page = await signedInPage(customer);
  await fillCart(page, stove, [{ dish: stove.dishes.roll, qty: 2 }]);
  await stall.operator.call(endpoints.editDish, {
    params: stall.dishes.roll,
    body: { name: 'Ролл с огурцом' },
  });
  await ask(page);
  await expect(page.getByRole('heading', { name: 'У вас уже лучшая цена' })).toBeVisible();
  await expect(card(page, stove)).toContainText('Ваша корзина');

  await page.getByRole('button', { name: 'Подходит: Ролл с огурцом' }).click();
  await expect(page.getByRole('heading', { name: 'Дешевле на 199 ₽' })).toBeInViewport();

  for (const { name } of [stall, stove, gull]) {
    await page.getByRole('checkbox', { name: `В таблицу: ${name}` }).check();
  }
  await compareTray(page).getByRole('button', { name: 'Сравнить' }).click();
  await expectColumns(page, [stall, stove, gull]);
  await expect(cell(page, 'Итого с доставкой', stall)).toContainText('900 ₽');
  await expect(page.getByText('Дешевле на 199 ₽: «Ларёк»')).toBeVisible();
});
