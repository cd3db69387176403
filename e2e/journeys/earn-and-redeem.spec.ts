import type { Page } from '@playwright/test';
import { endpoints } from '@yuzhny-stol/contract';
import type { Actor } from '../support/api';
import { newCity, newCustomer, newVenue } from '../support/arrange';
import { expect, test } from '../support/fixtures';
import { alertSaying, incomingCard, listenForSound } from '../support/order-steps';
import { cartPill, checkOut } from '../support/ordering';

/** From the venue's menu to Order detail, with one of this dish. */
async function orderDish(page: Page, customer: Actor, name: string, { forPoints = false } = {}) {
  await page.getByRole('button', { name: `Добавить: ${name}`, exact: true }).click();
  await cartPill(page).click();
  if (forPoints) await page.getByRole('button', { name: 'Оплатить баллами' }).click();
  return customer.call(endpoints.order, { params: { id: await checkOut(page) } });
}

/** From Order detail, back through the venue. */
async function openAccount(page: Page) {
  await page.getByRole('button', { name: 'Назад' }).click();
  await page.getByRole('button', { name: 'Позвонить', exact: true }).waitFor();
  await page.getByRole('button', { name: 'Назад' }).click();
  await page.getByRole('tab', { name: 'Профиль' }).click();
}

const balance = (page: Page) => page.getByRole('heading', { name: /^[\d\s]+балл/ });

test('Acceptance check 7: Earn on delivery', async ({ signedInPage }) => {
  const city = await newCity();
  const venue = await newVenue(city, { dishes: { duck: { name: 'Утка', price: 1080 } } });
  const customer = await newCustomer(city);
  const kitchen = await signedInPage(venue.operator, '/work');
  const isRinging = await listenForSound(kitchen);
  await kitchen.getByRole('heading', { name: 'Новых заказов нет' }).click();
  expect(await isRinging()).toBe(false);

  const page = await signedInPage(customer, `/venue/${venue.id}`);
  const order = await orderDish(page, customer, 'Утка');

  const card = incomingCard(kitchen, order);
  await card.getByRole('button', { expanded: false }).click();
  await expect(card).toContainText(/1 ×Утка.*Садовая, 1.*Получить наличными: 1\s080\s₽.*Анна/);
  await expect.poll(isRinging).toBe(true);
  await card.getByRole('button', { name: 'Принять' }).click();
  await expect.poll(isRinging).toBe(false);
  await expect(page.getByRole('heading', { name: 'Заказ принят' })).toBeVisible();

  // The points are seen to arrive on a screen that is not the order's.
  await openAccount(page);
  await expect(balance(page)).toHaveText('1 000 баллов');
  for (const step of ['Готовится', 'В пути', 'Доставлен']) {
    await card.getByRole('button', { name: step }).click();
  }
  await expect(alertSaying(page, `Заказ № ${order.number} доставлен`)).toContainText(
    'Начислили 54 балла',
  );
  await expect(balance(page)).toHaveText('1 054 балла');
  await expect(card).toBeHidden();
});

test('Acceptance check 8: Redeem', async ({ signedInPage }) => {
  const city = await newCity();
  const venue = await newVenue(city, {
    dishes: { pie: { name: 'Пирог', price: 300, pointsPrice: 600 } },
  });
  const customer = await newCustomer(city);
  const page = await signedInPage(customer, `/venue/${venue.id}`);
  const order = await orderDish(page, customer, 'Пирог', { forPoints: true });
  await openAccount(page);
  await expect(balance(page)).toHaveText('400 баллов');

  const kitchen = await signedInPage(venue.operator, '/work');
  const card = incomingCard(kitchen, order);
  await card.getByRole('button', { expanded: false }).click();
  await expect(card.getByRole('list', { name: 'Блюда' })).toHaveText(/Пирог.*За баллы/);
  await card.getByRole('button', { name: 'Отклонить' }).click();
  const reject = kitchen.getByRole('button', { name: 'Отклонить заказ' });
  await reject.click();
  await expect(alertSaying(kitchen, 'Заполните это поле')).toBeVisible();
  await kitchen.getByRole('button', { name: 'Нет курьера' }).click();
  await reject.click();

  await expect(alertSaying(page, 'Причина: Нет курьера')).toContainText('Вернули 600 баллов');
  await expect(balance(page)).toHaveText('1 000 баллов');
  await expect(kitchen.getByRole('heading', { name: 'Новых заказов нет' })).toBeVisible();
});
