import { endpoints } from '@yuzhny-stol/contract';
import { administrator, newCity, newCustomer, newPromotion, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';
import {
  cartLine,
  changesSheet,
  confirmButton,
  fillAddress,
  fillCart,
  openCheckout,
  openedOrderId,
  receipt,
  receiptRow,
} from '../support/ordering';

const borscht = { name: 'Борщ', price: 450 };

test('Acceptance check 4: Minimum order', async ({ signedInPage }) => {
  const city = await newCity();
  const venue = await newVenue(city, {
    minOrder: 800,
    deliveryFee: 200,
    dishes: { soup: { name: 'Уха', price: 600 } },
  });
  const page = await signedInPage(await newCustomer(city));
  await fillCart(page, venue, [{ dish: venue.dishes.soup }]);

  await openCheckout(page);
  await fillAddress(page);
  await expect(page.getByRole('status')).toContainText('До минимального заказа ещё 200 ₽');
  await expect(page.getByRole('progressbar', { name: 'Минимальный заказ' })).toHaveAttribute(
    'aria-valuenow',
    '75',
  );
  await expect(confirmButton(page)).toBeDisabled();

  await page.getByRole('button', { name: 'Назад' }).click();
  await page.getByRole('button', { name: 'Больше: Уха' }).click();
  await openCheckout(page);
  await expect(confirmButton(page)).toBeEnabled();
  await expect(page.getByRole('textbox', { name: 'Улица' })).toHaveValue('Садовая');
});

test('Acceptance check 5: No markup', async ({ signedInPage }) => {
  const city = await newCity();
  const venue = await newVenue(city, { dishes: { borscht } });
  const customer = await newCustomer(city);
  const page = await signedInPage(customer);
  await fillCart(page, venue, [{ dish: venue.dishes.borscht }]);
  await expect(receiptRow(page, 'Борщ')).toContainText('450 ₽ × 1');
  await expect(receiptRow(page, 'Сервисный сбор')).toHaveText('Сервисный сбор0 ₽');
  await expect(receiptRow(page, 'Итого')).toHaveText('Итого450 ₽');
  const rowsInCart = await receipt(page).getByRole('listitem').allTextContents();

  await openCheckout(page);
  await expect(receipt(page).getByRole('listitem')).toHaveText(rowsInCart);
  await page.getByRole('button', { name: /^Без наценки/ }).click();
  await expect(receipt(page)).toContainText('Все 450 ₽ получает заведение');
  await fillAddress(page);
  await confirmButton(page).click();

  const id = await openedOrderId(page);
  await expect(receipt(page).getByRole('listitem')).toHaveText(rowsInCart);
  expect(await customer.call(endpoints.order, { params: { id } })).toMatchObject({ total: 450 });
});

test('Acceptance check 6: Promotion', async ({ signedInPage }) => {
  const city = await newCity();
  const venue = await newVenue(city, {
    deliveryFee: 150,
    dishes: { soup: { name: 'Уха', price: 600 } },
  });
  await newPromotion(venue, { title: 'Десятка', type: 'percent', value: 10, minOrder: 1000 });
  const customer = await newCustomer(city);
  const page = await signedInPage(customer);
  await fillCart(page, venue, [{ dish: venue.dishes.soup, qty: 2 }]);

  await openCheckout(page);
  await expect(receiptRow(page, 'Блюда')).toContainText('1 200 ₽');
  await expect(receiptRow(page, 'Акция «Десятка»')).toContainText('−120 ₽');
  await expect(receiptRow(page, 'Доставка')).toContainText('150 ₽');
  await fillAddress(page);
  await confirmButton(page).click();

  const id = await openedOrderId(page);
  await expect(receiptRow(page, 'Итого')).toContainText('1 230 ₽');
  expect(await customer.call(endpoints.order, { params: { id } })).toMatchObject({
    discount: 120,
    total: 1080 + 150,
  });
});

test('a price that changes during checkout is shown and asked about again', async ({
  signedInPage,
  browserErrors,
}) => {
  browserErrors.allow(/409/);
  const city = await newCity();
  const venue = await newVenue(city, { dishes: { borscht } });
  const reprice = (price: number) =>
    venue.operator.call(endpoints.editDish, {
      params: { id: venue.dishes.borscht.id },
      body: { price },
    });
  const customer = await newCustomer(city);
  const page = await signedInPage(customer);
  await fillCart(page, venue, [{ dish: venue.dishes.borscht, qty: 2 }]);
  await openCheckout(page);
  await fillAddress(page);
  const sheet = changesSheet(page);

  await test.step('noticed while Checkout is open', async () => {
    await reprice(470);
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
    );
    await expect(sheet.getByRole('listitem')).toHaveText([
      'Борщ450 ₽ → 470 ₽',
      'Итого900 ₽ → 940 ₽',
    ]);
    await sheet.getByRole('button', { name: /^Принять/ }).click();
    await expect(sheet).toBeHidden();
  });

  await test.step('while Confirm is on its way', async () => {
    await page.route('**/api/orders', (route) => reprice(490).then(() => route.continue()));
    await confirmButton(page).click();
    await expect(sheet.getByRole('listitem')).toHaveText([
      'Борщ470 ₽ → 490 ₽',
      'Итого940 ₽ → 980 ₽',
    ]);
    expect((await customer.call(endpoints.orders, { query: {} })).items).toEqual([]);
  });

  await sheet.getByRole('button', { name: /^Заказать за/ }).click();
  await openedOrderId(page);
  expect((await customer.call(endpoints.orders, { query: {} })).items).toMatchObject([
    { total: 980 },
  ]);
});

