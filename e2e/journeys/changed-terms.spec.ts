import type { Page } from '@playwright/test';
import { endpoints, SECOND } from '@yuzhny-stol/contract';
import { newCity, newCustomer, newOrder, newPromotion, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';
import {
  changesSheet,
  confirmButton,
  fillAddress,
  fillCart,
  openCheckout,
  openedOrderId,
  receiptRow,
} from '../support/ordering';

async function arrange() {
  const city = await newCity();
  const venue = await newVenue(city, {
    deliveryFee: 150,
    dishes: {
      duck: { name: 'Утка', price: 1500 },
      pie: { name: 'Пирог', price: 300, pointsPrice: 600 },
    },
  });
  const customer = await newCustomer(city);
  const orders = async () => (await customer.call(endpoints.orders, { query: {} })).items;
  return { venue, ...venue.dishes, customer, orders };
}

async function readyToConfirm(page: Page) {
  await openCheckout(page);
  await fillAddress(page);
  await expect(confirmButton(page)).toBeEnabled();
}

test('when an offer ends, no run of taps on Confirm orders at the new total', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/409/);
  const { venue, duck, customer, orders } = await arrange();
  const { id } = await newPromotion(venue, { title: 'Десятка', type: 'percent', value: 10 });
  const page = await signedInPage(customer);
  await fillCart(page, venue, [{ dish: duck }]);
  await readyToConfirm(page);
  await venue.operator.call(endpoints.editPromotion, { params: { id }, body: { active: false } });

  const { x, y, width, height } = (await confirmButton(page).boundingBox())!;
  for (const pause of [0, 100, 100, 300, 600, 600, 900, 900]) {
    await page.waitForTimeout(pause);
    await page.touchscreen.tap(x + width / 2, y + height / 2);
  }
  await page.reload();
  const sheet = changesSheet(page);
  await expect(sheet.getByRole('listitem')).toHaveText([
    'Акция «Десятка»закончилась',
    'Итого1 500 ₽ → 1 650 ₽',
  ]);
  expect(await orders()).toEqual([]);

  await page.touchscreen.tap(x + width / 2, 20);
  await expect(sheet).toBeHidden();
  await expect(confirmButton(page)).toBeHidden();
  await page.getByRole('button', { name: 'Посмотреть изменения' }).click();
  await sheet.getByRole('button', { name: /^Принять/ }).click();
  await confirmButton(page).click();
  await openedOrderId(page);
  expect(await orders()).toMatchObject([{ total: 1650 }]);
});

test('a dish that sells out at Confirm is left out of the new total, and what was typed stays', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/422/);
  const { venue, duck, pie, customer, orders } = await arrange();
  const page = await signedInPage(customer);
  await fillCart(page, venue, [{ dish: duck }, { dish: pie }]);
  await readyToConfirm(page);
  await page.route('**/api/orders', async (route) => {
    const params = { id: pie.id };
    await venue.operator.call(endpoints.editDish, { params, body: { available: false } });
    await route.continue();
  });

  await confirmButton(page).click();
  await expect(changesSheet(page).getByRole('listitem')).toHaveText([
    'Пирогв наличии → закончилось',
    'Итого за остальное1 950 ₽ → 1 650 ₽',
  ]);
  await page.getByRole('button', { name: /^Оставить остальное/ }).click();
  await expect(receiptRow(page, 'Пирог')).toBeHidden();
  await expect(confirmButton(page)).toContainText('1 650 ₽');
  await expect(page.getByRole('textbox', { name: 'Улица' })).toHaveValue('Садовая');
  expect(await orders()).toEqual([]);
});

test('a cart with a sold-out dish shows no total or offer that counts it', async ({
  signedInPage,
}) => {
  const { venue, duck, pie, customer } = await arrange();
  await newPromotion(venue, { title: 'Десятка', type: 'percent', value: 10, minOrder: 1000 });
  await venue.operator.call(endpoints.editDish, { params: duck, body: { available: false } });
  const page = await signedInPage(customer);
  await fillCart(page, venue, [{ dish: duck }, { dish: pie }]);

  await expect(receiptRow(page, 'Итого')).toHaveText('Итого за остальное450 ₽');
  await expect(receiptRow(page, 'Утка')).toBeHidden();
  await expect(page.getByText('Десятка')).toBeHidden();

  await page.getByRole('button', { name: 'Убрать из корзины' }).click();
  await expect(receiptRow(page, 'Итого')).toHaveText('Итого450 ₽');
});

test('an open menu follows a changed price, and points spent elsewhere, within a poll', async ({
  signedInPage,
}) => {
  const { venue, duck, pie, customer } = await arrange();
  const page = await signedInPage(customer, '/api/health');
  await page.clock.install();
  await page.goto(`/venue/${venue.id}`);
  await expect(page.getByRole('button', { name: 'Добавить: Пирог за баллы' })).toBeVisible();

  await venue.operator.call(endpoints.editDish, { params: { id: duck.id }, body: { price: 1600 } });
  await newOrder(customer, venue, [{ dishId: pie.id, paidWithPoints: true }]);
  await page.clock.fastForward(20 * SECOND);
  await expect(page.getByTestId('dish-card')).toContainText([
    '1 600 ₽',
    '300 ₽',
    'Нужно ещё 200 баллов',
  ]);
});
