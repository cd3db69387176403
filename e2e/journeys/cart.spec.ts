import { endpoints } from '@yuzhny-stol/contract';
import { newCity, newCustomer, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';
import {
  cartLine,
  checkOut,
  confirmButton,
  fillCart,
  openCheckout,
  receipt,
  receiptRow,
} from '../support/ordering';

async function arrange() {
  const city = await newCity();
  const venue = await newVenue(city, {
    dishes: {
      borscht: { name: 'Борщ', price: 450, pointsPrice: 600 },
      pie: { name: 'Пирог', price: 300 },
    },
  });
  return { city, venue, ...venue.dishes, customer: await newCustomer(city) };
}

test('a line is removed by a swipe or a button, and can be put back', async ({ signedInPage }) => {
  const { venue, borscht, pie, customer } = await arrange();
  const page = await signedInPage(customer);
  await fillCart(page, venue, [{ dish: borscht, qty: 2 }, { dish: pie }]);

  const { x, y } = (await cartLine(page, 'Пирог').boundingBox())!;
  await page.mouse.move(x + 260, y + 12);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 12, { steps: 12 });
  await page.mouse.up();
  await expect(receiptRow(page, 'Итого')).toHaveText('Итого900 ₽');
  await page.getByRole('button', { name: 'Вернуть' }).click();
  await expect(receiptRow(page, 'Итого')).toContainText('1 200 ₽');

  await page.getByRole('button', { name: 'Убрать: Борщ' }).click();
  await expect(receiptRow(page, 'Итого')).toHaveText('Итого300 ₽');

  await page.getByRole('button', { name: 'Очистить корзину' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Очистить' }).click();
  await expect(page.getByRole('heading', { name: 'Корзина пуста' })).toBeVisible();
});

test('points pay for as many portions as they cover', async ({ signedInPage }) => {
  const { venue, borscht, customer } = await arrange();
  const page = await signedInPage(customer);
  await fillCart(page, venue, [{ dish: borscht, qty: 2 }]);

  await page.getByRole('button', { name: /^Оплатить баллами 1 шт/ }).click();
  await expect(receiptRow(page, 'Борщ')).toHaveText([
    'Борщ450 ₽ × 1450 ₽',
    'Борщ450 ₽ × 1 · за 600 баллов0 ₽',
  ]);

  await page.getByRole('button', { name: 'Больше: Борщ за баллы' }).click();
  await page
    .getByRole('status')
    .filter({ hasText: 'Не хватает 200 баллов' })
    .getByRole('button', { name: 'Оплатить деньгами: Борщ × 1' })
    .click();
  await expect(receiptRow(page, 'Итого')).toHaveText('Итого900 ₽');

  await checkOut(page);
  expect(await customer.call(endpoints.me)).toMatchObject({ pointsBalance: 400 });
});

test('a total that is being recomputed looks so and cannot be confirmed', async ({
  signedInPage,
}) => {
  const { venue, pie, customer } = await arrange();
  const page = await signedInPage(customer);
  await fillCart(page, venue, [{ dish: pie }]);
  let answer!: () => void;
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route('**/api/orders/quote', (route) => answered.then(() => route.continue()));

  await page.getByRole('button', { name: 'Больше: Пирог' }).click();
  await expect(cartLine(page, 'Пирог').getByText('2', { exact: true })).toBeVisible();
  await openCheckout(page);
  await expect(receipt(page)).toHaveAttribute('aria-busy', 'true');
  await expect(confirmButton(page)).toBeDisabled();

  answer();
  await expect(confirmButton(page)).toBeEnabled();
  await expect(confirmButton(page)).toContainText('600 ₽');
});

test('a cart filled before a change of city says so, up to Confirm', async ({ signedInPage }) => {
  const { city, venue, pie, customer } = await arrange();
  await customer.call(endpoints.editMe, { body: { cityId: (await newCity()).id } });
  const page = await signedInPage(customer);
  const warning = `Заведение в другом городе: ${city.name}`;
  await fillCart(page, venue, [{ dish: pie }]);
  await expect(page.getByRole('status')).toContainText(warning);

  await openCheckout(page);
  await expect(page.getByRole('status')).toContainText(warning);
  await expect(page.getByText(warning).last()).toBeInViewport();
});

test('a double tap on × or on "pay with points" does what one tap does', async ({
  signedInPage,
}) => {
  const { venue, borscht, pie, customer } = await arrange();
  const page = await signedInPage(customer);
  await fillCart(page, venue, [{ dish: pie }, { dish: borscht }]);

  await page.getByRole('button', { name: 'Убрать: Пирог' }).dblclick({ delay: 40 });
  await expect(receiptRow(page, 'Итого')).toHaveText('Итого450 ₽');
  await page.getByRole('button', { name: /^Оплатить баллами/ }).dblclick({ delay: 40 });
  await expect(receiptRow(page, 'Итого')).toHaveText('Итого0 ₽');
});