test('a cart opened later shows what the venue changed, and never an own edit', async ({
  signedInPage,
}) => {
  const city = await newCity();
  const venue = await newVenue(city, {
    deliveryFee: 100,
    dishes: { borscht, pie: { name: 'Пирог', price: 300 } },
  });
  const promotion = await newPromotion(venue, {
    title: 'Десятка',
    type: 'percent',
    value: 10,
    minOrder: 1000,
  });
  const page = await signedInPage(await newCustomer(city));
  await fillCart(page, venue, [{ dish: venue.dishes.borscht }, { dish: venue.dishes.pie }]);
  const changes = page.getByRole('list', { name: 'Что изменилось' });

  await page.getByRole('button', { name: 'Больше: Борщ' }).click();
  await expect(receiptRow(page, 'Итого')).toContainText('1 180 ₽');
  await expect(changes).toBeHidden();

  await page.goto('about:blank');
  const { operator, dishes } = venue;
  await operator.call(endpoints.editDish, {
    params: { id: dishes.borscht.id },
    body: { price: 490 },
  });
  await operator.call(endpoints.removeDish, { params: { id: dishes.pie.id } });
  await operator.call(endpoints.editPromotion, {
    params: { id: promotion.id },
    body: { active: false },
  });
  await (
    await administrator()
  ).call(endpoints.editVenue, {
    params: { id: venue.id },
    body: { deliveryFee: 150 },
  });
  await page.goto('/cart');

  await expect(changes.getByRole('listitem')).toHaveText([
    'Борщ450 ₽ → 490 ₽',
    'Пирогв наличии → нет в меню',
    'Доставка заведения100 ₽ → 150 ₽',
    'Акция «Десятка»закончилась',
    'Итого за остальное1 180 ₽ → 1 130 ₽',
  ]);
  await page.getByRole('button', { name: 'Понятно' }).click();
  await cartLine(page, 'Пирог').getByRole('button', { name: 'Убрать из корзины' }).click();
  await expect(receipt(page)).toHaveAttribute('aria-busy', 'false');
  await expect(changes).toBeHidden();
  await openCheckout(page);
  await expect(confirmButton(page)).toBeEnabled();
});
